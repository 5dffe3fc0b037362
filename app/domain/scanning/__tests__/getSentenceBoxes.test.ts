import { createOcrPage } from '../../../../test/fixtures/ocr/createOcrPage';
import { tokenizeText } from '../../text/tokenizeText';
import { getSentenceBoxes } from '../getSentenceBoxes';
import { scanPages, scanText } from './scanHelpers';

function describeSentenceBoxes({ text, wordBoxes }, language = 'en') {
  return getSentenceBoxes(tokenizeText(text, language), wordBoxes).map(
    (box) => `${box.sentenceIndex}: ${box.text}`,
  );
}

test.each([-5, 0, 5])('gives a sentence one box a line at a tilt of %d degrees', (tiltDegrees) => {
  const page = createOcrPage(['The fox ran down the long\nhill. A hen saw its yel-\nlow eyes.'], {
    tiltDegrees,
  });

  expect(describeSentenceBoxes(scanPages([page]))).toEqual([
    '0: The fox ran down the long',
    '0: hill.',
    '1: A hen saw its yel',
    '1: low eyes.',
  ]);
});

test('gives vertical text one box a column', () => {
  const page = createOcrPage([{ text: '山に登った。空が\n青かった。', isVertical: true }]);

  expect(describeSentenceBoxes(scanPages([page], 'ja'), 'ja')).toEqual([
    '0: 山に登った。',
    '1: 空が',
    '1: 青かった。',
  ]);
});

test('gives a sentence a box on each of its pages', () => {
  const { text, wordBoxes } = scanPages([
    createOcrPage(['The fox ran']),
    createOcrPage([{ text: 'home.', x: 300 }]),
  ]);

  const boxes = getSentenceBoxes(tokenizeText(text, 'en'), wordBoxes);

  expect(boxes).toMatchObject([
    { imageIndex: 0, sentenceIndex: 0 },
    { imageIndex: 1, sentenceIndex: 0 },
  ]);
});

test('bounds the words and their punctuation', () => {
  const { text, wordBoxes } = scanText('Run home! Now.');

  const [{ x, w }] = getSentenceBoxes(tokenizeText(text, 'en'), wordBoxes);

  expect([x * 1000, w * 1000].map(Math.round)).toEqual([100, 90]);
});

test('gives a typed sentence no box', () => {
  const { text, wordBoxes } = scanText('Run home!');

  expect(describeSentenceBoxes({ text: `${text} Now.`, wordBoxes })).toEqual(['0: Run home!']);
});

test('the box of a list item starts at its marker, and each token has a word box', () => {
  const { text, wordBoxes } = scanText('1. Sit down.\n2. Look up.');
  const passage = tokenizeText(text, 'en');

  const sentenceBoxes = getSentenceBoxes(passage, wordBoxes);

  expect(sentenceBoxes).toMatchObject([
    { text: '1. Sit down.', x: wordBoxes[0].x },
    { text: '2. Look up.', x: wordBoxes[3].x },
  ]);
  expect(wordBoxes.map(({ charStart }) => charStart)).toEqual(
    expect.arrayContaining(passage.tokens.map(({ charStart }) => charStart)),
  );
});
