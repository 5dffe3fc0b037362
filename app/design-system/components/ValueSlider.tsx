import Slider from '@react-native-community/slider';
import { useRef, type ReactElement } from 'react';

import { useColors } from '../theme';
import { SIZE } from '../tokens/dimensions';

interface ValueSliderProps {
  label: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step?: number;
  onDrag?: (value: number) => void;
  /** Runs at the end of a drag, and at each adjustment by a screen reader, which never drags. */
  onCommit: (value: number) => void;
}

export function ValueSlider({
  label,
  onDrag,
  onCommit,
  ...sliderProps
}: ValueSliderProps): ReactElement {
  const colors = useColors();
  const isDragging = useRef(false);

  function changeValue(value: number): void {
    if (isDragging.current) onDrag?.(value);
    else if (value !== sliderProps.value) onCommit(value);
  }

  return (
    <Slider
      {...sliderProps}
      accessibilityLabel={label}
      aria-valuemin={sliderProps.minimumValue}
      aria-valuemax={sliderProps.maximumValue}
      aria-valuenow={sliderProps.value}
      tapToSeek
      minimumTrackTintColor={colors.accentText}
      maximumTrackTintColor={colors.control}
      thumbTintColor={colors.accentText}
      onSlidingStart={() => (isDragging.current = true)}
      onValueChange={changeValue}
      onSlidingComplete={(value) => {
        isDragging.current = false;
        onCommit(value);
      }}
      style={{ height: SIZE.touchTarget }}
    />
  );
}
