import { matchTokens } from './matchTokens';
import type { AlignmentNode, Match, TextPair } from './types';

const SEARCH_DISTANCE = 4;

function findMatchBefore(
  texts: TextPair,
  next: Match,
  minTokenIndex: number,
  minHeardIndex: number,
): Match | null {
  for (let total = 2; total <= 2 * SEARCH_DISTANCE; total += 1) {
    for (let distance = 1; distance < total; distance += 1) {
      const tokenStart = next.tokenStart - distance;
      const heardStart = next.heardStart - (total - distance);
      if (tokenStart < minTokenIndex || heardStart < minHeardIndex) continue;
      if (distance > SEARCH_DISTANCE || total - distance > SEARCH_DISTANCE) continue;
      const match = matchTokens(texts, tokenStart, heardStart);
      if (match && match.tokenEnd <= next.tokenStart && match.heardEnd <= next.heardStart) {
        return match;
      }
    }
  }
  return null;
}

/** Returns the matches, in order, that led up to `next` but were too weak to accept alone. */
export function findPrecedingMatches(texts: TextPair, last: AlignmentNode, next: Match): Match[] {
  const minTokenIndex = next.tokenStart >= last.tokenEnd ? last.tokenEnd : 0;
  const matches: Match[] = [];
  let match = findMatchBefore(texts, next, minTokenIndex, last.heardEnd);
  while (match) {
    matches.unshift(match);
    match = findMatchBefore(texts, match, minTokenIndex, last.heardEnd);
  }
  return matches;
}
