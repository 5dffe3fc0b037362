import { z } from 'zod';

import type { PassageBoxes } from '../domain/passages/passage';
import type { SqlExecutor } from './Database';
import { insertRows } from './insertRows';

const boxSchema = z.object({
  imageIndex: z.number(),
  x: z.number(),
  y: z.number(),
  w: z.number(),
  h: z.number(),
});
const sentenceBoxSchema = boxSchema.extend({ sentenceIndex: z.number(), text: z.string() });
const wordBoxSchema = boxSchema.extend({ charStart: z.number(), charEnd: z.number() });

export async function insertBoxes(
  transaction: SqlExecutor,
  passageId: string,
  { sentenceBoxes, wordBoxes }: PassageBoxes,
  createId: () => string,
): Promise<void> {
  const sentenceRows = sentenceBoxes.map((box) => ({ ...box, passageId, id: createId() }));
  const wordRows = wordBoxes.map((box) => ({ ...box, passageId }));
  await insertRows(transaction, 'sentenceBoxes', sentenceRows);
  await insertRows(transaction, 'wordBoxes', wordRows);
}

export async function getBoxes(executor: SqlExecutor, passageId: string): Promise<PassageBoxes> {
  return {
    sentenceBoxes: await executor.queryRows(
      sentenceBoxSchema,
      'SELECT * FROM sentenceBoxes WHERE passageId = ? ORDER BY rowid',
      [passageId],
    ),
    wordBoxes: await executor.queryRows(
      wordBoxSchema,
      'SELECT * FROM wordBoxes WHERE passageId = ? ORDER BY rowid',
      [passageId],
    ),
  };
}
