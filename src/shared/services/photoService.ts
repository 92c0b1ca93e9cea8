import type { CapturedImage } from "../device/photoStorage";
import { AppError, getErrorCode } from "../domain/appError";
import type { Lens } from "../domain/enums";
import { createMutex } from "../domain/mutex";
import type { Photo } from "../domain/session";
import { buildPhotoEdit, buildPhotoRemovalEdit } from "../domain/sessionEdits";
import { requireActivePairing, requireConnection, type ServiceContext } from "./serviceContext";

const RETENTION_MS = 7 * 24 * 60 * 60_000;

export interface PhotoService {
  /** Stores `image` as the session's photo for `lens`, replacing an earlier one. */
  savePhoto(sessionId: string, lens: Lens, image: CapturedImage): Promise<void>;
  /** Removes photos whose file has disappeared from an open session, and stores their lenses for a retake. */
  dropPhotos(sessionId: string, photoIds: string[]): Promise<void>;
  /** Returns the photo's localPath when that file exists. */
  findLocalFile(photo: Photo): Promise<string | null>;
  /**
   * Returns a URI for an image view. A photo without a local file is downloaded.
   * Rejects with "photo_missing" when neither the device nor the server has it, so that a retry cannot succeed.
   */
  getDisplayUri(photo: Photo): Promise<string>;
  /** Returns a URI that a document can embed. A photo without a local file is downloaded. */
  getDataUri(photo: Photo): Promise<string>;
  /** Deletes the files whose retention has ended, and the files that no photo refers to. */
  deleteUnusedFiles(): Promise<void>;
}

export function createPhotoService(context: ServiceContext): PhotoService {
  const { authorizer, clock, pairingRepository, photoRepository, requestScope, sessionRepository, syncApi } = context;
  const { photoStorage, systemInfo } = context.device;
  // A new file has no row until its edit commits, and must not be deleted as an orphan meanwhile.
  const { runExclusive } = createMutex();

  async function findLocalFile({ localPath }: Photo): Promise<string | null> {
    return localPath !== null && (await photoStorage.hasPhoto(localPath)) ? localPath : null;
  }

  async function downloadPhoto({ id, sessionId, localPath, remotePath }: Photo): Promise<string> {
    if (localPath !== null && remotePath === null) {
      throw new AppError("photo_missing", `Cannot download photo ${id}: it was never uploaded`);
    }
    try {
      return await requestScope.runCancellable(async (signal) => {
        await requireActivePairing(context);
        await requireConnection(context);
        return authorizer.sendAuthorized((request) => syncApi.downloadPhoto(request, sessionId, id), signal);
      });
    } catch (error) {
      // "rejected" is the route's 404: the server never received the photo, or a manager removed it.
      throw getErrorCode(error) === "rejected"
        ? new AppError("photo_missing", `Cannot download photo ${id}: the server has no file`, { cause: error })
        : error;
    }
  }

  async function deleteOrphanedFiles(): Promise<void> {
    const referencedPaths = new Set((await photoRepository.listLocalPhotos()).map(({ localPath }) => localPath));
    for (const localPath of await photoStorage.listLocalPaths()) {
      if (!referencedPaths.has(localPath)) {
        await photoStorage.deletePhoto(localPath);
      }
    }
  }

  function listExpiredPhotos(currentTimeMs: number): Promise<Photo[]> {
    return photoRepository.listLocalPhotosSyncedBefore(new Date(currentTimeMs - RETENTION_MS).toISOString());
  }

  /** A revoked pairing does not sync, so it asks for the server's time once the device clock says a photo is due. */
  async function fetchServerTimeIfRevoked(signal: AbortSignal): Promise<void> {
    const pairing = await pairingRepository.getPairing();
    if (pairing?.isRevoked && (await listExpiredPhotos(clock.getTimeMs())).length > 0) {
      await requireConnection(context);
      await syncApi.checkHealth(signal);
    }
  }

  async function releaseExpiredFiles(): Promise<void> {
    await Promise.allSettled([requestScope.runCancellable(fetchServerTimeIfRevoked)]);
    // Only the server's time counts, so that a device clock set forward deletes nothing early.
    const serverTimeMs = clock.getLastServerTimeMs();
    for (const photo of serverTimeMs === null ? [] : await listExpiredPhotos(serverTimeMs)) {
      await photoRepository.updatePaths(photo, { localPath: null });
    }
  }

  return {
    findLocalFile,

    savePhoto: (sessionId, lens, image) =>
      runExclusive(async () => {
        const id = systemInfo.generateUuid();
        const localPath = `${id}.jpg`;
        try {
          await photoStorage.savePhoto(image, localPath);
          await sessionRepository.editSession(sessionId, (session, takenAt) =>
            buildPhotoEdit(session, { id, sessionId, lens, localPath, remotePath: null, takenAt }),
          );
        } finally {
          // Deletes the replaced file, or the new one after a failed edit. If that fails, the next launch tries again.
          await Promise.allSettled([deleteOrphanedFiles()]);
        }
      }),

    dropPhotos: (sessionId, photoIds) =>
      sessionRepository.editSession(sessionId, (session) => buildPhotoRemovalEdit(session, photoIds)),

    async getDisplayUri(photo) {
      const localPath = await findLocalFile(photo);
      return localPath === null ? downloadPhoto(photo) : photoStorage.getDisplayUri(localPath);
    },

    async getDataUri(photo) {
      const localPath = await findLocalFile(photo);
      return localPath === null ? downloadPhoto(photo) : photoStorage.readDataUri(localPath);
    },

    async deleteUnusedFiles() {
      try {
        await releaseExpiredFiles();
      } finally {
        // Also after a failed write, because this frees space on a full disk.
        await runExclusive(deleteOrphanedFiles);
      }
    },
  };
}
