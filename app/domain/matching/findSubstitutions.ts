import type { Alignment } from './alignment/createAligner';
import type { TextToken } from './keys/types';

/** Beyond this difference in length, a gap is a skipped line or side talk. */
const MAX_LENGTH_DIFFERENCE = 3;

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

function pairGap(
  expected: readonly TextToken[],
  heard: readonly TextToken[],
): (string | undefined)[] {
  if (Math.abs(expected.length - heard.length) > MAX_LENGTH_DIFFERENCE) return [];
  if (expected.length <= heard.length) {
    return pairTokens(expected, heard).map((heardIndex) => heard[heardIndex]?.text);
  }
  const expectedIndexes = pairTokens(heard, expected);
  return expected.map((_, index) => heard[expectedIndexes.indexOf(index)]?.text);
}

/**
 * Maps the index in `tokens` of each token between two matches to the word that was heard there.
 * Similarity of spelling only selects the word to report; it never makes a token correct.
 */
export function findSubstitutions(
  tokens: readonly TextToken[],
  { transcript, lastNode }: Alignment,
): Map<number, string> {
  const substitutions = new Map<number, string>();
  const trailingCount = transcript.tokens.length - lastNode.heardEnd;
  let gapEnd = {
    tokenStart: lastNode.tokenEnd + trailingCount,
    heardStart: transcript.tokens.length,
  };
  for (let node: typeof lastNode | null = lastNode; node; node = node.previous) {
    const { tokenEnd, heardEnd } = node;
    const expected = tokens.slice(tokenEnd, gapEnd.tokenStart);
    pairGap(expected, transcript.tokens.slice(heardEnd, gapEnd.heardStart)).forEach(
      (text, offset) => {
        if (text && !substitutions.has(tokenEnd + offset))
          substitutions.set(tokenEnd + offset, text);
      },
    );
    gapEnd = node;
  }
  return substitutions;
}
