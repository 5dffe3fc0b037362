import { TOKEN_CHARACTER_PATTERN } from '../text/characterClasses';
import { findSentenceEnds } from '../text/findSentenceEnds';
import { findTokenRanges } from '../text/findTokenRanges';
import type { Language } from '../text/language';
import type { CharRange } from '../text/types';
import { MAXIMUM_PASSAGE_LENGTH } from './passage';

/** Enough text after the limit to tell whether a sentence ends there and words follow. */
const LOOKAHEAD_LENGTH = 500;
const LAST_TOKEN_CHARACTER_PATTERN = /[\p{L}\p{N}][^\p{L}\p{N}]*$/u;

/** Returns the length of the first part of `excerpt`, which is longer than a passage. */
function getPartLength(excerpt: string, language: Language): number {
  const firstWordOffset = excerpt.search(TOKEN_CHARACTER_PATTERN);
  const lastWordOffset = excerpt.search(LAST_TOKEN_CHARACTER_PATTERN);

  // Both sides of a cut need a word, because a passage without one cannot be practised.
  function isValidCut(offset: number): boolean {
    const isInRange = offset > firstWordOffset && offset <= MAXIMUM_PASSAGE_LENGTH;
    return isInRange && offset <= lastWordOffset;
  }

  const sentenceEnd = findSentenceEnds(excerpt, language).findLast(isValidCut);
  if (sentenceEnd !== undefined) return sentenceEnd;
  const spaceOffset = excerpt.lastIndexOf(' ', MAXIMUM_PASSAGE_LENGTH);
  if (isValidCut(spaceOffset)) return spaceOffset;
  const token = findTokenRanges(excerpt, language).findLast((each) => isValidCut(each.charStart));
  if (token) return token.charStart;
  const isInsideSurrogatePair = /[\udc00-\udfff]/.test(excerpt.charAt(MAXIMUM_PASSAGE_LENGTH));
  return MAXIMUM_PASSAGE_LENGTH - (isInsideSurrogatePair ? 1 : 0);
}

/**
 * Returns consecutive ranges of `text` that each fit in a passage and omit only white space. A range
 * ends between sentences, or between words if one sentence is too long.
 */
export function splitText(text: string, language: Language): CharRange[] {
  const parts: CharRange[] = [];
  let charStart = 0;
  while (text.length - charStart > MAXIMUM_PASSAGE_LENGTH) {
    const excerpt = text.slice(charStart, charStart + MAXIMUM_PASSAGE_LENGTH + LOOKAHEAD_LENGTH);
    const partLength = getPartLength(excerpt, language);
    parts.push({ charStart, charEnd: charStart + excerpt.slice(0, partLength).trimEnd().length });
    charStart += excerpt.length - excerpt.slice(partLength).trimStart().length;
  }
  return [...parts, { charStart, charEnd: text.length }];
}
