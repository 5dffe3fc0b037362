import { getWeekStart, type LocalDate } from '../progress/localDate';

export const WEEKLY_SESSION_LIMIT = 5;
export const FREE_HISTORY_LENGTH = 3;
const MINIMUM_COUNTED_DURATION_SEC = 10;

/** The latest week that has a counted session, and how many it has. */
export interface AllowanceUsage {
  lastResetWeekStart: LocalDate;
  sessionCount: number;
}

export function isCountedSession(durationSec: number): boolean {
  return durationSec >= MINIMUM_COUNTED_DURATION_SEC;
}

/** Returns the week that a session on `date` belongs to, which a clock set back cannot lower. */
export function getAllowanceWeek(date: LocalDate, usage: AllowanceUsage | null): LocalDate {
  const clockWeek = getWeekStart(date);
  return usage && usage.lastResetWeekStart > clockWeek ? usage.lastResetWeekStart : clockWeek;
}

export function getRemainingSessions(today: LocalDate, usage: AllowanceUsage | null): number {
  const isCurrent = usage?.lastResetWeekStart === getAllowanceWeek(today, usage);
  return Math.max(0, WEEKLY_SESSION_LIMIT - (isCurrent ? usage.sessionCount : 0));
}
