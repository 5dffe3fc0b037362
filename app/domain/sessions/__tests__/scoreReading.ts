import { tokenizeText } from '../../text/tokenizeText';
import { getWordResults } from '../getWordResults';

/** Scores a reading in which the tokens at `correctIndexes` matched, 100 ms apart. */
export function scoreReading(
  text,
  correctIndexes,
  { language = 'en', range, heardTexts = {} } = {},
) {
  const passage = tokenizeText(text, language);
  const wordResults = getWordResults(
    passage,
    range ?? { tokenStart: 0, tokenEnd: passage.tokens.length },
    new Map(correctIndexes.map((index) => [index, index * 100])),
    (index) => heardTexts[index] ?? null,
  );
  return { passage, wordResults };
}
