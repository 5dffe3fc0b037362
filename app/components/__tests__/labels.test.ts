import {
  formatAccuracy,
  formatDuration,
  formatRelativeDay,
  formatSpeechRate,
  formatTokenCount,
  formatWholeAccuracy,
} from '../labels';

test.each([
  [0, 'en', '0 words'],
  [1, 'en', '1 word'],
  [1200, 'ko', '1,200 words'],
  [1, 'zh', '1 character'],
  [5000, 'ja', '5,000 characters'],
])('formats %i tokens in %s as "%s"', (count, language, label) => {
  expect(formatTokenCount(count, language)).toBe(label);
});

test('formats an accuracy with one decimal', () => {
  expect([50, 66.7].map(formatAccuracy)).toEqual(['50.0%', '66.7%']);
});

test('rounds a whole accuracy down', () => {
  expect([0.9, 99.9, 100].map(formatWholeAccuracy)).toEqual(['0%', '99%', '100%']);
});

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [60, '1:00'],
  [605, '10:05'],
])('formats %d seconds as %s', (durationSec, label) => {
  expect(formatDuration(durationSec)).toBe(label);
});

test('formats a speech rate with one decimal', () => {
  expect([1, 0.699999988].map(formatSpeechRate)).toEqual(['1.0×', '0.7×']);
});

test.each([
  ['2027-01-13T00:00', 'Today'],
  ['2027-01-12T23:59', 'Yesterday'],
  ['2027-01-07T12:00', 'Thursday'],
  ['2027-01-06T12:00', '6 Jan'],
  ['2026-12-31T12:00', '31 Dec 2026'],
  ['2027-01-14T12:00', '14 Jan'],
])('formats %s as "%s" early on Wednesday 13 January 2027', (localTime, label) => {
  expect(formatRelativeDay(new Date(localTime), new Date('2027-01-13T00:01'))).toBe(label);
});
