import type { KeyedText, MatchKey } from '../keys/types';
import type { Match, TextPair } from './types';

/** Bounds the search, and allows for "one thousand nine hundred and ninety nine". */
const MAX_KEY_COUNT = 10;

interface Cursor {
  source: KeyedText;
  index: number;
}

/**
 * Advances `shorter`, whose concatenated keys lack `remainder` of those of `longer`. Returns each
 * pair of cursors at which both concatenations are equal.
 */
function findEqualEnds(
  longer: Cursor,
  shorter: Cursor,
  kind: MatchKey['kind'],
  remainder: string,
  keyCount: number,
): Cursor[][] {
  const ends: Cursor[][] = [];
  if (keyCount > MAX_KEY_COUNT) return ends;
  for (const key of shorter.source.getKeys(shorter.index)) {
    if (key.kind !== kind || key.value[0] !== remainder[0]) continue;
    const next = { source: shorter.source, index: shorter.index + key.tokenCount };
    if (key.value === remainder) {
      ends.push([longer, next]);
    } else if (remainder.startsWith(key.value)) {
      ends.push(
        ...findEqualEnds(longer, next, kind, remainder.slice(key.value.length), keyCount + 1),
      );
    } else if (key.value.startsWith(remainder)) {
      ends.push(
        ...findEqualEnds(next, longer, kind, key.value.slice(remainder.length), keyCount + 1),
      );
    }
  }
  return ends;
}

function isSpelledAlike(
  { passage, heard }: TextPair,
  tokenIndex: number,
  heardIndex: number,
): boolean {
  return passage.tokens[tokenIndex]?.normalized === heard.tokens[heardIndex]?.normalized;
}

/**
 * Returns the match that starts at `tokenStart` and `heardStart`, if any. Of several, it returns
 * the longest, so that "6:00" covers both words of "six o'clock".
 */
export function matchTokens(texts: TextPair, tokenStart: number, heardStart: number): Match | null {
  const { passage, heard } = texts;
  if (!passage.tokens[tokenStart] || !heard.tokens[heardStart]) return null;

  let longest = isSpelledAlike(texts, tokenStart, heardStart)
    ? { tokenStart, tokenEnd: tokenStart + 1, heardStart, heardEnd: heardStart + 1 }
    : null;
  // If the next tokens differ, a longer match may cover them too: 子供 and 子ども.
  if (longest && isSpelledAlike(texts, tokenStart + 1, heardStart + 1)) return longest;

  const heardCursor = { source: heard, index: heardStart };
  for (const key of passage.getKeys(tokenStart)) {
    const passageCursor = { source: passage, index: tokenStart + key.tokenCount };
    for (const cursors of findEqualEnds(passageCursor, heardCursor, key.kind, key.value, 1)) {
      const tokenEnd = cursors.find(({ source }) => source === passage)?.index ?? tokenStart;
      const heardEnd = cursors.find(({ source }) => source === heard)?.index ?? heardStart;
      const isLonger = !longest || (tokenEnd - longest.tokenEnd || heardEnd - longest.heardEnd) > 0;
      if (isLonger) longest = { tokenStart, tokenEnd, heardStart, heardEnd };
    }
  }
  return longest;
}
