import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Pressable, type ViewStyle } from 'react-native';
import { Text } from 'react-native-svg';

import { useContentWidth } from '../../components/contentLayout';
import { FONT_FAMILY, SPACING, useColors } from '../../design-system';
import type { LocalDate } from '../../domain/progress/localDate';

export function formatLocalDate(date: LocalDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** Returns the width inside a card. */
export function useChartWidth(): number {
  return useContentWidth() - 2 * SPACING.lg;
}

interface AxisLabelProps {
  text: string;
  x: number;
  y: number;
  anchor?: 'start' | 'middle' | 'end';
}

export function AxisLabel({ text, x, y, anchor = 'start' }: AxisLabelProps): ReactElement {
  const { secondaryText } = useColors();
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fill={secondaryText}
      fontFamily={FONT_FAMILY.regular}
      fontSize={12}
    >
      {text}
    </Text>
  );
}

interface ChartTargetProps {
  label: string;
  frame: Pick<ViewStyle, 'left' | 'top' | 'width' | 'height'>;
  /** Screen readers skip the targets without data. */
  hasData: boolean;
  onPress: () => void;
}

/** An invisible button over one cell or point. */
export function ChartTarget({ label, frame, hasData, onPress }: ChartTargetProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-hidden={!hasData}
      tabIndex={hasData ? 0 : -1}
      onPress={onPress}
      style={{ position: 'absolute', ...frame }}
    />
  );
}
