import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactElement } from 'react';

import { useColors } from '../theme';
import { SIZE } from '../tokens/dimensions';

interface ValueSliderProps extends Pick<
  SliderProps,
  'step' | 'onValueChange' | 'onSlidingComplete'
> {
  label: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
}

export function ValueSlider({ label, ...sliderProps }: ValueSliderProps): ReactElement {
  const colors = useColors();
  return (
    <Slider
      {...sliderProps}
      aria-label={label}
      aria-valuemin={sliderProps.minimumValue}
      aria-valuemax={sliderProps.maximumValue}
      aria-valuenow={sliderProps.value}
      tapToSeek
      minimumTrackTintColor={colors.accentText}
      maximumTrackTintColor={colors.control}
      thumbTintColor={colors.accentText}
      style={{ height: SIZE.touchTarget }}
    />
  );
}
