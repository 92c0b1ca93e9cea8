import { DrizzleQueryError } from "drizzle-orm";
import { pino, type DestinationStream, type Logger } from "pino";
import { getDatabaseErrorCode } from "./db/errors.ts";

/** Returns the loggable fields of `error`, which exclude the values of a query. */
export function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  const code = getDatabaseErrorCode(error);
  // Drizzle's message and stack hold the bound parameters.
  if (error instanceof DrizzleQueryError) {
    return { type: "DrizzleQueryError", code, query: error.query, cause: serializeError(error.cause) };
  }
  // The MySQL server's messages quote values, as in "Duplicate entry 'K7M4QX'".
  if ("sqlMessage" in error && error.sqlMessage) return { type: error.name, code };
  return { type: error.name, code, message: error.message, stack: error.stack };
}

/** Creates a JSON logger on `destination` (default: stdout). Log errors under the key `err`. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: serializeError }, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}
