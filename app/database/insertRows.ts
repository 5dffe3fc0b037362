import type { SqlExecutor } from './Database';

/**
 * Inserts `rows` with one statement. Each key is a column name, and an array is stored as JSON.
 * `table` and the keys are written into the SQL, so they must not come from user input.
 */
export async function insertRows(
  executor: SqlExecutor,
  table: string,
  rows: readonly object[],
): Promise<void> {
  if (rows[0] === undefined) return;
  const columns = Object.keys(rows[0]);
  const values = columns.map((_column, index) => `value ->> ${index}`);
  const tuples = rows.map((row) => columns.map((column): unknown => Reflect.get(row, column)));
  await executor.runStatement(
    `INSERT INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM json_each(?)`,
    [JSON.stringify(tuples)],
  );
}
