import type { Language } from '../text/language';
import { tokenizeText } from '../text/tokenizeText';
import type { CharRange } from '../text/types';
import { MAXIMUM_PASSAGE_LENGTH } from './passage';

function findLastStart(
  ranges: readonly CharRange[],
  after: number,
  limit: number,
): number | undefined {
  return ranges.findLast(({ charStart }) => charStart > after && charStart <= limit)?.charStart;
}

/**
 * Returns consecutive ranges of `text` that each fit in a passage. A range ends between sentences,
 * or between words if one sentence is too long.
 */
export function splitText(text: string, language: Language): CharRange[] {
  if (text.length <= MAXIMUM_PASSAGE_LENGTH) return [{ charStart: 0, charEnd: text.length }];

  const { sentences, tokens } = tokenizeText(text, language);
  const parts: CharRange[] = [];
  let charStart = 0;
  while (text.length - charStart > MAXIMUM_PASSAGE_LENGTH) {
    const limit = charStart + MAXIMUM_PASSAGE_LENGTH;
    const nextStart =
      findLastStart(sentences, charStart, limit) ??
      findLastStart(tokens, charStart, limit) ??
      limit;
    parts.push({
      charStart,
      charEnd: charStart + text.slice(charStart, nextStart).trimEnd().length,
    });
    charStart = nextStart;
  }
  return [...parts, { charStart, charEnd: text.length }];
}
