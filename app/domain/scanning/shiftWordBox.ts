import type { WordBox } from './types';

/** Returns `wordBox` with its character range moved by `offset`. */
export function shiftWordBox(wordBox: WordBox, offset: number): WordBox {
  const { charStart, charEnd, imageIndex, x, y, w, h } = wordBox;
  return { charStart: charStart + offset, charEnd: charEnd + offset, imageIndex, x, y, w, h };
}
