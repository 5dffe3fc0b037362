import { use, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, type TextInputProps } from 'react-native';

import { FocusedFieldContext } from '../layouts/ScrollContent';

import { useColors } from '../theme';
import { RADIUS, SIZE, SPACING } from '../tokens/dimensions';
import { FONT_FAMILY, TEXT_VARIANTS } from '../tokens/typography';
import { useAnnouncement } from '../useAnnouncement';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

/** Small enough for a multi-line field to fit above the keyboard. */
const MULTILINE_HEIGHT_RATIO = 0.28;

interface LabeledInputProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Shown opposite the label: "260 / 5,000". */
  counter?: string;
  error?: string;
}

export function LabeledInput({
  label,
  counter,
  error,
  ...inputProps
}: LabeledInputProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accentText : colors.card;

  const multilineHeight = useWindowDimensions().height * MULTILINE_HEIGHT_RATIO;
  const setFocusedOffset = use(FocusedFieldContext);
  const offset = useRef(0);
  useAnnouncement(error);

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    setFocusedOffset?.(hasFocus ? offset.current : null);
  }

  return (
    <Column gap="sm" onLayout={({ nativeEvent }) => (offset.current = nativeEvent.layout.y)}>
      <Row justify="space-between">
        <AppText variant="overline" tone="secondaryText">
          {label}
        </AppText>
        <AppText variant="caption" tone="secondaryText">
          {counter}
        </AppText>
      </Row>
      <TextInput
        {...inputProps}
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        style={[
          styles.input,
          inputProps.multiline && [styles.multiline, { height: multilineHeight }],
          {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor: error === undefined ? validBorderColor : colors.dangerText,
          },
        ]}
      />
      {error !== undefined && (
        <AppText variant="secondary" tone="dangerText" role="alert">
          {error}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONT_FAMILY.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  multiline: { paddingVertical: SPACING.md, lineHeight: 26, textAlignVertical: 'top' },
});
