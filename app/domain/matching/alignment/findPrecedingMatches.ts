import { matchTokens } from './matchTokens';
import type { AlignmentNode, Match, TextPair } from './types';

const SEARCH_DISTANCE = 8;

/** Returns the match that is nearest to `next` and no earlier than the two minimum indexes. */
function findMatchBefore(
  texts: TextPair,
  next: Match,
  minTokenIndex: number,
  minHeardIndex: number,
): Match | null {
  const maxTokenDistance = Math.min(SEARCH_DISTANCE, next.tokenStart - minTokenIndex);
  const maxHeardDistance = Math.min(SEARCH_DISTANCE, next.heardStart - minHeardIndex);
  for (let total = 2; total <= maxTokenDistance + maxHeardDistance; total += 1) {
    const firstDistance = Math.max(1, total - maxHeardDistance);
    const lastDistance = Math.min(maxTokenDistance, total - 1);
    for (let distance = firstDistance; distance <= lastDistance; distance += 1) {
      const heardStart = next.heardStart - (total - distance);
      const match = matchTokens(texts, next.tokenStart - distance, heardStart);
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
