import { TZDate } from '@date-fns/tz';

import { toLocalDate } from '../localDate';
import { getCurrentStreak, getLongestStreak } from '../streaks';

test.each([
  ['no session', [], 0],
  ['three days that end today', ['2026-03-08', '2026-03-09', '2026-03-10'], 3],
  ['two days that end yesterday', ['2026-03-08', '2026-03-09'], 2],
  ['a last session two days ago', ['2026-03-07', '2026-03-08'], 0],
  ['a gap', ['2026-03-07', '2026-03-08', '2026-03-10'], 1],
  ['a session dated tomorrow before a flight west', ['2026-03-10', '2026-03-11'], 2],
  ['a session far in the future', ['2026-03-10', '2027-01-01'], 1],
])('finds the current streak with %s', (_name, activeDates, expectedStreak) => {
  expect(getCurrentStreak(activeDates, '2026-03-10')).toBe(expectedStreak);
});

test.each([
  ['no session', [], 0],
  ['a new year', ['2025-12-31', '2026-01-01', '2026-01-05'], 2],
  ['a leap day', ['2028-02-01', '2028-02-28', '2028-02-29', '2028-03-01'], 3],
  ['the start of daylight saving', ['2026-03-28', '2026-03-29', '2026-03-30'], 3],
  ['the end of daylight saving', ['2026-10-24', '2026-10-25', '2026-10-26'], 3],
])('finds the longest streak with %s', (_name, activeDates, expectedStreak) => {
  expect(getLongestStreak(activeDates)).toBe(expectedStreak);
});

test('two sessions on either side of midnight UTC are on one day in Los Angeles', () => {
  const dates = [15, 17].map((hour) => new TZDate(2026, 0, 5, hour, 'America/Los_Angeles'));

  expect(dates.map(toLocalDate)).toEqual(['2026-01-05', '2026-01-05']);
});
