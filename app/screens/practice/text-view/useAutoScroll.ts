import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { containsToken } from '../../../domain/text/ranges';
import type { Practice } from '../../../stores/practice/createPractice';
import { getCurrentToken } from '../../../stores/practice/practiceState';
import type { DisplayBlock } from './getDisplayBlocks';
import { getScrollDistance } from './getScrollDistance';

interface AutoScroll {
  listRef: RefObject<FlashListRef<DisplayBlock> | null>;
  viewportRef: RefObject<View | null>;
  scrollToView: (view: View) => void;
}

/** Keeps the current word in view. A word asks for that itself once its block is mounted. */
export function useAutoScroll(practice: Practice, blocks: readonly DisplayBlock[]): AutoScroll {
  const listRef = useRef<FlashListRef<DisplayBlock>>(null);
  const viewportRef = useRef<View>(null);
  const isAnimated = !useReducedMotion();

  useEffect(
    () =>
      practice.store.subscribe((state, previousState) => {
        const list = listRef.current;
        const token = getCurrentToken(state, practice.tokenizedText);
        if (!list || !token || token === getCurrentToken(previousState, practice.tokenizedText))
          return;
        const index = blocks.findIndex((block) => containsToken(block, token.index));
        const { startIndex, endIndex } = list.computeVisibleIndices();
        if (index < startIndex || index > endIndex)
          void list.scrollToIndex({ index, animated: false });
      }),
    [practice, blocks],
  );

  const scrollToView = useCallback(
    (view: View) => {
      viewportRef.current?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
        view.measureInWindow((_wordX, y, _wordWidth, height) => {
          const distance = getScrollDistance(
            { y, height },
            { y: viewportY, height: viewportHeight },
          );
          const list = listRef.current;
          if (distance === 0 || !list) return;
          list.scrollToOffset({
            offset: Math.max(0, list.getAbsoluteLastScrollOffset() + distance),
            animated: isAnimated,
          });
        });
      });
    },
    [isAnimated],
  );

  return { listRef, viewportRef, scrollToView };
}
