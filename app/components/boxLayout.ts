import type { ViewStyle } from 'react-native';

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
