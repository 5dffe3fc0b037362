import { INLINE_FURIGANA_PATTERN } from '../text/normalizeText';
import { concatenateTexts } from './concatenateTexts';
import { slicePositionedText } from './slicePositionedText';
import type { PositionedText } from './types';

/** Removes the bracketed readings that follow kanji, and their boxes. */
export function removeInlineFurigana(positioned: PositionedText): PositionedText {
  const parts: PositionedText[] = [];
  let charStart = 0;
  for (const match of positioned.text.matchAll(INLINE_FURIGANA_PATTERN)) {
    const [annotatedKanji, kanji = ''] = match;
    parts.push(slicePositionedText(positioned, { charStart, charEnd: match.index + kanji.length }));
    charStart = match.index + annotatedKanji.length;
  }
  if (parts.length === 0) return positioned;

  parts.push(slicePositionedText(positioned, { charStart, charEnd: positioned.text.length }));
  return removeInlineFurigana(concatenateTexts(parts));
}
