import { crc32 } from "node:zlib";
import { sql } from "drizzle-orm";
import { createBatchLoader, type BatchResults } from "../../db/batchLoader.ts";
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
  async function insertAlone(upload: SessionUpload): Promise<SessionReceipt> {
    const [receipt] = await runTransaction(database, (transaction) => insertSessions(transaction, [upload]));
    if (!receipt) throw new Error(`insertSessions returned no receipt for session ${upload.document.id}`);
    return receipt;
  }

  async function insertBatch(uploads: readonly SessionUpload[]): Promise<BatchResults<SessionReceipt>> {
    try {
      return await runTransaction(database, (transaction) => insertSessions(transaction, uploads));
    } catch {
      // The retries are not awaited here, so that a faulty or blocked upload affects the others no further.
      return uploads.map(insertAlone);
    }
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
