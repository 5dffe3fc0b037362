import { z } from 'zod';

import { getAllowanceUsage } from './allowanceRepository';
import type { Database, SqlExecutor } from './Database';

/** Returns the path of every image and recording that a row refers to. */
export async function listReferencedPaths(executor: SqlExecutor): Promise<Set<string>> {
  const rows = await executor.queryRows(
    z.object({ path: z.string() }),
    `SELECT value ->> 'path' AS path FROM passages, json_each(images)
     UNION ALL
     SELECT value FROM sessions, json_each(recordingPaths) WHERE recordingPaths != '[]'`,
  );
  return new Set(rows.map((row) => row.path));
}

/** Deletes every row, except for one record of the allowance that is already used. */
export async function deleteAllRows(database: Database): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const usage = await getAllowanceUsage(transaction);
    await transaction.runScript(
      'DELETE FROM sessions; DELETE FROM passages; DELETE FROM allowanceRecord;',
    );
    if (!usage) return;
    await transaction.runStatement('INSERT INTO allowanceRecord VALUES (?, ?)', [
      usage.lastResetWeekStart,
      usage.sessionCount,
    ]);
  });
}

/** Shrinks the database file and empties its log, which still holds the text of deleted rows. */
export function eraseDeletedContent(database: Database): Promise<void> {
  return database.runScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
