import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../theme';
import { RADIUS, SIZE } from '../tokens/dimensions';
import { AnimatedPressable } from './AnimatedPressable';
import { AppIcon, type AppIconName } from './AppIcon';
import { AppText } from './AppText';
import type { ButtonAction } from './PillButton';

type CircleButtonProps = ButtonAction &
  ({ icon: AppIconName } | { text: string }) & {
    variant?: 'primary' | 'neutral';
    isLarge?: boolean;
    isDisabled?: boolean;
  };

/** A button that shows only an icon or a few characters. `label` is for screen readers. */
export function CircleButton(props: CircleButtonProps): ReactElement {
  const { label, onPress, variant = 'neutral', isLarge = false, isDisabled = false } = props;
  const { fill, text } = useColors()[variant];
  const diameter = isLarge ? SIZE.button : SIZE.touchTarget;

  return (
    <AnimatedPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { width: diameter, height: diameter, backgroundColor: fill }]}
    >
      {'icon' in props ? (
        <AppIcon name={props.icon} color={text} />
      ) : (
        <AppText variant="strong" color={text} maxFontSizeMultiplier={1.2}>
          {props.text}
        </AppText>
      )}
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
