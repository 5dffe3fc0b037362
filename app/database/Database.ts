import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { SqlConnection, SqlValue } from '../services/database/SqlConnection';

export interface SqlExecutor {
  /** Runs a script of any number of statements without parameters. */
  runScript: (script: string) => Promise<void>;
  runStatement: (statement: string, parameters?: SqlValue[]) => Promise<void>;
  /** Rejects if a row does not satisfy `rowSchema`. */
  queryRows: <Row>(
    rowSchema: z.ZodType<Row>,
    statement: string,
    parameters?: SqlValue[],
  ) => Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /** `task` must use `transaction`: a call on the database itself waits until `task` has ended. */
  runTransaction: <Result>(task: (transaction: SqlExecutor) => Promise<Result>) => Promise<Result>;
}

function createExecutor(connection: SqlConnection): SqlExecutor {
  return {
    runScript: (script) => connection.execAsync(script),
    runStatement: async (statement, parameters = []) => {
      await connection.getAllAsync(statement, parameters);
    },
    queryRows: async (rowSchema, statement, parameters = []) =>
      z.array(rowSchema).parse(await connection.getAllAsync(statement, parameters)),
  };
}

/**
 * Serialises all work on one connection. expo-sqlite's exclusive transactions are unusable here:
 * they open a second connection, on which foreign keys are off.
 */
export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const executor = createExecutor(connection);

  async function runTransaction<Result>(
    task: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    await executor.runScript('BEGIN');
    try {
      const result = await task(executor);
      await executor.runScript('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself when the disk is full, and then rejects ROLLBACK.
      await executor.runScript('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    runScript: (script) => mutex.runExclusive(() => executor.runScript(script)),
    runStatement: (...query) => mutex.runExclusive(() => executor.runStatement(...query)),
    queryRows: (...query) => mutex.runExclusive(() => executor.queryRows(...query)),
    runTransaction: (task) => mutex.runExclusive(() => runTransaction(task)),
  };
}
