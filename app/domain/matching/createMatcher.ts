import { getTokens } from '../text/ranges';
import { createAligner } from './alignment/createAligner';
import { LOOKBEHIND } from './alignment/findNextMatch';
import { findSubstitutions } from './findSubstitutions';
import { createSegmentTracker } from './transcript/createSegmentTracker';
import type { Hypothesis, Matcher, MatcherOptions, MatchUpdate } from './types';

/** Creates the matcher for one reading of `options.range`. See docs/matching.md. */
export function createMatcher(options: MatcherOptions): Matcher {
  const rangeStart = options.range.tokenStart;
  const tokens = getTokens(options.passage, options.range);
  const tracker = createSegmentTracker(createAligner(options), options.passage.language);
  const correctIndexes = new Set<number>();
  let nextTokenIndex = rangeStart;
  let substitutions: Map<number, string> | null = null;

  /** Runs only when a token turns correct, so that revisions and rereading never move the index. */
  function updateNextTokenIndex(readerIndex: number): void {
    const isSelfCorrection =
      readerIndex < nextTokenIndex && nextTokenIndex - readerIndex < LOOKBEHIND;
    if (!isSelfCorrection) nextTokenIndex = readerIndex;
    while (correctIndexes.has(nextTokenIndex)) nextTokenIndex += 1;
  }

  function matchHypothesis(hypothesis: Hypothesis): MatchUpdate {
    tracker.addHypothesis(hypothesis, false);
    substitutions = null;
    const { newMatches, lastNode } = tracker.getAlignment();
    const correctTokenIndexes: number[] = [];
    for (const { tokenStart, tokenEnd } of newMatches) {
      for (let index = rangeStart + tokenStart; index < rangeStart + tokenEnd; index += 1) {
        if (!correctIndexes.has(index)) correctTokenIndexes.push(index);
        correctIndexes.add(index);
      }
    }
    if (correctTokenIndexes.length > 0) updateNextTokenIndex(rangeStart + lastNode.tokenEnd);
    return { correctTokenIndexes, nextTokenIndex };
  }

  function getHeardText(tokenIndex: number): string | null {
    if (correctIndexes.has(tokenIndex)) return null;
    substitutions ??= findSubstitutions(tokens, tracker.getAlignment());
    return substitutions.get(tokenIndex - rangeStart) ?? null;
  }

  return {
    matchHypothesis,
    ignoreHypothesis: (hypothesis) => tracker.addHypothesis(hypothesis, true),
    endSegment: tracker.endSegment,
    getHeardText,
  };
}
