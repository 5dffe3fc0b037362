import { hasOverlap, sliceText } from '../text/ranges';
import type { CharRange } from '../text/types';
import { shiftWordBox } from './shiftWordBox';
import type { PositionedText } from './types';

/** Returns the part of `positioned` in `range`, with offsets relative to `range.charStart`. */
export function slicePositionedText(positioned: PositionedText, range: CharRange): PositionedText {
  const text = sliceText(positioned.text, range);
  if (text === '') return { text, wordBoxes: [] };

  const wordBoxes = positioned.wordBoxes
    .filter((wordBox) => hasOverlap(wordBox, range))
    .map((wordBox) => {
      const shiftedBox = shiftWordBox(wordBox, -range.charStart);
      if (shiftedBox.charStart < 0) shiftedBox.charStart = 0;
      if (shiftedBox.charEnd > text.length) shiftedBox.charEnd = text.length;
      return shiftedBox;
    });
  return { text, wordBoxes };
}
