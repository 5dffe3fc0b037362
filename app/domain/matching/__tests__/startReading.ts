import { createNodeDictionary } from '../../../../scripts/dictionary/createNodeDictionary';
import { createPartials } from '../../../../test/fixtures/createPartials';
import { tokenizeText } from '../../text/tokenizeText';
import { createMatcher } from '../createMatcher';

export const { loadPronunciations } = createNodeDictionary();

export function createEmptyTable(language) {
  return { language, getSoundKeys: () => [], segmentWords: () => [] };
}

/** Wraps a matcher with the state that a screen keeps. */
export function startReading(text, pronunciations = createEmptyTable('en'), range = undefined) {
  const passage = tokenizeText(text, pronunciations.language);
  const matcher = createMatcher({
    passage,
    range: range ?? { tokenStart: 0, tokenEnd: passage.tokens.length },
    pronunciations,
  });
  const correctIndexes = [];

  function sendHypothesis(transcript, isFinal) {
    const update = matcher.matchHypothesis({ transcript, isFinal });
    correctIndexes.push(...update.correctTokenIndexes);
    return update;
  }

  /** Sends one partial result for each word of `transcript`. */
  function sendWordByWord(transcript) {
    for (const partial of createPartials(transcript, passage.language))
      sendHypothesis(partial, false);
  }

  const joinTokens = (isCorrect) =>
    passage.tokens
      .filter((token) => correctIndexes.includes(token.index) === isCorrect)
      .map((token) => token.text)
      .join(' ');

  return {
    matcher,
    passage,
    sendHypothesis,
    sendPartial: (transcript) => sendHypothesis(transcript, false),
    sendFinal: (transcript) => sendHypothesis(transcript, true),
    sendWordByWord,
    /** Sends each transcript as a segment: its partial results, then its final one. */
    sendSegments: (...transcripts) =>
      transcripts.forEach((transcript) => {
        sendWordByWord(transcript);
        sendHypothesis(transcript, true);
      }),
    getCorrectIndexes: () => [...correctIndexes].sort((first, second) => first - second),
    getCorrectText: () => joinTokens(true),
    getPendingText: () => joinTokens(false),
  };
}

/** Returns the tokens of `text` that stay pending after the recogniser writes `transcript`. */
export function getPendingText(text, transcript, pronunciations) {
  const reading = startReading(text, pronunciations);
  reading.sendSegments(transcript);
  return reading.getPendingText();
}
