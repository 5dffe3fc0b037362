import { z } from 'zod';

import type { SqlConnection } from '../services/database/SqlConnection';
import { createDatabase, type Database } from './Database';
import { MIGRATIONS } from './migrations';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(`Database user_version ${storedVersion} exceeds the supported ${MIGRATIONS.length}.`);
  }
}

/** Migrates the database to the current version. A newer database is rejected and left unchanged. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const database = createDatabase(connection);
  const [row] = await database.queryRows(
    z.object({ user_version: z.number() }),
    'PRAGMA user_version',
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) throw new NewerDatabaseError(storedVersion);

  // Without secure_delete, a deleted passage's text stays in the file's free pages.
  await database.runScript(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;',
  );
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await database.runTransaction((transaction) =>
      transaction.runScript(`${migration}; PRAGMA user_version = ${index + 1};`),
    );
  }
  return database;
}
