import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type PressableProps } from 'react-native';

import { useColors } from '../theme';
import { SIZE, SPACING } from '../tokens/dimensions';
import { AnimatedPressable } from './AnimatedPressable';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { IconTile, type IconTileProps } from './IconTile';
import { Column } from './Stack';

const LARGE_FONT_SCALE = 1.3;

type AccessibilityProps = Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked' | 'accessibilityActions' | 'onAccessibilityAction'
>;

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  value?: string;
  tile?: IconTileProps;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, value, tile, trailing, isDestructive, onPress, ...pressableProps } =
    props;
  const colors = useColors();
  const chevron = onPress && (
    <AppIcon name="chevron-forward" color={colors.secondaryText} size={20} />
  );
  const isValueStacked = useWindowDimensions().fontScale > LARGE_FONT_SCALE;
  const valueText = value !== undefined && (
    <AppText variant="secondary" tone="secondaryText">
      {value}
    </AppText>
  );
  const content = (
    <>
      {tile && <IconTile {...tile} />}
      <Column isFlexible>
        <AppText variant="strong" tone={isDestructive ? 'dangerText' : 'text'} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" tone="secondaryText">
            {subtitle}
          </AppText>
        )}
        {isValueStacked && valueText}
      </Column>
      {!isValueStacked && valueText}
      {trailing ?? chevron}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <AnimatedPressable
      {...pressableProps}
      aria-label={props['aria-label'] ?? [title, subtitle, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
});
