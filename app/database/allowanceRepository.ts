import { z } from 'zod';

import type { AllowanceUsage } from '../domain/premium/allowance';
import type { SqlExecutor } from './Database';

/** Counts the stored sessions of the latest week, plus those that Delete all data removed. */
export async function getAllowanceUsage(executor: SqlExecutor): Promise<AllowanceUsage | null> {
  const rows = await executor.queryRows(
    z.object({ lastResetWeekStart: z.string(), sessionCount: z.number() }),
    `SELECT allowanceWeek AS lastResetWeekStart, sum(sessionCount) AS sessionCount
     FROM (
       SELECT allowanceWeek, sessionCount FROM allowanceRecord
       UNION ALL
       SELECT allowanceWeek, 1 FROM sessions
       WHERE allowanceWeek = (SELECT max(allowanceWeek) FROM sessions)
     )
     GROUP BY allowanceWeek ORDER BY allowanceWeek DESC LIMIT 1`,
  );
  return rows[0] ?? null;
}
