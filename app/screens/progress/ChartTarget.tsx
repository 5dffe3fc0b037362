import type { ReactElement } from 'react';
import { Pressable, type ViewStyle } from 'react-native';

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
