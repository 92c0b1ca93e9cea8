import { setTimeout } from "node:timers/promises";
import type { Database, Transaction } from "./database.ts";
import { getDatabaseErrorCode } from "./errors.ts";

const MAX_ATTEMPT_COUNT = 5;
const RETRY_JITTER_MS = 20;

/** Runs `operation` in a transaction, again after a deadlock. It must be safe to run more than once. */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await database.transaction(operation);
    } catch (error) {
      if (getDatabaseErrorCode(error) !== "ER_LOCK_DEADLOCK" || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await setTimeout(Math.random() * RETRY_JITTER_MS * attemptCount);
    }
  }
}

/** Runs `operation` on one snapshot, so that a session's steps and photos belong to its revision. */
export function runSnapshotRead<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(operation, { isolationLevel: "repeatable read", accessMode: "read only" });
}
