import { access, constants, mkdir, open, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { OperatorError } from "../../operatorError.ts";

export const PHOTO_VARIANTS = ["full", "thumbnail"] as const;

type PhotoVariant = (typeof PHOTO_VARIANTS)[number];
export type PhotoImages = Record<PhotoVariant, Buffer>;

interface PhotoKey {
  storeId: string;
  sessionId: string;
  photoId: string;
}

/** The session id's first two characters shard a store's files across 256 directories. */
function getShardDirectory(photoDirectory: string, { storeId, sessionId }: PhotoKey): string {
  return path.join(photoDirectory, storeId.toLowerCase(), sessionId.slice(0, 2).toLowerCase());
}

function getPhotoPath(photoDirectory: string, key: PhotoKey, variant: PhotoVariant): string {
  const fileName = `${key.sessionId}_${key.photoId}_${variant}.jpg`.toLowerCase();
  return path.join(getShardDirectory(photoDirectory, key), fileName);
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/**
 * Writes both variants and flushes them to disk. The caller holds the photo's row lock and sets `uploadedAt`
 * afterwards, so no reader sees a partial file.
 */
export async function writePhotoFiles(photoDirectory: string, key: PhotoKey, images: PhotoImages): Promise<void> {
  const shardDirectory = getShardDirectory(photoDirectory, key);
  await mkdir(shardDirectory, { recursive: true });
  await Promise.all(
    PHOTO_VARIANTS.map((variant) =>
      writeFile(getPhotoPath(photoDirectory, key, variant), images[variant], { flush: true }),
    ),
  );
  // A new file or directory survives a power loss only after its parent directory is flushed.
  await Promise.all([shardDirectory, path.dirname(shardDirectory), photoDirectory].map(syncDirectory));
}

export function readPhotoFile(
  photoDirectory: string,
  key: PhotoKey,
  variant: PhotoVariant,
): Promise<Buffer<ArrayBuffer>> {
  return readFile(getPhotoPath(photoDirectory, key, variant));
}

/** Deletes both variants, if they exist. */
export async function deletePhotoFiles(photoDirectory: string, key: PhotoKey): Promise<void> {
  await Promise.all(PHOTO_VARIANTS.map((variant) => rm(getPhotoPath(photoDirectory, key, variant), { force: true })));
}

/** Creates the directory if it is missing. Throws an OperatorError unless it is writable. */
export async function preparePhotoDirectory(photoDirectory: string): Promise<void> {
  try {
    await mkdir(photoDirectory, { recursive: true });
    await access(photoDirectory, constants.W_OK);
  } catch (error) {
    throw new OperatorError(`PHOTO_DIRECTORY must be a writable directory (${String(error)}).`);
  }
}
