import { eq, sql } from "drizzle-orm";
import type { Database, Transaction } from "../../db/database.ts";
import { isDuplicateKeyError } from "../../db/errors.ts";
import { createRowInserter } from "../../db/rowInserter.ts";
import { recordCounters, sessions, stepResults, type SessionRow } from "../../db/schema/sessions.ts";
import { runTransaction } from "../../db/transaction.ts";
import { ApiError } from "../../http/errors.ts";
import { isSameId } from "../../http/schemas.ts";
import { declarePhotos, getMissingPhotoIds, listPhotos, replaceDeclaredPhotos } from "../photos/declarations.ts";
import { hashDocument } from "./contentHash.ts";
import { lockSession } from "./lockSession.ts";
import { buildRevisionColumns, buildStepRows, type SessionUpload } from "./rows.ts";
import type { SessionDocument, SessionReceipt } from "./schemas.ts";

interface SaveResult {
  receipt: SessionReceipt;
  /** Photos that this revision no longer declares. The caller deletes their files. */
  undeclaredPhotoIds: string[];
}

const insertSessionRows = createRowInserter(sessions);
const insertStepRows = createRowInserter(stepResults);

/**
 * Returns the store's next record number, or null if the session already exists, in one round trip.
 * The counter stays locked until the commit and a rollback restores it, so the numbers have no gaps.
 */
async function allocateRecordNumber(
  transaction: Transaction,
  { document, pairing }: SessionUpload,
): Promise<number | null> {
  // LAST_INSERT_ID(value) returns the value as the statement's insertId.
  const [result] = await transaction.execute(sql`
    INSERT INTO ${recordCounters} (store_id, last_record_number)
    SELECT ${pairing.storeId}, LAST_INSERT_ID(1) FROM DUAL
    WHERE NOT EXISTS (SELECT 1 FROM ${sessions} WHERE ${sessions.id} = ${document.id})
    ON DUPLICATE KEY UPDATE last_record_number = LAST_INSERT_ID(last_record_number + 1)`);
  return result.affectedRows === 0 ? null : result.insertId;
}

async function insertSession(
  transaction: Transaction,
  upload: SessionUpload,
  recordNumber: number,
): Promise<SaveResult> {
  const { document, receivedAt } = upload;
  const { id, revision } = document;
  const { organizationId, storeId, deviceId } = upload.pairing;
  const columns = { id, organizationId, storeId, deviceId, receivedAt, ...buildRevisionColumns(upload, receivedAt) };
  const missingPhotoIds = document.photos.map((photo) => photo.id);

  await insertSessionRows(transaction, [{ ...columns, recordNumber, hasMissingPhotos: missingPhotoIds.length > 0 }]);
  await insertStepRows(transaction, buildStepRows(id, document));
  await declarePhotos(transaction, id, document.photos);

  return { receipt: { id, revision, recordNumber, missingPhotoIds }, undeclaredPhotoIds: [] };
}

function assertNoConflict(stored: SessionRow, document: SessionDocument): void {
  if (document.revision === stored.revision && hashDocument(document) !== stored.contentHash) {
    throw new ApiError("session_conflict", `Revision ${stored.revision} is already stored with other content`);
  }
  if (document.revision > stored.revision && stored.status !== "in_progress") {
    throw new ApiError("session_conflict", `The session is read-only: its status is "${stored.status}"`);
  }
}

async function updateSession(transaction: Transaction, upload: SessionUpload): Promise<SaveResult> {
  const { document, pairing } = upload;
  const stored = await lockSession(transaction, document.id);
  if (stored?.storeId !== pairing.storeId || !isSameId(stored.deviceId, pairing.deviceId)) {
    throw new ApiError("not_found");
  }
  assertNoConflict(stored, document);

  const { id, recordNumber } = stored;
  const isNewRevision = document.revision > stored.revision;
  const undeclaredPhotoIds = isNewRevision ? await replaceDeclaredPhotos(transaction, id, document.photos) : [];
  const missingPhotoIds = getMissingPhotoIds(await listPhotos(transaction, [id]));
  if (isNewRevision) {
    await transaction
      .update(sessions)
      .set({ ...buildRevisionColumns(upload, stored.receivedAt), hasMissingPhotos: missingPhotoIds.length > 0 })
      .where(eq(sessions.id, id));
    await transaction.delete(stepResults).where(eq(stepResults.sessionId, id));
    await insertStepRows(transaction, buildStepRows(id, document));
  }

  const revision = Math.max(document.revision, stored.revision);
  return { receipt: { id, revision, recordNumber, missingPhotoIds }, undeclaredPhotoIds };
}

/** Stores a validated document if its revision is the highest so far. Throws not_found or session_conflict. */
export async function saveSession(database: Database, upload: SessionUpload): Promise<SaveResult> {
  async function writeSession(transaction: Transaction): Promise<SaveResult> {
    const recordNumber = await allocateRecordNumber(transaction, upload);
    return recordNumber === null
      ? updateSession(transaction, upload)
      : insertSession(transaction, upload, recordNumber);
  }

  try {
    return await runTransaction(database, writeSession);
  } catch (error) {
    if (!isDuplicateKeyError(error)) throw error;
    // A concurrent request inserted the session first, so the second attempt is an update.
    return runTransaction(database, writeSession);
  }
}
