import { useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';

import type { Box, ImageSize } from '../domain/scanning/types';

/** Positions a view over `box`, in a parent that has the image's size. */
export function getBoxStyle({ x, y, w, h }: Box): ViewStyle {
  return {
    position: 'absolute',
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${w * 100}%`,
    height: `${h * 100}%`,
  };
}

/** Returns the largest size with the proportions of `image` that fits in `bounds`. */
export function fitImage(image: ImageSize, bounds: ImageSize): ImageSize {
  const scale = Math.min(bounds.width / image.width, bounds.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}

/** Returns a view's size, which is zero before its first layout, and its `onLayout` handler. */
export function useLayoutSize(): [ImageSize, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<ImageSize>({ width: 0, height: 0 });
  return [
    size,
    ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height }),
  ];
}
