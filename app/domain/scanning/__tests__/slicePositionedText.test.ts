import { createOcrPage } from '../../../../test/fixtures/ocr/createOcrPage';
import { slicePositionedText } from '../slicePositionedText';
import { getBoxTexts, scanPages, scanText } from './scanHelpers';

test('rebases the offsets and keeps imageIndex', () => {
  const positioned = scanPages([createOcrPage(['One fox.']), createOcrPage(['Two hens.'])]);

  const slice = slicePositionedText(positioned, { charStart: 10, charEnd: 19 });

  expect(slice.text).toBe('Two hens.');
  expect(getBoxTexts(slice)).toEqual(['Two', 'hens']);
  expect(slice.wordBoxes.map((wordBox) => wordBox.imageIndex)).toEqual([1, 1]);
});

test('clips the boxes of words that the range cuts', () => {
  const { wordBoxes } = slicePositionedText(scanText('yellow hats'), { charStart: 3, charEnd: 9 });

  expect(wordBoxes).toMatchObject([
    { charStart: 0, charEnd: 3 },
    { charStart: 4, charEnd: 6 },
  ]);
});
