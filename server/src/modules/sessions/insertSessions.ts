import type { Transaction } from "../../db/database.ts";
import { createRowInserter } from "../../db/rowInserter.ts";
import { sessions } from "../../db/schema/sessions.ts";
import { declarePhotos } from "../photos/declarations.ts";
import { allocateRecordNumbers, type NumberedUpload } from "./recordNumbers.ts";
import { buildRevisionColumns, type SessionUpload } from "./rows.ts";
import type { SessionReceipt } from "./schemas.ts";
import { insertSteps } from "./steps.ts";

const insertSessionRows = createRowInserter(sessions);

function buildSessionRow(upload: NumberedUpload): typeof sessions.$inferInsert {
  const { document, recordNumber, receivedAt } = upload;
  const { organizationId, storeId, deviceId } = upload.pairing;
  return {
    id: document.id,
    organizationId,
    storeId,
    deviceId,
    recordNumber,
    receivedAt,
    hasMissingPhotos: document.photos.length > 0,
    ...buildRevisionColumns(upload, receivedAt),
  };
}

function buildReceipt({ document: { id, revision, photos }, recordNumber }: NumberedUpload): SessionReceipt {
  return { id, revision, recordNumber, missingPhotoIds: photos.map((photo) => photo.id) };
}

/** Inserts new sessions and returns their receipts in order. Throws a duplicate key error if one is already stored. */
export async function insertSessions(
  transaction: Transaction,
  uploads: readonly SessionUpload[],
): Promise<SessionReceipt[]> {
  const documents = uploads.map(({ document }) => document);
  const numberedUploads = await allocateRecordNumbers(transaction, uploads);
  await insertSessionRows(transaction, numberedUploads.map(buildSessionRow));
  await insertSteps(transaction, documents);
  await declarePhotos(transaction, documents);
  return numberedUploads.map(buildReceipt);
}
