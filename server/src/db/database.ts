import { drizzle, type MySql2Database } from "drizzle-orm/mysql2";
import { createPool, type Pool } from "mysql2/promise";
import { hasLoopbackHost } from "../config.ts";
import { OperatorError } from "../operatorError.ts";
import { getDatabaseErrorCode } from "./errors.ts";

export type Database = MySql2Database & { $client: Pool };
export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];
/** Runs statements, either on the pool or inside a caller's transaction. */
export type Executor = Database | Transaction;

const CONNECTION_LIMIT = 20;
const SESSION_SETTINGS = [
  // READ COMMITTED takes no gap locks, which would deadlock concurrent writes to unrelated sessions.
  "SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED",
  // In seconds. A blocked statement delays the other sessions in its batch, and the app's request times out after 15.
  "SET SESSION innodb_lock_wait_timeout = 5",
];

/** Creates a pool that connects on first use. */
export function createDatabase(databaseUrl: string): Database {
  const pool = createPool({
    uri: databaseUrl,
    timezone: "Z",
    connectionLimit: CONNECTION_LIMIT,
    // A MySQL 8 password login needs TLS or the server's unverified RSA key, which a network peer could replace.
    allowPublicKeyRetrieval: hasLoopbackHost(databaseUrl),
    // `trace` captures a stack for every query; the logs identify a failed query by its SQL instead.
    trace: false,
  });
  pool.pool.on("connection", (connection) => {
    for (const statement of SESSION_SETTINGS) {
      connection.query(statement, (error) => {
        if (error) connection.destroy();
      });
    }
  });
  return drizzle({ client: pool });
}

/** Creates a pool and checks that it connects. Throws an OperatorError that names DATABASE_URL. */
export async function connectDatabase(databaseUrl: string): Promise<Database> {
  const database = createDatabase(databaseUrl);
  try {
    await pingDatabase(database);
    return database;
  } catch (error) {
    await closeDatabase(database);
    throw new OperatorError(describeConnectionFailure(databaseUrl, error));
  }
}

export async function pingDatabase(database: Database): Promise<void> {
  await database.$client.query({ sql: "SELECT 1", timeout: 5000 });
}

export async function closeDatabase(database: Database): Promise<void> {
  await database.$client.end();
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function describeConnectionFailure(databaseUrl: string, error: unknown): string {
  const { host, username } = new URL(databaseUrl);
  const code = getDatabaseErrorCode(error) ?? "unknown error";
  if (code === "PUBLIC_KEY_RETRIEVAL_NOT_ALLOWED") {
    return `MySQL at ${host} needs TLS for a password login. Append ?ssl={"rejectUnauthorized":true} to DATABASE_URL.`;
  }
  if (code === "ER_BAD_DB_ERROR") {
    return `MySQL at ${host} has no database "${getDatabaseName(databaseUrl)}". Create it, or correct DATABASE_URL.`;
  }
  // For an unknown user, MySQL tries a random authentication plugin, which may be a disabled one.
  if (code.includes("ACCESS_DENIED") || code === "ER_PLUGIN_IS_NOT_LOADED") {
    return `MySQL at ${host} refused the login of "${username}" (${code}). Check the user and password in DATABASE_URL.`;
  }
  return `Cannot connect to MySQL at ${host} (${code}). Start MySQL, or set DATABASE_URL to its address.`;
}
