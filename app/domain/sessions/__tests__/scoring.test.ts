import { getSentenceScores } from '../getSentenceScores';
import { scoreReading } from './scoreReading';

const TEXT = 'The cat sat on it. We ran home. Nobody came.';

test.each([
  ['nothing is correct', [], 'pppppppppp'],
  ['a word is skipped', [0, 2, 3, 4], 'cmcccppppp'],
  ['4 words of the sentence remain', [0], 'cppppppppp'],
  ['3 words of the sentence remain', [0, 1], 'ccmmmppppp'],
  ['only the last word is correct', [9], 'mmmmmmmmmc'],
])('marks words correct, missed or pending when %s', (_name, correctIndexes, expectedInitials) => {
  const { wordResults } = scoreReading(TEXT, correctIndexes);

  expect(wordResults.map(({ status }) => status[0]).join('')).toBe(expectedInitials);
});

test('a sentence reading covers its own tokens, with what was heard for a missed word', () => {
  const { wordResults } = scoreReading(TEXT, [5, 7], {
    range: { tokenStart: 5, tokenEnd: 8 },
    heardTexts: { 5: 'wee', 6: 'run' },
  });

  expect(wordResults).toMatchObject([
    { tokenIndex: 5, sentenceIndex: 1, text: 'We', matchedAt: 500, heardText: null },
    { status: 'missed', charStart: 22, charEnd: 25, matchedAt: null, heardText: 'run' },
    { tokenIndex: 7, status: 'correct' },
  ]);
});

test('scores each sentence, and gives no score to one that was not reached', () => {
  const { wordResults } = scoreReading(TEXT, [5, 7]);

  expect(getSentenceScores(TEXT, wordResults)).toEqual([
    { sentenceIndex: 0, text: 'The cat sat on it.', accuracy: 0 },
    { sentenceIndex: 1, text: 'We ran home.', accuracy: 66.7 },
    { sentenceIndex: 2, text: 'Nobody came.', accuracy: null },
  ]);
});
