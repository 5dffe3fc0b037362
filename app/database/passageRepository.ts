import { z } from 'zod';

import { PASSAGE_SOURCES, type Passage } from '../domain/passages/passage';
import { LANGUAGES } from '../domain/text/language';
import { createJsonSchema } from './createJsonSchema';
import type { SqlExecutor } from './Database';
import { insertRows } from './insertRows';

const passageSchema = z.object({
  id: z.string(),
  title: z.string(),
  language: z.enum(LANGUAGES),
  source: z.enum(PASSAGE_SOURCES),
  wordCount: z.number(),
  libraryItemId: z.string().nullable(),
  createdAt: z.number(),
  updatedAt: z.number(),
  images: createJsonSchema(
    z.array(z.object({ path: z.string(), width: z.number(), height: z.number() })),
  ),
  text: z.string(),
});

const summarySchema = passageSchema
  .pick({ id: true, title: true, language: true, source: true, wordCount: true, createdAt: true })
  .extend({
    lastAccuracy: z.number().nullable(),
    lastUsedAt: z.number(),
    /** Follows the sentence that was last read on the photo. */
    nextSentenceIndex: z.number().nullable(),
  });
export type PassageSummary = z.infer<typeof summarySchema>;

export function insertPassage(executor: SqlExecutor, passage: Passage): Promise<void> {
  return insertRows(executor, 'passages', [passage]);
}

export async function findPassage(executor: SqlExecutor, id: string): Promise<Passage | null> {
  const rows = await executor.queryRows(passageSchema, 'SELECT * FROM passages WHERE id = ?', [id]);
  return rows[0] ?? null;
}

export async function findLibraryPassageId(
  executor: SqlExecutor,
  libraryItemId: string,
): Promise<string | null> {
  const [row] = await executor.queryRows(
    passageSchema.pick({ id: true }),
    'SELECT id FROM passages WHERE libraryItemId = ?',
    [libraryItemId],
  );
  return row?.id ?? null;
}

/** Returns the learner's own passages, newest first, with the last whole reading's accuracy if any. */
export function listPassages(executor: SqlExecutor): Promise<PassageSummary[]> {
  return executor.queryRows(
    summarySchema,
    `SELECT passages.id, passages.title, passages.language, source, wordCount, createdAt,
       coalesce(
         (SELECT accuracy FROM sessions WHERE passageId = passages.id AND totalWords = wordCount
          ORDER BY sequence DESC LIMIT 1),
         latest.accuracy
       ) AS lastAccuracy,
       coalesce(latest.endedAt, createdAt) AS lastUsedAt,
       iif(latest.tokenEnd < wordCount, latest.sentenceIndex + 1, NULL) AS nextSentenceIndex
     FROM passages
     LEFT JOIN sessions AS latest
       ON latest.sequence = (SELECT max(sequence) FROM sessions WHERE passageId = passages.id)
     WHERE source != 'library'
     ORDER BY passages.rowid DESC`,
  );
}

/** Returns the best accuracy of a whole reading for each library item that has one. */
export async function getLibraryScores(executor: SqlExecutor): Promise<Record<string, number>> {
  const rows = await executor.queryRows(
    z.object({ libraryItemId: z.string(), accuracy: z.number() }),
    `SELECT libraryItemId, max(accuracy) AS accuracy
     FROM passages JOIN sessions ON passageId = passages.id AND totalWords = wordCount
     WHERE libraryItemId IS NOT NULL
     GROUP BY libraryItemId`,
  );
  return Object.fromEntries(rows.map((row) => [row.libraryItemId, row.accuracy]));
}

export async function updatePassageTitle(
  transaction: SqlExecutor,
  { id, title, updatedAt }: Pick<Passage, 'id' | 'title' | 'updatedAt'>,
): Promise<void> {
  await transaction.runStatement('UPDATE passages SET title = ?, updatedAt = ? WHERE id = ?', [
    title,
    updatedAt,
    id,
  ]);
  await transaction.runStatement('UPDATE sessions SET title = ? WHERE passageId = ?', [title, id]);
}

/** Deletes a passage with its boxes and word results. Its sessions keep their title and figures. */
export async function deletePassageRows(transaction: SqlExecutor, id: string): Promise<void> {
  await transaction.runStatement(
    'DELETE FROM wordResults WHERE sessionId IN (SELECT id FROM sessions WHERE passageId = ?)',
    [id],
  );
  await transaction.runStatement(`UPDATE sessions SET recordingPaths = '[]' WHERE passageId = ?`, [
    id,
  ]);
  await transaction.runStatement('DELETE FROM passages WHERE id = ?', [id]);
}

/** Returns the paths of a passage's images and of its sessions' recordings. */
export async function listPassagePaths(executor: SqlExecutor, id: string): Promise<string[]> {
  const rows = await executor.queryRows(
    z.object({ path: z.string() }),
    `SELECT value ->> 'path' AS path FROM passages, json_each(images) WHERE passages.id = ?
     UNION ALL
     SELECT value FROM sessions, json_each(recordingPaths) WHERE passageId = ?`,
    [id, id],
  );
  return rows.map((row) => row.path);
}
