import type { WordContext } from '../dictionary/types';
import type { MissedWord } from '../sessions/session';
import { findTokenRanges } from '../text/findTokenRanges';
import type { CharRange } from '../text/types';

/** Returns the first occurrence of `word` that covers whole tokens: "he", but not in "the". */
export function findWordInSentence({ word, sentence, language }: MissedWord): CharRange | null {
  const tokens = findTokenRanges(sentence, language);
  const tokenEnds = new Set(tokens.map(({ charEnd }) => charEnd));
  const charStart = tokens
    .map((token) => token.charStart)
    .find((start) => sentence.startsWith(word, start) && tokenEnds.has(start + word.length));
  return charStart === undefined ? null : { charStart, charEnd: charStart + word.length };
}

/** Returns what a look-up needs to choose the reading that `missedWord` has in its sentence. */
export function getWordContext(missedWord: MissedWord): WordContext | undefined {
  const range = findWordInSentence(missedWord);
  return range ? { text: missedWord.sentence, charStart: range.charStart } : undefined;
}
