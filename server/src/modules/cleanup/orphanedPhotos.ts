import { rm } from "node:fs/promises";
import { eq, inArray } from "drizzle-orm";
import { addMilliseconds, DAY_MS } from "../../clock.ts";
import type { Executor } from "../../db/database.ts";
import { photos, sessions } from "../../db/schema/sessions.ts";
import { runTransaction } from "../../db/transaction.ts";
import type { AppDependencies } from "../../dependencies.ts";
import { isSameId } from "../../http/schemas.ts";
import { getPhotoState } from "../photos/declarations.ts";
import { lockSession } from "../sessions/lockSession.ts";
import { isTruncatedSince, listPhotoFiles, type PhotoFile } from "./photoFiles.ts";

const TRUNCATED_FILE_RETENTION_MS = DAY_MS;

/**
 * Returns the files that no later state of the database can need. The absence of a row or of `uploadedAt` proves
 * nothing, because the database may be a wrong one or an older backup.
 */
async function findOrphanedFiles(executor: Executor, files: PhotoFile[], now: Date): Promise<PhotoFile[]> {
  const rows = await executor
    .select({ sessionId: sessions.id, status: sessions.status, photo: photos })
    .from(sessions)
    .leftJoin(photos, eq(photos.sessionId, sessions.id))
    .where(inArray(sessions.id, [...new Set(files.map(({ sessionId }) => sessionId))]));
  const rowsBySessionId = Map.groupBy(rows, ({ sessionId }) => sessionId.toLowerCase());

  async function isOrphaned(file: PhotoFile): Promise<boolean> {
    const sessionRows = rowsBySessionId.get(file.sessionId) ?? [];
    const photo = sessionRows.find((row) => row.photo && isSameId(row.photo.id, file.photoId))?.photo;
    // Only the declarations of a finished session are final.
    if (!photo) return sessionRows.some(({ status }) => status !== "in_progress");
    const state = getPhotoState(photo);
    if (state === "missing") return isTruncatedSince(file, addMilliseconds(now, -TRUNCATED_FILE_RETENTION_MS));
    return state === "removed";
  }

  const orphanedFiles: PhotoFile[] = [];
  for (const file of files) {
    if (await isOrphaned(file)) orphanedFiles.push(file);
  }
  return orphanedFiles;
}

/** Repeats the check under the session's row lock, which an upload holds while it writes its files. */
function deleteFileIfOrphaned({ database, clock }: AppDependencies, file: PhotoFile): Promise<boolean> {
  return runTransaction(database, async (transaction) => {
    await lockSession(transaction, file.sessionId);
    const isOrphaned = (await findOrphanedFiles(transaction, [file], clock.getCurrentTime())).length > 0;
    if (isOrphaned) await rm(file.filePath, { force: true });
    return isOrphaned;
  });
}

/** Deletes the files that an interrupted upload, retake or removal left in a store. Returns their count. */
export async function deleteOrphanedPhotos(
  dependencies: AppDependencies,
  storeId: string,
  signal?: AbortSignal,
): Promise<number> {
  const { config, database, clock } = dependencies;
  let deletedFileCount = 0;
  for await (const files of listPhotoFiles(config.photoDirectory, storeId)) {
    if (signal?.aborted) break;
    for (const file of await findOrphanedFiles(database, files, clock.getCurrentTime())) {
      if (await deleteFileIfOrphaned(dependencies, file)) deletedFileCount++;
    }
  }
  return deletedFileCount;
}
