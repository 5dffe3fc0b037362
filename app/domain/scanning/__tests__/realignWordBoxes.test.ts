import fc from 'fast-check';

import { realignWordBoxes } from '../realignWordBoxes';
import { getBoxTexts, scanText } from './scanHelpers';

/** Returns "edited word=printed word's index" for each box that is left after the edit. */
function describeRealignment(printedText, editedText, language = 'en') {
  const original = scanText(printedText, language);
  const realigned = realignWordBoxes(original, editedText, language);
  const texts = getBoxTexts(realigned);
  return realigned.wordBoxes
    .map(({ x, y }, index) => {
      const originalIndex = original.wordBoxes.findLastIndex((box) => box.y === y && box.x <= x);
      return `${texts[index]}=${originalIndex}`;
    })
    .join(' ');
}

test.each([
  ['no edit', 'The fox ran.', 'The fox ran.', 'The=0 fox=1 ran=2'],
  ['a corrected typo', 'The f0x rn.', 'The fox ran.', 'The=0 fox=1 ran=2'],
  ['an inserted word', 'The fox ran.', 'The red fox ran.', 'The=0 fox=1 ran=2'],
  ['a deleted word', 'The red fox ran.', 'The fox ran.', 'The=0 fox=2 ran=3'],
  ['an insertion beside a typo', 'The f0x ran.', 'The big fox ran.', 'The=0 fox=1 ran=2'],
  ['a split word', 'Top ofthe hill', 'Top of the hill', 'Top=0 of=1 the=1 hill=2'],
  ['merged words', 'A yel low hat', 'A yellow hat', 'A=0 yel=1 low=2 hat=3'],
  ['a typo in a hyphenated word', 'a yel-\nIow hat', 'a yellow hat', 'a=0 yel=1 low=2 hat=3'],
  ['a deleted sentence', 'The cat ran. The dog sat.', 'The dog sat.', 'The=3 dog=4 sat=5'],
  ['a deleted short sentence', 'I ran. I sat. I ate.', 'I ran. I ate.', 'I=0 ran=1 I=4 ate=5'],
  [
    'a moved sentence',
    'A cat ran. My dog sat.',
    'My dog sat. A cat ran.',
    'My=3 dog=4 sat=5 A=0 cat=1 ran=2',
  ],
  ['a new line break', 'My day It rained.', 'My day\n\nIt rained.', 'My=0 day=1 It=2 rained=3'],
  [
    'an edit between paragraphs',
    'One.\nTw0.\nThree.',
    'One.\nOh, Two.\nThree.',
    'One=0 Two=1 Three=2',
  ],
  ['a replaced text', 'The fox ran home.', 'Big whales sing loudly', ''],
  ['an emptied text', 'The fox ran.', '', ''],
])('keeps boxes on their words after %s', (_, printedText, editedText, expected) => {
  expect(describeRealignment(printedText, editedText)).toBe(expected);
});

test('keeps the box of a corrected Chinese character', () => {
  expect(describeRealignment('小描在睡觉。', '小猫正在睡觉。', 'zh')).toBe(
    '小=0 猫=1 在=2 睡=3 觉=4',
  );
});

test('divides the box of a split word between its parts', () => {
  const { wordBoxes } = realignWordBoxes(scanText('ofthe'), 'of the', 'en');

  expect(wordBoxes.map(({ w }) => Math.round(w * 1000))).toEqual([20, 30]);
});

test.each([
  ['varied', 1500],
  ['repetitive', 1],
])('keeps every box of a long, %s text that is edited throughout', (_, variantCount) => {
  const lines = Array.from(
    { length: 1500 },
    (_, index) => `Hen ${index % variantCount} laid an egg on teh straw.`,
  );
  const original = scanText(lines.join('\n'));

  const { wordBoxes } = realignWordBoxes(original, original.text.replaceAll('teh', 'the'), 'en');

  expect(wordBoxes).toEqual(original.wordBoxes);
});

test('any edit gives sorted boxes within the text', () => {
  const text = fc
    .array(fc.constantFrom('the', 'fox', 'ran', 'a', '山', '.', ' ', ' ', '-\n', '\n'), {
      maxLength: 40,
      size: 'max',
    })
    .map((parts) => parts.join(''));

  fc.assert(
    fc.property(text, text, fc.constantFrom('en', 'zh'), (printedText, editedText, language) => {
      const realigned = realignWordBoxes(scanText(printedText, language), editedText, language);
      const offsets = [
        0,
        ...realigned.wordBoxes.flatMap((box) => [box.charStart, box.charEnd]),
        editedText.length,
      ];

      expect(realigned.text).toBe(editedText);
      expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
      expect(getBoxTexts(realigned)).not.toContain('');
    }),
    { seed: 1, numRuns: 500 },
  );
});
