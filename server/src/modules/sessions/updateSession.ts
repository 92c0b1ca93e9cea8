import { eq } from "drizzle-orm";
import type { Transaction } from "../../db/database.ts";
import { sessions, stepResults, type SessionRow } from "../../db/schema/sessions.ts";
import { ApiError } from "../../http/errors.ts";
import { isSameId } from "../../http/schemas.ts";
import { getMissingPhotoIds, listPhotos, replaceDeclaredPhotos } from "../photos/declarations.ts";
import { hashDocument } from "./contentHash.ts";
import { lockSession } from "./lockSession.ts";
import { buildRevisionColumns, type SessionUpload } from "./rows.ts";
import type { SessionDocument, SessionReceipt } from "./schemas.ts";
import { insertSteps } from "./steps.ts";

export interface SaveResult {
  receipt: SessionReceipt;
  /** Photos that this revision no longer declares. The caller deletes their files. */
  undeclaredPhotoIds: string[];
}

function assertNoConflict(stored: SessionRow, document: SessionDocument): void {
  if (document.revision === stored.revision && hashDocument(document) !== stored.contentHash) {
    throw new ApiError("session_conflict", `Revision ${stored.revision} is already stored with other content`);
  }
  if (document.revision > stored.revision && stored.status !== "in_progress") {
    throw new ApiError("session_conflict", `The session is read-only: its status is "${stored.status}"`);
  }
}

/** Replaces a stored session if `upload` has a higher revision. Throws not_found or session_conflict. */
export async function updateSession(transaction: Transaction, upload: SessionUpload): Promise<SaveResult> {
  const { document, pairing } = upload;
  const stored = await lockSession(transaction, document.id);
  if (stored?.storeId !== pairing.storeId || !isSameId(stored.deviceId, pairing.deviceId)) {
    throw new ApiError("not_found");
  }
  assertNoConflict(stored, document);

  const { id, recordNumber } = stored;
  const isNewRevision = document.revision > stored.revision;
  const undeclaredPhotoIds = isNewRevision ? await replaceDeclaredPhotos(transaction, document) : [];
  const missingPhotoIds = getMissingPhotoIds(await listPhotos(transaction, [id]));
  if (isNewRevision) {
    await transaction
      .update(sessions)
      .set({ ...buildRevisionColumns(upload, stored.receivedAt), hasMissingPhotos: missingPhotoIds.length > 0 })
      .where(eq(sessions.id, id));
    await transaction.delete(stepResults).where(eq(stepResults.sessionId, id));
    await insertSteps(transaction, [document]);
  }

  const revision = Math.max(document.revision, stored.revision);
  return { receipt: { id, revision, recordNumber, missingPhotoIds }, undeclaredPhotoIds };
}
