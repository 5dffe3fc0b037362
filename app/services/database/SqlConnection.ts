export type SqlValue = string | number | null;

/** One SQLite connection: the subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync: (script: string) => Promise<void>;
  getAllAsync: (statement: string, parameters: SqlValue[]) => Promise<unknown[]>;
}
