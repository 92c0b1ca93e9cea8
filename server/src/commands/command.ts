import { parseArgs } from "node:util";
import { z } from "zod";
import { loadDatabaseUrl } from "../config.ts";
import { closeDatabase, connectDatabase, type Database } from "../db/database.ts";
import { assertDatabaseMigrated } from "../db/migrate.ts";
import { OperatorError } from "../operatorError.ts";

/** Receives the arguments after the command's name and returns the value to print as JSON. */
export type Command = (args: string[]) => Promise<object>;

export const emailOptionSchema = z.string().trim().toLowerCase().pipe(z.email("must be an email address").max(254));

function readOptionValues(args: string[], names: string[]): Record<string, unknown> {
  const options = Object.fromEntries(names.map((name) => [name, { type: "string" as const }]));
  try {
    return parseArgs({ args, options }).values;
  } catch (error) {
    throw error instanceof TypeError ? new OperatorError(error.message) : error;
  }
}

/** Parses `--name value` arguments. The keys of `schema` are the option names. */
export function parseOptions<Schema extends z.ZodObject>(args: string[], schema: Schema): z.output<Schema> {
  const result = schema.safeParse(readOptionValues(args, Object.keys(schema.shape)), {
    error: (issue) => (issue.input === undefined ? "is required" : undefined),
  });
  if (!result.success) {
    const causes = result.error.issues.map((issue) => `--${String(issue.path[0])} ${issue.message}`);
    throw new OperatorError(`Invalid options: ${causes.join("; ")}.`);
  }
  return result.data;
}

/** Runs `operation` on the database of DATABASE_URL, then closes the pool. */
export async function runWithDatabase<Result>(operation: (database: Database) => Promise<Result>): Promise<Result> {
  const database = await connectDatabase(loadDatabaseUrl(process.env));
  try {
    return await operation(database);
  } finally {
    await closeDatabase(database);
  }
}

export function runWithMigratedDatabase<Result>(operation: (database: Database) => Promise<Result>): Promise<Result> {
  return runWithDatabase(async (database) => {
    await assertDatabaseMigrated(database);
    return operation(database);
  });
}
