import { getAccuracy, getDurationSec, getWordsPerMinute } from '../formulas';

test.each([
  [10, 20, 50],
  [1, 3, 33.3],
  [1, 16, 6.3],
  [201, 400, 50.3],
  [7, 7, 100],
])('%i of %i words is %d%%', (correctWords, totalWords, expectedAccuracy) => {
  expect(getAccuracy(correctWords, totalWords)).toBe(expectedAccuracy);
});

test('45 words in 30 seconds are 90 words per minute', () => {
  expect(getWordsPerMinute(45, 30)).toBe(90);
});

test.each([
  [0, 1],
  [9_999, 9],
  [10_000, 10],
  [-60_000, 1],
])('%i ms after the first word is a duration of %i s', (elapsedMs, expectedDuration) => {
  expect(getDurationSec(100_000, 100_000 + elapsedMs)).toBe(expectedDuration);
});
