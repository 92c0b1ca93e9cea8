import { buildSessionDocument } from "../api/sessionDocument";
import type { SessionReceipt } from "../api/syncApi";
import { AppError } from "../domain/appError";
import type { Photo, Session } from "../domain/session";
import type { UploadProgress } from "../domain/uploadProgress";
import type { PhotoService } from "./photoService";
import type { ServiceContext } from "./serviceContext";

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
    if (receipt.recordNumber !== session.recordNumber) {
      await sessionRepository.saveRecordNumber(session.id, receipt.recordNumber);
    }
    return receipt;
  }

  async function uploadPhoto(
    photo: Photo,
    localPath: string,
    signal: AbortSignal,
    onPhotoProgress: (fraction: number) => void,
  ): Promise<void> {
    const file = await device.photoStorage.getUploadPart(localPath);
    const upload = { sessionId: photo.sessionId, photoId: photo.id, file, onProgress: onPhotoProgress };
    const receipt = await authorizer.sendAuthorized((request) => syncApi.uploadPhoto(request, upload), signal);
    if (receipt.id !== photo.id) {
      throw new AppError("unexpected_response", `Receipt for photo ${receipt.id} does not confirm photo ${photo.id}`);
    }
    await photoRepository.updatePaths(photo, { remotePath: receipt.remotePath });
  }

  /** Uploads each of `photos` that has a file, and only then rejects for those that have none. */
  async function uploadPhotos(session: Session, photos: Photo[], signal: AbortSignal): Promise<void> {
    const photoIdsWithoutFile: string[] = [];
    for (const [index, photo] of photos.entries()) {
      const localPath = await photoService.findLocalFile(photo);
      if (localPath === null) {
        photoIdsWithoutFile.push(photo.id);
        continue;
      }
      const photoCount = session.photos.length;
      const photoNumber = photoCount - photos.length + index + 1;
      const reportProgress = (photoFraction: number): void => {
        const fraction = (photoNumber + photoFraction) / (photoCount + 1);
        onProgress({ sessionId: session.id, photoNumber, photoCount, fraction });
      };
      reportProgress(0);
      await uploadPhoto(photo, localPath, signal, reportProgress);
    }
    if (photoIdsWithoutFile.length > 0) {
      if (session.status === "in_progress") {
        await photoService.dropPhotos(session.id, photoIdsWithoutFile);
      }
      throw new AppError("photo_missing", `Cannot upload photos [${photoIdsWithoutFile.join(", ")}]: no local file`);
    }
  }

  return {
    async uploadSession(session, signal) {
      onProgress({ sessionId: session.id, photoNumber: 0, photoCount: session.photos.length, fraction: 0 });
      try {
        const { missingPhotoIds } = await putDocument(session, signal);
        const requestedPhotos = session.photos.filter(({ id }) => missingPhotoIds.includes(id));
        await uploadPhotos(session, requestedPhotos, signal);
      } finally {
        onProgress(null);
      }
    },
  };
}
