import { sliceText } from '../../text/ranges';
import { findAnchors, type TokenList } from './findAnchors';
import type { Match } from './matchEqualItems';
import { matchWords } from './matchWords';

function getWords({ text, tokens }: TokenList, indexes: readonly number[]): string[] {
  return indexes.flatMap((index) => {
    const token = tokens[index];
    return token ? sliceText(text, token) : [];
  });
}

/** Returns the unused indexes that follow `previousIndex` and those that precede `nextIndex`. */
function findCandidates(isUsed: Uint8Array, previousIndex: number, nextIndex: number): number[] {
  const following: number[] = [];
  for (let index = previousIndex + 1; isUsed[index] === 0; index += 1) following.push(index);
  if (following.at(-1) === nextIndex - 1) return following;

  const preceding: number[] = [];
  for (let index = nextIndex - 1; isUsed[index] === 0; index -= 1) preceding.push(index);
  return following.concat(preceding.reverse());
}

/** Returns the pairs of an original and an edited token, sorted by the edited token. */
export function matchEditedTokens(original: TokenList, edited: TokenList): Match[] {
  const anchors = findAnchors(original, edited);
  const isUsed = new Uint8Array(original.tokens.length);
  for (const anchor of anchors) if (anchor !== undefined) isUsed[anchor] = 1;

  const matches: Match[] = [];
  let previousAnchor = -1;
  let pendingIndexes: number[] = [];
  const matchPending = (nextAnchor: number): void => {
    if (pendingIndexes.length === 0) return;
    const candidates = findCandidates(isUsed, previousAnchor, nextAnchor);
    const wordMatches = matchWords(
      getWords(original, candidates),
      getWords(edited, pendingIndexes),
    );
    for (const [candidateIndex, pendingIndex] of wordMatches) {
      const originalIndex = candidates[candidateIndex] ?? 0;
      matches.push([originalIndex, pendingIndexes[pendingIndex] ?? 0]);
      isUsed[originalIndex] = 1;
    }
    pendingIndexes = [];
  };

  anchors.forEach((anchor, editedIndex) => {
    if (anchor === undefined) {
      pendingIndexes.push(editedIndex);
      return;
    }
    matchPending(anchor);
    matches.push([anchor, editedIndex]);
    previousAnchor = anchor;
  });
  matchPending(original.tokens.length);
  return matches;
}
