import { getAccuracyTrend, getHeatmapDays } from '../charts';

const WEDNESDAY = '2026-04-01';

function createTotal(date, correctWords = 1, totalWords = 1) {
  return { date, sessionCount: 2, correctWords, totalWords };
}

test.each([
  ['2026-03-30', 78],
  ['2026-04-05', 84],
])('the heatmap on %s has %i distinct days from a Monday', (today, expectedDayCount) => {
  const dates = getHeatmapDays([], today).map(({ date }) => date);

  expect([dates[0], dates.at(-1)]).toEqual(['2026-01-12', today]);
  expect(new Set(dates).size).toBe(expectedDayCount);
});

test('the heatmap counts only the sessions of its own days', () => {
  const totals = ['2026-01-11', '2026-03-29', '2026-04-02'].map((date) => createTotal(date));

  const activeDays = getHeatmapDays(totals, WEDNESDAY).filter((day) => day.sessionCount > 0);

  expect(activeDays).toEqual([{ date: '2026-03-29', sessionCount: 2 }]);
});

test('the daily trend covers 14 days, with a gap for each day without a session', () => {
  const totals = [createTotal('2026-03-18'), createTotal('2026-03-19', 2, 3)];

  const points = getAccuracyTrend(totals, WEDNESDAY, 'days');

  expect(points.map(({ accuracy }) => accuracy)).toEqual([66.7, ...Array(13).fill(null)]);
  expect(points.at(-1).date).toBe(WEDNESDAY);
});

test('the weekly trend covers 12 weeks from Monday to Sunday, weighted by words', () => {
  const totals = [
    createTotal('2026-03-23', 10, 10),
    createTotal('2026-03-29', 45, 90),
    createTotal('2026-03-30', 1, 4),
  ];

  const points = getAccuracyTrend(totals, WEDNESDAY, 'weeks');

  expect(points).toHaveLength(12);
  expect(points.slice(-2)).toEqual([
    { date: '2026-03-23', accuracy: 55 },
    { date: '2026-03-30', accuracy: 25 },
  ]);
});
