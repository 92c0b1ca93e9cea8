import { photoRemovals } from "../../db/schema/annotations.ts";
import { runTransaction } from "../../db/transaction.ts";
import type { AppDependencies } from "../../dependencies.ts";
import { PHOTO_LABELS } from "../../domain/labels.ts";
import { lockPermittedEvaluation, type EvaluationRequest } from "../evaluations/access.ts";
import { getPhoto, updatePhotoState } from "../photos/declarations.ts";
import { deletePhotoFiles } from "../photos/storage.ts";
import { insertSessionAuditEntry } from "./audit.ts";

/** Deletes a photo's files, or stops waiting for them. The device is never asked for the photo again. */
export async function removePhoto(
  { config, database }: AppDependencies,
  request: EvaluationRequest,
  { photoId, reason }: { photoId: string; reason: string },
): Promise<void> {
  const storeId = await runTransaction(database, async (transaction) => {
    const { session } = await lockPermittedEvaluation(transaction, request);
    const photo = await getPhoto(transaction, session.id, photoId);
    if (photo.removedAt !== null) return session.storeId;

    await updatePhotoState(transaction, photo, { removedAt: request.now });
    await transaction
      .insert(photoRemovals)
      .values({ lens: photo.lens, reason, sessionId: session.id, userId: request.actor.id, createdAt: request.now });
    await insertSessionAuditEntry(transaction, request, session, {
      action: "session.photo_removed",
      description: `${PHOTO_LABELS[session.evaluationTarget][photo.lens]} · ${reason}`,
    });
    return session.storeId;
  });
  // After the commit, so that a rollback loses no file.
  await deletePhotoFiles(config.photoDirectory, { storeId, sessionId: request.sessionId, photoId });
}
