import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { ImageSize } from '../domain/scanning/types';

/** Returns a view's size, which is zero before its first layout, and its `onLayout` handler. */
export function useLayoutSize(): [ImageSize, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<ImageSize>({ width: 0, height: 0 });
  return [
    size,
    ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height }),
  ];
}
