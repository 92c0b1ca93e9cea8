import type { Session, SessionSyncStatus } from "../domain/session";
import { EMPTY_DRAFT, PENDING_SYNC_STATUS } from "../domain/sessionFactory";
import type { SessionDocument, StoredSession } from "./syncApi";

export function buildSessionDocument(session: Session): SessionDocument {
  return {
    id: session.id,
    storeId: session.storeId,
    deviceId: session.deviceId,
    revision: session.revision,
    technicianName: session.technicianName,
    deviceLabel: session.deviceLabel,
    evaluationTarget: session.evaluationTarget,
    serial: session.serial,
    secondarySerial: session.secondarySerial,
    customerRef: session.customerRef,
    status: session.status,
    cancelReason: session.cancelReason,
    grade: session.grade,
    offerAmount: session.offerAmount,
    currency: session.currency,
    conditionChecks: session.conditionChecks,
    startedAt: session.startedAt,
    completedAt: session.completedAt,
    updatedAt: session.updatedAt,
    steps: session.steps,
    photos: session.photos.map(({ id, lens, takenAt }) => ({ id, lens, takenAt })),
  };
}

/** Converts a record that only the server has. */
export function parseStoredSession(storedSession: StoredSession, currencyExponent: number): Session {
  const { missingPhotoIds, photos, ...fields } = storedSession;
  const syncStatus: SessionSyncStatus =
    missingPhotoIds.length === 0
      ? { ...PENDING_SYNC_STATUS, syncState: "synced" }
      : { ...PENDING_SYNC_STATUS, syncState: "failed", syncErrorCode: "photo_missing" };
  return {
    ...fields,
    ...EMPTY_DRAFT,
    ...syncStatus,
    currencyExponent,
    photos: photos.map((photo) => ({ ...photo, sessionId: fields.id, localPath: null, remotePath: null })),
  };
}
