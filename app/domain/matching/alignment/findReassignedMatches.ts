import { matchTokens } from './matchTokens';
import type { AlignmentNode, Match, TextPair } from './types';

/**
 * A skipped sentence often starts like the one that was read instead, and takes its first words.
 * Returns the matches of those words with the sentence of `next`, the target of a jump.
 */
export function findReassignedMatches(texts: TextPair, last: AlignmentNode, next: Match): Match[] {
  const { tokens } = texts.passage;
  const sentenceIndex = tokens[next.tokenStart]?.sentenceIndex;
  const isSameSentence = tokens[last.tokenStart]?.sentenceIndex === sentenceIndex;
  if (isSameSentence || next.heardStart !== last.heardEnd) return [];

  const matches: Match[] = [];
  let tokenEnd = next.tokenStart;
  for (let node = last; node.previous; node = node.previous) {
    const tokenStart = tokenEnd - (node.tokenEnd - node.tokenStart);
    const wasReread = node.tokenEnd <= node.previous.furthestTokenEnd;
    if (tokens[tokenStart]?.sentenceIndex !== sentenceIndex && !wasReread) break;
    const match = matchTokens(texts, tokenStart, node.heardStart);
    if (match?.tokenEnd !== tokenEnd) break;
    matches.unshift(match);
    tokenEnd = tokenStart;
  }
  return matches;
}
