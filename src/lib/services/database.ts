export type SqlValue = string | number | null;

export interface SqlExecutor {
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
}

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection extends SqlExecutor {
  execAsync(sql: string): Promise<void>;
}

export interface Database extends SqlExecutor {
  /** `task` must query through `transaction`: a query on the database would wait for it forever. */
  runInTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}
