import { hasOverlap, sliceText } from '../text/ranges';
import type { CharRange } from '../text/types';
import type { PositionedText } from './types';

/** Returns the part of `positioned` in `range`, with offsets relative to `range.charStart`. */
export function slicePositionedText(positioned: PositionedText, range: CharRange): PositionedText {
  const wordBoxes = positioned.wordBoxes
    .filter((wordBox) => hasOverlap(wordBox, range))
    .map((wordBox) => ({
      ...wordBox,
      charStart: Math.max(wordBox.charStart, range.charStart) - range.charStart,
      charEnd: Math.min(wordBox.charEnd, range.charEnd) - range.charStart,
    }))
    .filter(({ charStart, charEnd }) => charStart < charEnd);
  return { text: sliceText(positioned.text, range), wordBoxes };
}
