import { getTokens } from '../text/ranges';
import type { TokenizedText, TokenRange } from '../text/types';
import type { MatchTimes, WordResult, WordStatus } from './session';

const MAXIMUM_MISSED_TAIL_LENGTH = 3;

/** Returns the index of the first token that the reader did not reach. */
function getReachedEnd(passage: TokenizedText, matchTimes: MatchTimes): number {
  const lastCorrectToken = passage.tokens.findLast((token) => matchTimes.has(token.index));
  if (!lastCorrectToken) return 0;
  const correctEnd = lastCorrectToken.index + 1;
  const sentenceEnd = passage.sentences[lastCorrectToken.sentenceIndex]?.tokenEnd ?? correctEnd;
  return sentenceEnd - correctEnd <= MAXIMUM_MISSED_TAIL_LENGTH ? sentenceEnd : correctEnd;
}

/** Returns the final state of each token in `range`. */
export function getWordResults(
  passage: TokenizedText,
  range: TokenRange,
  matchTimes: MatchTimes,
  getHeardText: (tokenIndex: number) => string | null,
): WordResult[] {
  const reachedEnd = getReachedEnd(passage, matchTimes);

  function getStatus(tokenIndex: number): WordStatus {
    if (matchTimes.has(tokenIndex)) return 'correct';
    return tokenIndex < reachedEnd ? 'missed' : 'pending';
  }

  return getTokens(passage, range).map(({ index, sentenceIndex, text, charStart, charEnd }) => {
    const status = getStatus(index);
    return {
      tokenIndex: index,
      sentenceIndex,
      text,
      charStart,
      charEnd,
      status,
      matchedAt: matchTimes.get(index) ?? null,
      heardText: status === 'missed' ? getHeardText(index) : null,
    };
  });
}
