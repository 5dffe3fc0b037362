import { matchTokens } from './matchTokens';
import type { AlignmentNode, Match, TextPair } from './types';

/** The number of tokens that a single word can skip. */
export const LOOKAHEAD = 3;
/** After this many unmatched words the reader is off the text, and one word is not evidence. */
const MAX_MISS_COUNT = 3;
const NEAR_DISTANCE = 8;
const FAR_DISTANCE = 40;
const MAX_RUN_LENGTH = 6;
/** Going back is preferred, so that a reread refrain is not taken for its next repetition. */
const BACKWARD_DISTANCE_WEIGHT = 0.25;

interface Candidate {
  match: Match;
  runLength: number;
  cost: number;
}

function countConsecutiveMatches(texts: TextPair, firstMatch: Match): number {
  let runLength = 0;
  let match: Match | null = firstMatch;
  while (match && runLength < MAX_RUN_LENGTH) {
    runLength += 1;
    match = matchTokens(texts, match.tokenEnd, match.heardEnd);
  }
  return runLength;
}

function getCandidateIndexes(texts: TextPair, last: AlignmentNode, heardIndex: number): number[] {
  const first = texts.heard.tokens[heardIndex];
  const second = texts.heard.tokens[heardIndex + 1];
  const indexes = new Set(
    first && second ? texts.passage.findBigram(first.normalized, second.normalized) : [],
  );
  for (let offset = -LOOKAHEAD - 1; offset <= LOOKAHEAD; offset += 1) {
    indexes.add(last.tokenEnd + offset);
  }
  return [...indexes.add(last.furthestTokenEnd)];
}

function getRequiredRunLength(
  { passage }: TextPair,
  last: AlignmentNode,
  match: Match,
  isOnText: boolean,
): number {
  const offset = match.tokenStart - last.tokenEnd;
  const distance = offset < 0 ? -offset - 1 : offset;
  if (distance <= LOOKAHEAD || match.tokenStart === last.furthestTokenEnd) {
    const isLastExpected = offset === 0 && match.tokenEnd === passage.tokens.length;
    return isOnText || isLastExpected ? 1 : 2;
  }
  if (distance <= NEAR_DISTANCE) return Math.max(2, passage.jumpMatchCount - 1);
  return passage.jumpMatchCount + (distance > FAR_DISTANCE ? 1 : 0);
}

/** Returns the match for the transcript token at `heardIndex`, if there is enough evidence. */
export function findNextMatch(
  texts: TextPair,
  last: AlignmentNode,
  heardIndex: number,
): Match | null {
  const isOnText = last.missCount + heardIndex - last.heardEnd < MAX_MISS_COUNT;
  const expectedMatch = matchTokens(texts, last.tokenEnd, heardIndex);
  if (expectedMatch && isOnText) return expectedMatch;

  let best: Candidate | null = null;
  for (const tokenIndex of getCandidateIndexes(texts, last, heardIndex)) {
    const match = matchTokens(texts, tokenIndex, heardIndex);
    if (!match) continue;
    const runLength = countConsecutiveMatches(texts, match);
    const offset = tokenIndex - last.tokenEnd;
    const cost = offset < 0 ? -offset * BACKWARD_DISTANCE_WEIGHT : offset;
    if (!best || (runLength - best.runLength || best.cost - cost) > 0) {
      best = { match, runLength, cost };
    }
  }
  if (!best) return null;
  return best.runLength >= getRequiredRunLength(texts, last, best.match, isOnText)
    ? best.match
    : null;
}
