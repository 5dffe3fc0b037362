import { useWindowDimensions, type ViewStyle } from 'react-native';

import { SIZE, SPACING } from '../design-system';

/** Returns the width of a screen's content, inside its gutters. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, SIZE.content) - 2 * SPACING.lg;
}

/** Returns the width inside a card that fills the content. */
export function useCardContentWidth(): number {
  return useContentWidth() - 2 * SPACING.lg;
}

/** Returns the padding that centres a FlashList's content, since it supports no maximum width. */
export function useListContentStyle(bottomInset: number): ViewStyle {
  const paddingHorizontal = (useWindowDimensions().width - useContentWidth()) / 2;
  return { paddingHorizontal, paddingTop: SPACING.md, paddingBottom: bottomInset + SPACING.lg };
}
