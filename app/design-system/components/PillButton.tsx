import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { isAccidentalTap } from '../isAccidentalTap';
import { useColors } from '../theme';
import { RADIUS, SIZE, SPACING } from '../tokens/dimensions';
import { AnimatedPressable } from './AnimatedPressable';
import { AppIcon, type AppIconName } from './AppIcon';
import { AppText } from './AppText';

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface PillButtonProps extends ButtonAction {
  variant?: 'primary' | 'neutral' | 'inverse' | 'missed' | 'link';
  icon?: AppIconName;
  trailingIcon?: AppIconName;
  isCompact?: boolean;
  /** Shares a row's remaining width. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = false,
  isFlexible = false,
  isDisabled = false,
  isBusy = false,
}: PillButtonProps): ReactElement {
  const colors = useColors();
  const isLink = variant === 'link';
  const { fill, text } = isLink ? { fill: undefined, text: colors.accentText } : colors[variant];

  return (
    <AnimatedPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={(event) => !isAccidentalTap(label, event) && onPress()}
      style={[
        styles.button,
        { backgroundColor: fill },
        (isCompact || isLink) && styles.compact,
        isLink && styles.link,
        isFlexible && styles.flexible,
      ]}
    >
      {isBusy && <ActivityIndicator color={text} aria-hidden />}
      {!isBusy && icon && <AppIcon name={icon} color={text} size={20} />}
      <AppText
        variant={isLink && isCompact ? 'label' : 'strong'}
        color={text}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <AppIcon name={trailingIcon} color={text} size={18} />}
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  compact: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.lg },
  link: { paddingHorizontal: 0, minWidth: SIZE.touchTarget },
  flexible: { flex: 1, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
