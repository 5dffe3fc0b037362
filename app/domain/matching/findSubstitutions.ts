import type { Alignment } from './alignment/createAligner';
import type { TextToken } from './keys/types';

/** Beyond this difference in length, a gap is a skipped line or unrelated speech. */
const MAX_LENGTH_DIFFERENCE = 3;
/** More unmatched words than this after the last match are unrelated speech. */
const MAX_TRAILING_COUNT = 4;
const HESITATION_PATTERN = /^(?:u+[mh]+|erm?|hm+|e+u?h|嗯|呃|음)$/;

/** Passage tokens that were not matched, and the words that were heard in their position. */
interface Gap {
  tokenStart: number;
  tokenEnd: number;
  heardTokens: readonly TextToken[];
}

function getSimilarity(first: TextToken, second: TextToken): number {
  const firstLetters = new Set(first.normalized.normalize('NFD'));
  const secondLetters = new Set(second.normalized.normalize('NFD'));
  const sharedCount = [...firstLetters].filter((letter) => secondLetters.has(letter)).length;
  return sharedCount / (firstLetters.size + secondLetters.size);
}

/** Returns, for each token of `shorter`, the index of the likeliest token of `longer`, in order. */
function pairTokens(shorter: readonly TextToken[], longer: readonly TextToken[]): number[] {
  let searchStart = 0;
  return shorter.map((token, index) => {
    const similarities = longer
      .slice(searchStart, longer.length - shorter.length + index + 1)
      .map((candidate) => getSimilarity(token, candidate));
    const pairedIndex = searchStart + similarities.indexOf(Math.max(...similarities));
    searchStart = pairedIndex + 1;
    return pairedIndex;
  });
}

/** Returns the heard token, if any, for each token of `expected`. */
function pairGap(
  expected: readonly TextToken[],
  heard: readonly TextToken[],
): (TextToken | undefined)[] {
  if (Math.abs(expected.length - heard.length) > MAX_LENGTH_DIFFERENCE) return [];
  if (expected.length <= heard.length)
    return pairTokens(expected, heard).map((index) => heard[index]);
  const expectedIndexes = pairTokens(heard, expected);
  return expected.map((_, index) => heard[expectedIndexes.indexOf(index)]);
}

function getHeardTokens(
  { transcript }: Alignment,
  heardStart: number,
  heardEnd?: number,
): TextToken[] {
  return transcript.tokens
    .slice(heardStart, heardEnd)
    .filter((token) => !HESITATION_PATTERN.test(token.normalized));
}

/**
 * No match closes the last gap, so it is one segment: the one that follows the last match, or, if
 * nothing matched, the latest attempt.
 */
function getTrailingGap(alignment: Alignment, tokenCount: number): Gap {
  const { lastNode, transcript } = alignment;
  const trailingTokens = getHeardTokens(alignment, lastNode.heardEnd);
  const getSegmentStart = (token: TextToken | undefined): number =>
    transcript.text.lastIndexOf('\n', token?.charStart);
  const hasMatch = lastNode.previous !== null;
  const segmentStart = getSegmentStart(trailingTokens.at(hasMatch ? 0 : -1));
  const heardTokens = trailingTokens.filter((token) => getSegmentStart(token) === segmentStart);

  const tokenStart = lastNode.tokenEnd;
  const tokenEnd = tokenStart + heardTokens.length;
  if (hasMatch) {
    const isUnrelatedSpeech = heardTokens.length > MAX_TRAILING_COUNT;
    return { tokenStart, tokenEnd, heardTokens: isUnrelatedSpeech ? [] : heardTokens };
  }
  return {
    tokenStart,
    tokenEnd,
    heardTokens: heardTokens.slice(-tokenCount - MAX_LENGTH_DIFFERENCE),
  };
}

/** Returns the gaps of `alignment`, the latest first. */
function findGaps(alignment: Alignment, tokenCount: number): Gap[] {
  const gaps = [getTrailingGap(alignment, tokenCount)];
  for (let node = alignment.lastNode; node.previous; node = node.previous) {
    const heardTokens = getHeardTokens(alignment, node.previous.heardEnd, node.heardStart);
    gaps.push({ tokenStart: node.previous.tokenEnd, tokenEnd: node.tokenStart, heardTokens });
  }
  return gaps;
}

/**
 * Maps the index in `tokens` of each unmatched token to the word that was heard in its position.
 * Similarity of spelling only selects the word to report; it never makes a token correct.
 */
export function findSubstitutions(
  tokens: readonly TextToken[],
  alignment: Alignment,
): Map<number, string> {
  const substitutions = new Map<number, string>();
  for (const { tokenStart, tokenEnd, heardTokens } of findGaps(
    alignment,
    tokens.length,
  ).reverse()) {
    pairGap(tokens.slice(tokenStart, tokenEnd), heardTokens).forEach((token, offset) => {
      if (token) substitutions.set(tokenStart + offset, token.text);
    });
  }
  return substitutions;
}
