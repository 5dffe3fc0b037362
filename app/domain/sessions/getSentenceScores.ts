import { includePunctuation } from '../text/includePunctuation';
import { sliceText } from '../text/ranges';
import { groupValues } from '../utils/groupValues';
import { getAccuracy } from './formulas';
import type { WordResult } from './session';

export interface SentenceScore {
  sentenceIndex: number;
  text: string;
  /** Null if the reader did not reach the sentence. */
  accuracy: number | null;
}

export function getSentenceScores(
  text: string,
  wordResults: readonly WordResult[],
): SentenceScore[] {
  const resultsBySentence = groupValues(
    wordResults.map((result) => [result.sentenceIndex, result]),
  );

  return Array.from(resultsBySentence, ([sentenceIndex, results]) => {
    const correctCount = results.filter(({ status }) => status === 'correct').length;
    const range = { charStart: results[0]?.charStart ?? 0, charEnd: results.at(-1)?.charEnd ?? 0 };
    const isReached = results.some(({ status }) => status !== 'pending');
    return {
      sentenceIndex,
      text: sliceText(text, includePunctuation(text, range)),
      accuracy: isReached ? getAccuracy(correctCount, results.length) : null,
    };
  });
}
