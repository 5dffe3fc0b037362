import { findNextMatch } from './findNextMatch';
import { findPrecedingMatches } from './findPrecedingMatches';
import { findReassignedMatches } from './findReassignedMatches';
import type { AlignmentNode, Match, TextPair } from './types';

/** A new token can complete a run or a number that began this many tokens earlier. */
const REALIGNED_TOKEN_COUNT = 8;

export const ROOT_NODE: AlignmentNode = {
  tokenStart: 0,
  tokenEnd: 0,
  heardStart: 0,
  heardEnd: 0,
  previous: null,
  furthestTokenEnd: 0,
  // Nothing shows yet that the reader is on the text.
  missCount: 1,
};

function appendMatch(previous: AlignmentNode, match: Match): AlignmentNode {
  const gapLength = match.heardStart - previous.heardEnd;
  const isConsecutive = gapLength === 0 && match.tokenStart === previous.tokenEnd;
  return {
    tokenStart: match.tokenStart,
    tokenEnd: match.tokenEnd,
    heardStart: match.heardStart,
    heardEnd: match.heardEnd,
    previous,
    furthestTokenEnd: Math.max(previous.furthestTokenEnd, match.tokenEnd),
    missCount: isConsecutive ? 0 : previous.missCount + gapLength,
  };
}

/**
 * Aligns the transcript with the passage. `previousNode` ends the alignment of an earlier
 * transcript, which had the same first `unchangedCount` tokens.
 */
export function alignTokens(
  texts: TextPair,
  previousNode: AlignmentNode,
  unchangedCount: number,
): { lastNode: AlignmentNode; newMatches: Match[] } {
  const settledCount = unchangedCount - REALIGNED_TOKEN_COUNT;
  let lastNode = previousNode;
  while (lastNode.previous && lastNode.heardEnd > settledCount) lastNode = lastNode.previous;

  const newMatches: Match[] = [];
  let heardIndex = Math.max(lastNode.heardEnd, settledCount - 1);
  while (heardIndex < texts.heard.tokens.length) {
    const match = findNextMatch(texts, lastNode, heardIndex);
    if (match) {
      const matches = [...findPrecedingMatches(texts, lastNode, match), match];
      newMatches.push(...findReassignedMatches(texts, lastNode, matches[0] ?? match), ...matches);
      lastNode = matches.reduce(appendMatch, lastNode);
    }
    heardIndex = match?.heardEnd ?? heardIndex + 1;
  }
  return { lastNode, newMatches };
}
