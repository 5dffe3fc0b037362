import { z } from 'zod';

import type { SessionCheckpoint } from '../domain/sessions/session';
import { createJsonSchema } from './createJsonSchema';
import type { SqlExecutor } from './Database';
import { sessionBaseSchema } from './sessionSchemas';

const checkpointSchema = sessionBaseSchema.extend({
  matchTimes: z.array(z.tuple([z.number(), z.number()])).transform((entries) => new Map(entries)),
});

export function saveCheckpoint(
  executor: SqlExecutor,
  checkpoint: SessionCheckpoint,
): Promise<void> {
  return executor.runStatement('REPLACE INTO activeSessions VALUES (?, ?, ?)', [
    checkpoint.id,
    checkpoint.passageId,
    JSON.stringify({ ...checkpoint, matchTimes: [...checkpoint.matchTimes] }),
  ]);
}

export async function listCheckpoints(executor: SqlExecutor): Promise<SessionCheckpoint[]> {
  const rows = await executor.queryRows(
    z.object({ checkpoint: createJsonSchema(checkpointSchema) }),
    'SELECT checkpoint FROM activeSessions ORDER BY rowid',
  );
  return rows.map((row) => row.checkpoint);
}

export function deleteCheckpoint(executor: SqlExecutor, sessionId: string): Promise<void> {
  return executor.runStatement('DELETE FROM activeSessions WHERE id = ?', [sessionId]);
}
