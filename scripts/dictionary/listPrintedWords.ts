import { findWordRange } from '../../app/domain/dictionary/findWordRange';
import type { PronunciationTable } from '../../app/domain/dictionary/types';
import { findTokenRanges } from '../../app/domain/text/findTokenRanges';

/** Returns the running words of `text` as a tap would select them, except those with digits. */
export function listPrintedWords(text: string, pronunciations: PronunciationTable): string[] {
  const words: string[] = [];
  let previousEnd = 0;
  for (const token of findTokenRanges(text, pronunciations.language)) {
    if (token.charStart < previousEnd) continue;
    const { charStart, charEnd } = findWordRange(text, token.charStart, pronunciations);
    words.push(text.slice(charStart, charEnd));
    previousEnd = charEnd;
  }
  return words.filter((word) => !/\p{Nd}/u.test(word));
}
