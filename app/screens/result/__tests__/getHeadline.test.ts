import { getHeadline } from '../getHeadline';

const FIRST_READING = { bestAccuracy: null, missedCount: 1, unreachedCount: 0 };

test.each([
  [90, 'Nearly every word!'],
  [89.9, 'Most words right!'],
  [70, 'Most words right!'],
  [69.9, 'More than half. Keep going!'],
  [50.1, 'More than half. Keep going!'],
  [50, 'Good start!'],
  [0.1, 'Good start!'],
])('describes a first reading of %d%% as "%s"', (accuracy, headline) => {
  expect(getHeadline({ ...FIRST_READING, accuracy })).toBe(headline);
});

test('praises a perfect reading', () => {
  expect(getHeadline({ ...FIRST_READING, accuracy: 100, missedCount: 0 })).toBe(
    'Every word right!',
  );
});

test.each([
  { missedCount: 1, unreachedCount: 0 },
  { missedCount: 0, unreachedCount: 1 },
])('does not claim every word when a long reading with %j rounds to 100%%', (counts) => {
  expect(getHeadline({ ...FIRST_READING, ...counts, accuracy: 100 })).toBe('Nearly every word!');
});

test('praises an unfinished reading without a missed word', () => {
  const facts = { ...FIRST_READING, accuracy: 20, missedCount: 0, unreachedCount: 8 };

  expect(getHeadline(facts)).toBe('No mistakes so far!');
});

test.each([
  [29.9, 'Your best yet!'],
  [30, 'Good start!'],
])('describes 30%% after a best of %d%% as "%s"', (bestAccuracy, headline) => {
  expect(getHeadline({ ...FIRST_READING, accuracy: 30, bestAccuracy })).toBe(headline);
});
