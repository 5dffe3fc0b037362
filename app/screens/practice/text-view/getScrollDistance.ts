/** The current word stays above this fraction of the viewport, so that the next lines show too. */
const LOWEST_POSITION = 0.75;
const SCROLLED_POSITION = 0.25;

export interface VerticalSpan {
  y: number;
  height: number;
}

/** Returns how far to scroll down to keep `word` in view, or 0. Both spans are in window coordinates. */
export function getScrollDistance(word: VerticalSpan, viewport: VerticalSpan): number {
  const top = word.y - viewport.y;
  const isVisible = top >= 0 && top + word.height <= viewport.height * LOWEST_POSITION;
  return isVisible ? 0 : top - viewport.height * SCROLLED_POSITION;
}
