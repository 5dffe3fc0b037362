import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useColors } from '../theme';
import { TEXT_VARIANTS, type TextVariant } from '../tokens/typography';

/** Text that is already large grows less with the system font scale, as on both platforms. */
const LARGE_FONT_SIZE = 22;
const LARGE_FONT_MAXIMUM_SCALE = 1.3;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: 'text' | 'secondaryText' | 'accentText' | 'dangerText';
  /** Overrides `tone`, for text on a fill. */
  color?: string;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  color,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={
        variantStyle.fontSize >= LARGE_FONT_SIZE ? LARGE_FONT_MAXIMUM_SCALE : 2
      }
      {...textProps}
      style={[
        variantStyle,
        { color: color ?? colors[tone] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
