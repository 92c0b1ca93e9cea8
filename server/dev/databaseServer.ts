import { loadDatabaseUrl } from "../src/config.ts";
import { closeDatabase, connectDatabase, getDatabaseName, type Database } from "../src/db/database.ts";
import { getDatabaseErrorCode } from "../src/db/errors.ts";
import { migrateDatabase } from "../src/db/migrate.ts";
import { OperatorError } from "../src/operatorError.ts";

const DEFAULT_DATABASE_URL = "mysql://root@127.0.0.1:3306/gradebench_dev";

export function getDevelopmentDatabaseUrl(): string {
  return loadDatabaseUrl({ DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL });
}

/** Connects to the MySQL server of `databaseUrl` without selecting its database, which may not exist. */
export function connectDatabaseServer(databaseUrl: string): Promise<Database> {
  const serverUrl = new URL(databaseUrl);
  serverUrl.pathname = "";
  return connectDatabase(serverUrl.href);
}

/** Runs `statement` with the database name of `databaseUrl` appended. */
async function executeDatabaseStatement(databaseUrl: string, statement: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const server = await connectDatabaseServer(databaseUrl);
  try {
    await server.$client.query(`${statement} ??`, [databaseName]);
  } catch (error) {
    if (getDatabaseErrorCode(error) !== "ER_DBACCESS_DENIED_ERROR") throw error;
    throw new OperatorError(`The user in DATABASE_URL lacks the privilege for: ${statement} ${databaseName}.`);
  } finally {
    await closeDatabase(server);
  }
}

/** Creates the database of `databaseUrl` if it is missing, migrates it and returns its pool. */
export async function prepareDatabase(databaseUrl: string): Promise<Database> {
  await createEmptyDatabase(databaseUrl);
  const database = await connectDatabase(databaseUrl);
  await migrateDatabase(database);
  return database;
}

export function createEmptyDatabase(databaseUrl: string): Promise<void> {
  return executeDatabaseStatement(databaseUrl, "CREATE DATABASE IF NOT EXISTS");
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return executeDatabaseStatement(databaseUrl, "DROP DATABASE IF EXISTS");
}
