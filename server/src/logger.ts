import { DrizzleQueryError } from "drizzle-orm";
import { pino, type DestinationStream, type Logger } from "pino";
import { getDatabaseErrorCode } from "./db/errors.ts";

/** Returns the loggable fields of `error`. A query error's message and stack hold its bound parameters. */
export function serializeError(error: unknown): Record<string, unknown> {
  if (error instanceof DrizzleQueryError) {
    return { type: "DrizzleQueryError", code: getDatabaseErrorCode(error), query: error.query };
  }
  if (error instanceof Error) {
    return { type: error.name, code: getDatabaseErrorCode(error), stack: error.stack };
  }
  return { type: typeof error };
}

/** Creates a JSON logger on `destination` (default: stdout). Log errors under the key `err`. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: serializeError }, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}
