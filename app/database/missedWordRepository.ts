import { z } from 'zod';

import { getWordKey } from '../domain/sessions/classifyWords';
import type { MissedWord, Session } from '../domain/sessions/session';
import { LANGUAGES, type Language } from '../domain/text/language';
import type { SqlExecutor } from './Database';
import { insertRows } from './insertRows';

const FREQUENT_WORD_COUNT = 10;

const missedWordSchema = z.object({
  word: z.string(),
  language: z.enum(LANGUAGES),
  sentence: z.string(),
  heardText: z.string().nullable(),
});
const frequentWordSchema = missedWordSchema.extend({ missCount: z.number() });
export type FrequentWord = z.infer<typeof frequentWordSchema>;

export function insertMissedWords(
  executor: SqlExecutor,
  session: Session,
  missedWords: readonly MissedWord[],
): Promise<void> {
  const rows = missedWords.map((missedWord) => ({
    ...missedWord,
    wordKey: getWordKey(missedWord.word),
    sessionId: session.id,
    passageId: session.passageId,
  }));
  return insertRows(executor, 'missedWords', rows);
}

/** Records that `words` have been read correctly since they were missed. */
export function resolveMissedWords(
  executor: SqlExecutor,
  language: Language,
  words: readonly string[],
): Promise<void> {
  return executor.runStatement(
    `UPDATE missedWords SET isResolved = 1
     WHERE isResolved = 0 AND language = ? AND wordKey IN (SELECT value FROM json_each(?))`,
    [language, JSON.stringify(words.map(getWordKey))],
  );
}

export function listMissedWords(executor: SqlExecutor, sessionId: string): Promise<MissedWord[]> {
  return executor.queryRows(
    missedWordSchema,
    'SELECT * FROM missedWords WHERE sessionId = ? ORDER BY id',
    [sessionId],
  );
}

function createFrequencyQuery(condition: string): string {
  return `SELECT missedWords.*, missCount
    FROM (
      SELECT max(id) AS id, count(*) AS missCount FROM missedWords WHERE ${condition}
      GROUP BY language, wordKey ORDER BY missCount DESC, id DESC LIMIT ${FREQUENT_WORD_COUNT}
    ) JOIN missedWords USING (id)
    ORDER BY missCount DESC, id DESC`;
}

/** Returns the words missed in the most readings of a passage. */
export function listFrequentWords(
  executor: SqlExecutor,
  passageId: string,
): Promise<FrequentWord[]> {
  return executor.queryRows(frequentWordSchema, createFrequencyQuery('passageId = ?'), [passageId]);
}

/** Returns the words missed most often and not read correctly since. */
export function listUnresolvedWords(executor: SqlExecutor): Promise<FrequentWord[]> {
  return executor.queryRows(frequentWordSchema, createFrequencyQuery('isResolved = 0'));
}
