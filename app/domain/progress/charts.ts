import { getAccuracy } from '../sessions/formulas';
import { addLocalDays, getWeekStart, type LocalDate } from './localDate';

export const WEEK_COUNT = 12;
const DAY_COUNT = 14;
const DAYS_PER_WEEK = 7;

export interface DailyTotal {
  date: LocalDate;
  sessionCount: number;
  correctWords: number;
  totalWords: number;
}

export interface HeatmapDay {
  date: LocalDate;
  sessionCount: number;
}

export type TrendPeriod = 'days' | 'weeks';

export interface TrendPoint {
  /** The day, or the week's Monday. */
  date: LocalDate;
  /** Null if there was no session. */
  accuracy: number | null;
}

function listDates(firstDate: LocalDate, count: number, stepDays: number): LocalDate[] {
  return Array.from({ length: count }, (_, index) => addLocalDays(firstDate, index * stepDays));
}

/** Returns the first day that the heatmap and the trend show. */
export function getChartStart(today: LocalDate): LocalDate {
  return addLocalDays(getWeekStart(today), -DAYS_PER_WEEK * (WEEK_COUNT - 1));
}

/** Returns every day from the chart's first Monday to `today`. */
export function getHeatmapDays(totals: readonly DailyTotal[], today: LocalDate): HeatmapDay[] {
  const countsByDate = new Map(totals.map((total) => [total.date, total.sessionCount]));
  return listDates(getChartStart(today), WEEK_COUNT * DAYS_PER_WEEK, 1)
    .filter((date) => date <= today)
    .map((date) => ({ date, sessionCount: countsByDate.get(date) ?? 0 }));
}

/** Returns the accuracy of each day or week, weighted by the sessions' word counts. */
export function getAccuracyTrend(
  totals: readonly DailyTotal[],
  today: LocalDate,
  period: TrendPeriod,
): TrendPoint[] {
  const stepDays = period === 'days' ? 1 : DAYS_PER_WEEK;
  const dates =
    period === 'days'
      ? listDates(addLocalDays(today, 1 - DAY_COUNT), DAY_COUNT, stepDays)
      : listDates(getChartStart(today), WEEK_COUNT, stepDays);

  return dates.map((date) => {
    const nextDate = addLocalDays(date, stepDays);
    const included = totals.filter((total) => total.date >= date && total.date < nextDate);
    const correctWords = included.reduce((sum, total) => sum + total.correctWords, 0);
    const totalWords = included.reduce((sum, total) => sum + total.totalWords, 0);
    return { date, accuracy: totalWords > 0 ? getAccuracy(correctWords, totalWords) : null };
  });
}
