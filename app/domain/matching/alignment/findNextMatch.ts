import { matchTokens } from './matchTokens';
import type { AlignmentNode, Match, TextPair } from './types';

/** The number of tokens that a single word can skip. */
const LOOKAHEAD = 3;
/** The number of tokens that a single word can go back, to correct or repeat one. */
export const LOOKBEHIND = LOOKAHEAD + 1;
/** After this many unmatched words the reader is off the text, and one word is weak evidence. */
const MAX_MISS_COUNT = 3;
/** The expected word alone is enough for this long, because a reader retries a hard word. */
const MAX_RETRY_COUNT = 6;
/** A jump needs one match fewer up to `NEAR_DISTANCE` tokens, and one more beyond `FAR_DISTANCE`. */
const NEAR_DISTANCE = 8;
const FAR_DISTANCE = 40;
const MAX_RUN_WEIGHT = 6;
/** Two matches, of which one may be a common word. */
const MIN_RUN_WEIGHT = 1.5;
/** Going back is preferred, so that a reread refrain is not taken for its next repetition. */
const BACKWARD_DISTANCE_FACTOR = 0.25;

/** Consecutive matches, starting with `match`. */
interface Run {
  match: Match;
  weight: number;
  tokenEnd: number;
}

function measureRun(texts: TextPair, firstMatch: Match): Run {
  const { tokens, rules } = texts.passage;
  const run = { match: firstMatch, weight: 0, tokenEnd: firstMatch.tokenEnd };
  let match: Match | null = firstMatch;
  while (match && run.weight < MAX_RUN_WEIGHT) {
    run.weight += rules.getTokenWeight?.(tokens[match.tokenStart]?.normalized ?? '') ?? 1;
    run.tokenEnd = match.tokenEnd;
    match = matchTokens(texts, match.tokenEnd, match.heardEnd);
  }
  return run;
}

function getCandidateIndexes(texts: TextPair, last: AlignmentNode, heardIndex: number): number[] {
  const first = texts.heard.tokens[heardIndex];
  const second = texts.heard.tokens[heardIndex + 1];
  const indexes = new Set(
    first && second
      ? texts.passage.findBigram(first.normalized, second.normalized, last.tokenEnd)
      : [],
  );
  for (let offset = -LOOKBEHIND; offset <= LOOKAHEAD; offset += 1) {
    indexes.add(last.tokenEnd + offset);
  }
  return [...indexes.add(last.furthestTokenEnd)];
}

function getDistanceCost(last: AlignmentNode, { match }: Run): number {
  const offset = match.tokenStart - last.tokenEnd;
  return offset < 0 ? -offset * BACKWARD_DISTANCE_FACTOR : offset;
}

function findBestRun(texts: TextPair, last: AlignmentNode, heardIndex: number): Run | null {
  let best: Run | null = null;
  for (const tokenIndex of getCandidateIndexes(texts, last, heardIndex)) {
    const match = matchTokens(texts, tokenIndex, heardIndex);
    if (!match) continue;
    const run = measureRun(texts, match);
    const isBetter: boolean =
      !best ||
      (run.weight - best.weight || getDistanceCost(last, best) - getDistanceCost(last, run)) > 0;
    if (isBetter) best = run;
  }
  return best;
}

function hasEnoughEvidence(
  { passage }: TextPair,
  last: AlignmentNode,
  { match, weight, tokenEnd }: Run,
  isOnText: boolean,
): boolean {
  const { jumpWeight } = passage.rules;
  const offset = match.tokenStart - last.tokenEnd;
  const distance = offset < 0 ? -offset - 1 : offset;
  // A run that reaches the end of the range can grow no longer.
  const isComplete = tokenEnd === passage.tokens.length;
  if (distance <= LOOKAHEAD || match.tokenStart === last.furthestTokenEnd) {
    return isOnText || weight >= MIN_RUN_WEIGHT || (isComplete && offset === 0);
  }
  if (distance <= NEAR_DISTANCE) return weight >= Math.max(MIN_RUN_WEIGHT, jumpWeight - 1);
  return weight >= jumpWeight + (distance > FAR_DISTANCE && !isComplete ? 1 : 0);
}

/** Returns the match for the transcript token at `heardIndex`, if there is enough evidence. */
export function findNextMatch(
  texts: TextPair,
  last: AlignmentNode,
  heardIndex: number,
): Match | null {
  const gapLength = heardIndex - last.heardEnd;
  const isOnText = last.missCount + gapLength < MAX_MISS_COUNT;
  const isRetry = last.missCount === 0 && gapLength < MAX_RETRY_COUNT;
  if (isOnText || isRetry || gapLength === 0) {
    const expectedMatch = matchTokens(texts, last.tokenEnd, heardIndex);
    if (expectedMatch) return expectedMatch;
  }

  const run = findBestRun(texts, last, heardIndex);
  return run && hasEnoughEvidence(texts, last, run, isOnText) ? run.match : null;
}
