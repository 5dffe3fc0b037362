import { z } from 'zod';

import type { DailyTotal } from '../domain/progress/charts';
import type { LocalDate } from '../domain/progress/localDate';
import type { SqlExecutor } from './Database';

const dailyTotalSchema = z.object({
  date: z.string(),
  sessionCount: z.number(),
  correctWords: z.number(),
  totalWords: z.number(),
});

/** Returns each day that has a session, in ascending order. */
export async function listActiveDates(executor: SqlExecutor): Promise<LocalDate[]> {
  const rows = await executor.queryRows(
    z.object({ localDate: z.string() }),
    'SELECT DISTINCT localDate FROM sessions ORDER BY localDate',
  );
  return rows.map((row) => row.localDate);
}

export function listDailyTotals(
  executor: SqlExecutor,
  firstDate: LocalDate,
): Promise<DailyTotal[]> {
  return executor.queryRows(
    dailyTotalSchema,
    `SELECT localDate AS date, count(*) AS sessionCount,
       sum(correctWords) AS correctWords, sum(totalWords) AS totalWords
     FROM sessions WHERE localDate >= ? GROUP BY localDate`,
    [firstDate],
  );
}
