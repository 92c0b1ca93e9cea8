import { and, eq, inArray, sql } from "drizzle-orm";
import type { Executor, Transaction } from "../../db/database.ts";
import { createRowInserter } from "../../db/rowInserter.ts";
import { photos, sessions } from "../../db/schema/sessions.ts";
import { ApiError } from "../../http/errors.ts";
import { isSameId } from "../../http/schemas.ts";
import type { SessionDocument } from "../sessions/schemas.ts";

export type PhotoRow = typeof photos.$inferSelect;

const upsertPhotoRows = createRowInserter(
  photos,
  sql`ON DUPLICATE KEY UPDATE lens = VALUES(lens), taken_at = VALUES(taken_at)`,
);

export function getPhotoState(photo: PhotoRow): "received" | "missing" | "removed" {
  if (photo.removedAt !== null) return "removed";
  return photo.uploadedAt === null ? "missing" : "received";
}

export function isPhotoMissing(photo: PhotoRow): boolean {
  return getPhotoState(photo) === "missing";
}

export function getMissingPhotoIds(photoRows: PhotoRow[]): string[] {
  return photoRows.filter(isPhotoMissing).map((photo) => photo.id);
}

export function listPhotos(executor: Executor, sessionIds: string[]): Promise<PhotoRow[]> {
  return executor.select().from(photos).where(inArray(photos.sessionId, sessionIds)).orderBy(photos.lens);
}

/** Throws not_found unless the session declares `photoId`. */
export async function getPhoto(executor: Executor, sessionId: string, photoId: string): Promise<PhotoRow> {
  const photo = (await listPhotos(executor, [sessionId])).find(({ id }) => isSameId(id, photoId));
  if (!photo) throw new ApiError("not_found");
  return photo;
}

/** Marks `photo` as uploaded or removed and updates `hasMissingPhotos`. The caller holds the session's row lock. */
export async function updatePhotoState(
  transaction: Transaction,
  { sessionId, id }: PhotoRow,
  state: { uploadedAt: Date } | { removedAt: Date },
): Promise<void> {
  await transaction
    .update(photos)
    .set(state)
    .where(and(eq(photos.sessionId, sessionId), eq(photos.id, id)));
  const hasMissingPhotos = (await listPhotos(transaction, [sessionId])).some(isPhotoMissing);
  await transaction.update(sessions).set({ hasMissingPhotos }).where(eq(sessions.id, sessionId));
}

/** Upserts the declarations. A photo that is already declared keeps its upload and removal state. */
export async function declarePhotos(transaction: Transaction, documents: SessionDocument[]): Promise<void> {
  const photoRows = documents.flatMap((document) =>
    document.photos.map((photo) => ({ ...photo, sessionId: document.id, takenAt: new Date(photo.takenAt) })),
  );
  await upsertPhotoRows(transaction, photoRows);
}

/** Makes the photos of `document` the session's only ones and returns the ids of the deleted declarations. */
export async function replaceDeclaredPhotos(transaction: Transaction, document: SessionDocument): Promise<string[]> {
  const undeclaredIds = (await listPhotos(transaction, [document.id]))
    .map((photo) => photo.id)
    .filter((photoId) => !document.photos.some((photo) => isSameId(photo.id, photoId)));
  if (undeclaredIds.length > 0) {
    await transaction.delete(photos).where(and(eq(photos.sessionId, document.id), inArray(photos.id, undeclaredIds)));
  }
  await declarePhotos(transaction, [document]);
  return undeclaredIds;
}
