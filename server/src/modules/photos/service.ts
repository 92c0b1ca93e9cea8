import { and, eq, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { photos, sessions } from "../../db/schema/sessions.ts";
import { runTransaction } from "../../db/transaction.ts";
import type { AppDependencies } from "../../dependencies.ts";
import { ApiError } from "../../http/errors.ts";
import type { AuthenticatedPairing } from "../pairing/authentication.ts";
import { lockSession } from "../sessions/lockSession.ts";
import { matchDeviceSessions } from "../sessions/readSessions.ts";
import { getPhotoState, isPhotoMissing, updatePhotoState, type PhotoRow } from "./declarations.ts";
import { processPhoto } from "./processing.ts";
import { readPhotoFile, writePhotoFiles } from "./storage.ts";

interface PhotoRequest {
  pairing: AuthenticatedPairing;
  sessionId: string;
  photoId: string;
}

function matchPhoto({ sessionId, photoId }: PhotoRequest): SQL | undefined {
  return and(eq(photos.sessionId, sessionId), eq(photos.id, photoId));
}

/** Returns the declaration, or null. Throws not_found unless the pairing may access the session. */
async function findDeclaredPhoto(database: Database, request: PhotoRequest): Promise<PhotoRow | null> {
  const [row] = await database
    .select({ photo: photos })
    .from(sessions)
    .leftJoin(photos, matchPhoto(request))
    .where(and(eq(sessions.id, request.sessionId), matchDeviceSessions(request.pairing)));
  if (!row) throw new ApiError("not_found");
  return row.photo;
}

/** Stores the file of a declared photo. Stores nothing if the photo is already uploaded or was removed. */
export async function savePhoto(
  { config, database, clock }: AppDependencies,
  request: PhotoRequest,
  bytes: Uint8Array,
): Promise<void> {
  const declaredPhoto = await findDeclaredPhoto(database, request);
  if (!declaredPhoto) throw new ApiError("photo_not_declared");
  if (!isPhotoMissing(declaredPhoto)) return;
  const images = await processPhoto(bytes);

  await runTransaction(database, async (transaction) => {
    await lockSession(transaction, request.sessionId);
    // Another upload, a later revision or a removal may have changed the row during processing.
    const [lockedPhoto] = await transaction.select().from(photos).where(matchPhoto(request)).for("update");
    if (!lockedPhoto) throw new ApiError("photo_not_declared");
    if (!isPhotoMissing(lockedPhoto)) return;
    await writePhotoFiles(config.photoDirectory, { ...request, storeId: request.pairing.storeId }, images);
    await updatePhotoState(transaction, lockedPhoto, { uploadedAt: clock.getCurrentTime() });
  });
}

export async function readPhoto(
  { config, database }: AppDependencies,
  request: PhotoRequest,
): Promise<Buffer<ArrayBuffer>> {
  const photo = await findDeclaredPhoto(database, request);
  if (!photo || getPhotoState(photo) !== "received") throw new ApiError("not_found");
  return readPhotoFile(config.photoDirectory, { ...request, storeId: request.pairing.storeId }, "full");
}
