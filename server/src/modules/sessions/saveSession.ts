import { crc32 } from "node:zlib";
import { sql } from "drizzle-orm";
import { createBatchLoader } from "../../db/batchLoader.ts";
import type { Database } from "../../db/database.ts";
import { sessions } from "../../db/schema/sessions.ts";
import { runTransaction } from "../../db/transaction.ts";
import { isSameId } from "../../http/schemas.ts";
import { insertSessions } from "./insertSessions.ts";
import type { SessionUpload } from "./rows.ts";
import type { SessionReceipt } from "./schemas.ts";
import { updateSession, type SaveResult } from "./updateSession.ts";

function createExistenceCheck(database: Database): (sessionId: string) => Promise<boolean> {
  const storedIdQuery = database
    .select({ id: sessions.id })
    .from(sessions)
    .where(sql`${sessions.id} IN (${sql.placeholder("sessionIds")})`)
    .prepare();
  return createBatchLoader(async (sessionIds: readonly string[]) => {
    const rows = await storedIdQuery.execute({ sessionIds });
    return sessionIds.map((sessionId) => rows.some(({ id }) => isSameId(id, sessionId)));
  });
}

/** Creates a function whose concurrent calls share a transaction. Each call resolves after the commit. */
function createSessionInserter(database: Database): (upload: SessionUpload) => Promise<SessionReceipt> {
  function insertBatch(uploads: readonly SessionUpload[]): Promise<(SessionReceipt | Error)[]> {
    return runTransaction(database, (transaction) => insertSessions(transaction, uploads)).catch(
      async (error: Error) => {
        if (uploads.length === 1) return [error];
        // Each upload is retried separately, so that only the faulty one fails.
        return (await Promise.all(uploads.map((upload) => insertBatch([upload])))).flat();
      },
    );
  }

  // Node prepares one batch while MySQL commits the other. They have no store in common, and so no record counter.
  const insertInEvenBatch = createBatchLoader(insertBatch);
  const insertInOddBatch = createBatchLoader(insertBatch);
  return (upload) => (crc32(upload.pairing.storeId) % 2 === 0 ? insertInEvenBatch(upload) : insertInOddBatch(upload));
}

/**
 * Creates a function that stores a validated document if its revision is the highest so far. That function throws
 * not_found or session_conflict.
 */
export function createSessionSaver(database: Database): (upload: SessionUpload) => Promise<SaveResult> {
  const isSessionStored = createExistenceCheck(database);
  const insertSession = createSessionInserter(database);

  return async (upload) => {
    const sessionId = upload.document.id;
    if (!(await isSessionStored(sessionId))) {
      try {
        return { receipt: await insertSession(upload), undeclaredPhotoIds: [] };
      } catch (error) {
        // If a concurrent request inserted the session first, this upload is an update.
        if (!(await isSessionStored(sessionId))) throw error;
      }
    }
    return runTransaction(database, (transaction) => updateSession(transaction, upload));
  };
}
