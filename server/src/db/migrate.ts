import path from "node:path";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { migrate } from "drizzle-orm/mysql2/migrator";
import type { RowDataPacket } from "mysql2";
import { OperatorError } from "../operatorError.ts";
import type { Database } from "./database.ts";
import { getDatabaseErrorCode } from "./errors.ts";

const MIGRATION_CONFIG = {
  migrationsFolder: path.join(import.meta.dirname, "../../drizzle"),
  migrationsTable: "__drizzle_migrations",
};
// Named locks are server-wide and their names are limited to 64 characters.
const LOCK_NAME_SQL = "SHA2(CONCAT('migrate:', DATABASE()), 256)";
const LOCK_TIMEOUT_SECONDS = 600;

async function getLastMigrationTime(database: Database): Promise<number> {
  try {
    const [rows] = await database.$client.query<RowDataPacket[]>("SELECT MAX(created_at) AS createdAt FROM ??", [
      MIGRATION_CONFIG.migrationsTable,
    ]);
    return Number(rows[0]?.createdAt ?? 0);
  } catch (error) {
    if (getDatabaseErrorCode(error) === "ER_NO_SUCH_TABLE") return 0;
    throw error;
  }
}

async function countPendingMigrations(database: Database): Promise<number> {
  const lastMigrationTime = await getLastMigrationTime(database);
  return readMigrationFiles(MIGRATION_CONFIG).filter((migration) => migration.folderMillis > lastMigrationTime).length;
}

/** Applies the pending migrations. Concurrent callers wait for each other on a MySQL named lock. */
export async function migrateDatabase(database: Database): Promise<{ appliedCount: number }> {
  const lockConnection = await database.$client.getConnection();
  try {
    const [rows] = await lockConnection.query<RowDataPacket[]>(`SELECT GET_LOCK(${LOCK_NAME_SQL}, ?) AS isAcquired`, [
      LOCK_TIMEOUT_SECONDS,
    ]);
    if (rows[0]?.isAcquired !== 1) {
      throw new OperatorError(`Another migrate command still holds the lock after ${LOCK_TIMEOUT_SECONDS} s.`);
    }
    const appliedCount = await countPendingMigrations(database);
    await migrate(database, MIGRATION_CONFIG);
    return { appliedCount };
  } finally {
    // Closing the connection releases its lock.
    lockConnection.destroy();
  }
}

export async function assertDatabaseMigrated(database: Database): Promise<void> {
  const pendingCount = await countPendingMigrations(database);
  if (pendingCount > 0) {
    throw new OperatorError(
      `The database of DATABASE_URL has ${pendingCount} pending migration(s). ` +
        "Run: npm --prefix server run --silent cli -- migrate",
    );
  }
}
