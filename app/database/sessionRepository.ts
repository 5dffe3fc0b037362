import { z } from 'zod';

import { getAllowanceWeek, isCountedSession } from '../domain/premium/allowance';
import { WORD_STATUSES, type Session, type WordResult } from '../domain/sessions/session';
import { getAllowanceUsage } from './allowanceRepository';
import type { SqlExecutor } from './Database';
import { insertRows } from './insertRows';
import { sessionSchema } from './sessionSchemas';

const wordResultSchema = z.object({
  tokenIndex: z.number(),
  sentenceIndex: z.number(),
  text: z.string(),
  charStart: z.number(),
  charEnd: z.number(),
  status: z.enum(WORD_STATUSES),
  matchedAt: z.number().nullable(),
  heardText: z.string().nullable(),
});

const earlierScoresSchema = z.object({
  bestAccuracy: z.number().nullable(),
  previousAccuracy: z.number().nullable(),
});
export type EarlierScores = z.infer<typeof earlierScoresSchema>;

export async function insertSession(
  transaction: SqlExecutor,
  session: Session,
  wordResults: readonly WordResult[],
): Promise<void> {
  const allowanceWeek = isCountedSession(session.durationSec)
    ? getAllowanceWeek(session.localDate, await getAllowanceUsage(transaction))
    : null;
  const resultRows = wordResults.map((result) => ({ ...result, sessionId: session.id }));
  await insertRows(transaction, 'sessions', [{ ...session, allowanceWeek }]);
  await insertRows(transaction, 'wordResults', resultRows);
}

export async function findSession(executor: SqlExecutor, id: string): Promise<Session | null> {
  const rows = await executor.queryRows(sessionSchema, 'SELECT * FROM sessions WHERE id = ?', [id]);
  return rows[0] ?? null;
}

/** Returns one page of sessions, the latest first. The order does not depend on the clock. */
export function listSessions(executor: SqlExecutor, limit: number, offset = 0): Promise<Session[]> {
  return executor.queryRows(
    sessionSchema,
    'SELECT * FROM sessions ORDER BY sequence DESC LIMIT ? OFFSET ?',
    [limit, offset],
  );
}

export function listWordResults(executor: SqlExecutor, sessionId: string): Promise<WordResult[]> {
  return executor.queryRows(
    wordResultSchema,
    'SELECT * FROM wordResults WHERE sessionId = ? ORDER BY tokenIndex',
    [sessionId],
  );
}

/** Returns the scores of the earlier sessions that cover the same tokens of the same passage. */
export async function getEarlierScores(executor: SqlExecutor, id: string): Promise<EarlierScores> {
  const [row] = await executor.queryRows(
    earlierScoresSchema,
    `WITH comparable AS (
       SELECT earlier.sequence, earlier.accuracy
       FROM sessions AS later JOIN sessions AS earlier USING (passageId, tokenStart, tokenEnd)
       WHERE later.id = ? AND earlier.sequence < later.sequence
     )
     SELECT (SELECT max(accuracy) FROM comparable) AS bestAccuracy,
       (SELECT accuracy FROM comparable ORDER BY sequence DESC LIMIT 1) AS previousAccuracy`,
    [id],
  );
  return row ?? { bestAccuracy: null, previousAccuracy: null };
}
