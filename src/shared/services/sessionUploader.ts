import { buildSessionDocument } from "../api/sessionDocument";
import { buildRemotePhotoPath, type SessionReceipt } from "../api/syncApi";
import { AppError, getErrorCode, type ErrorCode } from "../domain/appError";
import type { Photo, Session } from "../domain/session";
import type { UploadProgress } from "../domain/uploadProgress";
import type { PhotoService } from "./photoService";
import type { ServiceContext } from "./serviceContext";

/** These concern one photo or the local bookkeeping, so the rest of the record can still reach the server. */
const DEFERRABLE_ERROR_CODES: ErrorCode[] = ["photo_missing", "photo_rejected", "storage_full"];

export interface SessionUploader {
  /** Resolves only when the server has confirmed this revision of `session` and each of its photos. */
  uploadSession(session: Session, signal: AbortSignal): Promise<void>;
}

function assertReceiptMatches(receipt: SessionReceipt, session: Session): void {
  const message =
    `Receipt for session ${receipt.id} revision ${receipt.revision} ` +
    `does not confirm session ${session.id} revision ${session.revision}`;
  if (receipt.id !== session.id || receipt.revision < session.revision) {
    throw new AppError("unexpected_response", message);
  }
  if (receipt.revision > session.revision) {
    throw new AppError("conflict", message);
  }
}

export function createSessionUploader(
  { authorizer, device, photoRepository, sessionRepository, syncApi }: ServiceContext,
  photoService: PhotoService,
  onProgress: (progress: UploadProgress | null) => void,
): SessionUploader {
  async function putDocument(session: Session, signal: AbortSignal): Promise<SessionReceipt> {
    const document = buildSessionDocument(session);
    const receipt = await authorizer.sendAuthorized((request) => syncApi.putSession(request, document), signal);
    assertReceiptMatches(receipt, session);
    return receipt;
  }

  async function saveReceipt(session: Session, { recordNumber, missingPhotoIds }: SessionReceipt): Promise<void> {
    if (recordNumber !== session.recordNumber) {
      await sessionRepository.saveRecordNumber(session.id, recordNumber);
    }
    for (const photo of session.photos) {
      // The server has this photo, but the response to its upload was lost.
      if (photo.remotePath === null && !missingPhotoIds.includes(photo.id)) {
        await photoRepository.updatePaths(photo, { remotePath: buildRemotePhotoPath(session.id, photo.id) });
      }
    }
  }

  async function uploadPhoto(session: Session, photo: Photo, photoNumber: number, signal: AbortSignal): Promise<void> {
    const localPath = await photoService.findLocalFile(photo);
    if (localPath === null) {
      if (session.status === "in_progress") {
        await photoService.dropPhotos(session.id, [photo.id]);
      }
      throw new AppError("photo_missing", `Cannot upload photo ${photo.id}: no local file`);
    }

    const photoCount = session.photos.length;
    const reportProgress = (photoFraction: number): void => {
      const fraction = (photoNumber + photoFraction) / (photoCount + 1);
      onProgress({ sessionId: session.id, photoNumber, photoCount, fraction });
    };
    reportProgress(0);
    const file = await device.photoStorage.getUploadPart(localPath);
    const upload = { sessionId: session.id, photoId: photo.id, file, onProgress: reportProgress };
    const receipt = await authorizer.sendAuthorized((request) => syncApi.uploadPhoto(request, upload), signal);
    if (receipt.id !== photo.id) {
      throw new AppError("unexpected_response", `Receipt for photo ${receipt.id} does not confirm photo ${photo.id}`);
    }
    await photoRepository.updatePaths(photo, { remotePath: receipt.remotePath });
  }

  async function uploadDocumentAndPhotos(session: Session, signal: AbortSignal): Promise<void> {
    const deferredErrors: unknown[] = [];
    function deferError(error: unknown): void {
      if (!DEFERRABLE_ERROR_CODES.includes(getErrorCode(error))) {
        throw error;
      }
      deferredErrors.push(error);
    }

    const receipt = await putDocument(session, signal);
    await saveReceipt(session, receipt).catch(deferError);
    const requestedPhotos = session.photos.filter(({ id }) => receipt.missingPhotoIds.includes(id));
    const receivedCount = session.photos.length - requestedPhotos.length;
    for (const [index, photo] of requestedPhotos.entries()) {
      await uploadPhoto(session, photo, receivedCount + index + 1, signal).catch(deferError);
    }
    if (deferredErrors.length > 0) {
      throw deferredErrors[0];
    }
  }

  return {
    async uploadSession(session, signal) {
      onProgress({ sessionId: session.id, photoNumber: 0, photoCount: session.photos.length, fraction: 0 });
      try {
        await uploadDocumentAndPhotos(session, signal);
      } finally {
        onProgress(null);
      }
    },
  };
}
