import { TZDate } from '@date-fns/tz';

import { toLocalDate } from '../../progress/localDate';
import { getAllowanceWeek, getRemainingSessions, isCountedSession } from '../allowance';

const USED_WEEK = { lastResetWeekStart: '2026-03-23', sessionCount: 5 };

test.each([
  [9, false],
  [10, true],
])('whether a session of %i seconds counts is %s', (durationSec, expectedResult) => {
  expect(isCountedSession(durationSec)).toBe(expectedResult);
});

test.each([
  [null, 5],
  [{ ...USED_WEEK, sessionCount: 2 }, 3],
  [{ ...USED_WEEK, sessionCount: 9 }, 0],
])('the usage %j leaves %i sessions', (usage, expectedCount) => {
  expect(getRemainingSessions('2026-03-25', usage)).toBe(expectedCount);
});

test.each([
  ['an ordinary Sunday', 'Asia/Tokyo', '2026-03-23', '2026-03-30T00:00+09:00'],
  ['a Sunday of 23 hours', 'Europe/London', '2026-03-23', '2026-03-30T00:00+01:00'],
  ['a Sunday of 25 hours', 'America/New_York', '2026-10-26', '2026-11-02T00:00-05:00'],
  ['a week that spans two years', 'Europe/Madrid', '2025-12-29', '2026-01-05T00:00+01:00'],
])('renews at Monday 00:00 local time after %s', (_name, timeZone, lastResetWeekStart, monday) => {
  const usage = { lastResetWeekStart, sessionCount: 5 };
  const dates = [-1, 0].map((offsetMs) => new TZDate(Date.parse(monday) + offsetMs, timeZone));

  expect(dates.map((date) => getRemainingSessions(toLocalDate(date), usage))).toEqual([0, 5]);
});

test('a clock set back restores no session, and new sessions stay in the latest week', () => {
  expect(getRemainingSessions('2025-06-01', USED_WEEK)).toBe(0);
  expect(getAllowanceWeek('2025-06-01', USED_WEEK)).toBe('2026-03-23');
});

test('flying west from Monday into Sunday restores no session', () => {
  const mondayInTokyo = new TZDate(2026, 2, 23, 9, 'Asia/Tokyo');
  const today = toLocalDate(mondayInTokyo.withTimeZone('America/Los_Angeles'));

  expect(today).toBe('2026-03-22');
  expect(getRemainingSessions(today, USED_WEEK)).toBe(0);
});
