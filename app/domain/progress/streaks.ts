import { millisecondsInDay } from 'date-fns/constants';

import type { LocalDate } from './localDate';

/** `Date.parse` reads a date without a time as UTC, where every day has the same length. */
function getDayNumber(date: LocalDate): number {
  return Date.parse(date) / millisecondsInDay;
}

/**
 * Returns the consecutive active days that end today or yesterday. After westward travel, the last
 * of them can be tomorrow.
 */
export function getCurrentStreak(activeDates: readonly LocalDate[], today: LocalDate): number {
  const activeDays = new Set(activeDates.map(getDayNumber));
  const todayNumber = getDayNumber(today);
  const lastDay =
    [todayNumber + 1, todayNumber].find((day) => activeDays.has(day)) ?? todayNumber - 1;
  let streak = 0;
  while (activeDays.has(lastDay - streak)) streak += 1;
  return streak;
}

/** `activeDates` must be distinct and ascending. */
export function getLongestStreak(activeDates: readonly LocalDate[]): number {
  let longestStreak = 0;
  let streak = 0;
  let previousDay = Number.NaN;
  for (const day of activeDates.map(getDayNumber)) {
    streak = day === previousDay + 1 ? streak + 1 : 1;
    longestStreak = Math.max(longestStreak, streak);
    previousDay = day;
  }
  return longestStreak;
}
