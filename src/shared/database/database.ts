import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import { createMutex } from "../domain/mutex";
import { migrateDatabase } from "./migrate";
import migrations from "./migrations.generated.json";
import type { SqlConnection } from "./sqlConnection";
import { runTransaction } from "./transaction";

/** Supports `await query` and `batch()`, which is one transaction. `get()` and `transaction()` are not supported. */
export type Database = SqliteRemoteDatabase;

/**
 * Configures and migrates `connection`. It uses the proxy driver, because Drizzle's expo-sqlite driver is synchronous
 * and commits before an asynchronous transaction callback has finished.
 */
export async function initializeDatabase(connection: SqlConnection): Promise<Database> {
  await connection.executeStatement("PRAGMA journal_mode = WAL", []);
  // The device under evaluation can lose power at any time, so each commit is flushed.
  await connection.executeStatement("PRAGMA synchronous = FULL", []);
  await connection.executeStatement("PRAGMA secure_delete = ON", []);
  await migrateDatabase(connection, migrations);
  // Enabled after migrating: a migration that rebuilds a table would otherwise cascade its deletion.
  await connection.executeStatement("PRAGMA foreign_keys = ON", []);

  const { runExclusive } = createMutex();
  return drizzle(
    async (sql, params) => ({ rows: await runExclusive(() => connection.executeStatement(sql, params)) }),
    async (statements) => {
      const rowSets = await runExclusive(() => runTransaction(connection, statements));
      return rowSets.map((rows) => ({ rows }));
    },
    { casing: "snake_case" },
  );
}
