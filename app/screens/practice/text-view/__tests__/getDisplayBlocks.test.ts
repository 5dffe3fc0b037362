import { tokenizeText } from '../../../../domain/text/tokenizeText';
import { getDisplayBlocks } from '../getDisplayBlocks';

function getBlocks(text) {
  return getDisplayBlocks(tokenizeText(text, 'en'));
}

function getTokenCounts(text) {
  return getBlocks(text).map(({ tokenStart, tokenEnd }) => tokenEnd - tokenStart);
}

test('puts the sentences of a paragraph in one block', () => {
  expect(getBlocks('The cat sat. The dog ran.').map(({ runs }) => runs.length)).toEqual([2]);
});

test('starts a block at each line of a poem', () => {
  expect(getTokenCounts('Rain on the roof\nWind in the tall trees\nSun')).toEqual([4, 5, 1]);
});

test('starts a paragraph only after a blank line', () => {
  const blocks = getBlocks('One line.\nNext line.\n\nNew paragraph.');

  expect(blocks.map(({ startsParagraph }) => startsParagraph)).toEqual([false, false, true]);
});

test('divides a long paragraph between sentences', () => {
  expect(getTokenCounts('The cat sat. '.repeat(50))).toEqual([138, 12]);
});

test('divides a sentence that is longer than a block', () => {
  expect(getTokenCounts('word '.repeat(300))).toEqual([140, 140, 20]);
});

test('returns no block for a text without tokens', () => {
  expect(getBlocks('…')).toEqual([]);
});
