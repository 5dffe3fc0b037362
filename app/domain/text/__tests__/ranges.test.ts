import { findRangeFrom } from '../ranges';
import { tokenizeText } from '../tokenizeText';

test.each([
  [0, 'It’s'],
  [4, '21'],
  [6, '21'],
  [10, undefined],
])('the token at or after offset %i is %s', (charIndex, expectedText) => {
  const { tokens } = tokenizeText('It’s 21 km.', 'en');

  expect(findRangeFrom(tokens, charIndex)?.text).toBe(expectedText);
});
