export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqlConnection {
  /** Runs one statement and returns its rows, each as an array of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
}
