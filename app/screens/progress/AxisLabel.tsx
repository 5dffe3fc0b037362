import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import { FONT_FAMILY, useColors } from '../../design-system';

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
