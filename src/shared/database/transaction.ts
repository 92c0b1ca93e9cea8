import type { SqlConnection, SqlValue } from "./sqlConnection";

export interface SqlStatement {
  sql: string;
  params: SqlValue[];
}

/** Runs `statements` atomically and returns the rows of each. The caller keeps other statements off `connection`. */
export async function runTransaction(connection: SqlConnection, statements: SqlStatement[]): Promise<unknown[][][]> {
  await connection.executeStatement("BEGIN", []);
  try {
    const rowSets: unknown[][][] = [];
    for (const { sql, params } of statements) {
      rowSets.push(await connection.executeStatement(sql, params));
    }
    await connection.executeStatement("COMMIT", []);
    return rowSets;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back, and ROLLBACK fails with an error that would hide the cause.
    await Promise.allSettled([connection.executeStatement("ROLLBACK", [])]);
    throw error;
  }
}
