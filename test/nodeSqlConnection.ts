import { DatabaseSync, type StatementSync } from "node:sqlite";
import type { SqlValue } from "../src/shared/database/sqlConnection";

/** A real SQLite database behind the app's `SqlConnection` interface. */
export function createNodeSqlConnection(path = ":memory:") {
  const database = new DatabaseSync(path, { enableForeignKeyConstraints: false, returnArrays: true });
  const statementCache = new Map<string, StatementSync>();
  let writeError: Error | null = null;
  return {
    database,
    /** Makes every insert and update fail with `error`. Null clears it. */
    setWriteError(error: Error | null) {
      writeError = error;
    },
    async executeStatement(sql: string, parameters: SqlValue[]) {
      if (writeError !== null && /^(insert|update)/i.test(sql)) throw writeError;
      const statement = statementCache.get(sql) ?? database.prepare(sql);
      // SQLite applies some pragmas while it prepares them.
      if (!sql.startsWith("PRAGMA")) statementCache.set(sql, statement);
      // The types of node:sqlite do not reflect `returnArrays`.
      return statement.all(...parameters) as unknown as unknown[][];
    },
  };
}
