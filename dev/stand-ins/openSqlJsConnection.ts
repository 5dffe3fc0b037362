import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '../../app/services/database/SqlConnection';

export interface SqlJsConnection extends SqlConnection {
  sqlite: Database;
}

function queryRows(sqlite: Database, statement: string, parameters: SqlValue[]): unknown[] {
  const preparedStatement = sqlite.prepare(statement, parameters);
  try {
    const rows: unknown[] = [];
    while (preparedStatement.step()) rows.push(preparedStatement.getAsObject());
    return rows;
  } finally {
    preparedStatement.free();
  }
}

/** Opens a real SQLite database in memory, for tests and benchmarks. */
export async function openSqlJsConnection(fileContent?: Uint8Array): Promise<SqlJsConnection> {
  const { Database } = await initSqlJs();
  const sqlite = new Database(fileContent);
  return {
    sqlite,
    execAsync: (script) => Promise.resolve().then(() => void sqlite.exec(script)),
    getAllAsync: (statement, parameters) =>
      Promise.resolve().then(() => queryRows(sqlite, statement, parameters)),
  };
}
