import { findRangeFrom, hasOverlap, sliceText } from '../text/ranges';
import type { CharRange, TokenizedText } from '../text/types';
import { groupValues } from '../utils/groupValues';
import type { MissedWord, WordResult } from './session';

/** The most characters of a sentence that are kept on each side of a missed word. */
const CONTEXT_LENGTH = 100;

export interface ClassifiedWords {
  /** Each distinct word once, in reading order. */
  missedWords: MissedWord[];
  correctWords: string[];
}

/** Returns the form in which occurrences of a word are counted together. */
export function getWordKey(word: string): string {
  return word.toLowerCase().replace(/’/g, "'");
}

function getSentenceExcerpt(passage: TokenizedText, word: CharRange): string {
  const sentence = findRangeFrom(passage.sentences, word.charStart) ?? word;
  const first = findRangeFrom(passage.tokens, word.charStart - CONTEXT_LENGTH) ?? word;
  const last = findRangeFrom(passage.tokens, word.charEnd + CONTEXT_LENGTH) ?? sentence;
  const isStartKept = word.charStart - sentence.charStart <= CONTEXT_LENGTH;
  return sliceText(passage.text, {
    charStart: isStartKept ? sentence.charStart : first.charStart,
    charEnd: Math.min(sentence.charEnd, last.charEnd),
  });
}

/** A dropped token adds nothing, so the result is null only if none was correct or heard. */
function getHeardWord(results: readonly WordResult[]): string | null {
  const heardWord = results
    .map((result) => (result.status === 'correct' ? result.text : (result.heardText ?? '')))
    .join('');
  return heardWord === '' ? null : heardWord;
}

/**
 * Groups token results into words. `segments` holds the dictionary words of a Chinese or Japanese
 * passage; where it is empty, each token is a word.
 */
export function classifyWords(
  passage: TokenizedText,
  wordResults: readonly WordResult[],
  segments: readonly CharRange[],
): ClassifiedWords {
  const resultsByWord = groupValues<CharRange, WordResult>(
    wordResults.map((result) => {
      const segment = findRangeFrom(segments, result.charStart);
      return [segment && hasOverlap(segment, result) ? segment : result, result];
    }),
  );

  const missedWordsByKey = new Map<string, MissedWord>();
  const correctWords: string[] = [];
  for (const [range, results] of resultsByWord) {
    const word = sliceText(passage.text, range);
    if (results.every(({ status }) => status === 'correct')) correctWords.push(word);
    const isMissed = results.some(({ status }) => status === 'missed');
    if (isMissed && !missedWordsByKey.has(getWordKey(word))) {
      missedWordsByKey.set(getWordKey(word), {
        word,
        language: passage.language,
        sentence: getSentenceExcerpt(passage, range),
        heardText: getHeardWord(results),
      });
    }
  }
  return { missedWords: [...missedWordsByKey.values()], correctWords };
}
