import { shiftWordBox } from './shiftWordBox';
import type { PositionedText, WordBox } from './types';

export function concatenateTexts(parts: readonly PositionedText[]): PositionedText {
  let text = '';
  const wordBoxes: WordBox[] = [];
  for (const part of parts) {
    for (const wordBox of part.wordBoxes) wordBoxes.push(shiftWordBox(wordBox, text.length));
    text += part.text;
  }
  return { text, wordBoxes };
}
