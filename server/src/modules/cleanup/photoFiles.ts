import { glob, readdir, readFile, stat } from "node:fs/promises";
import path from "node:path";

/** Matches the names that photos/storage.ts writes. */
const FILE_NAME_PATTERN = /^([\da-f-]{36})_([\da-f-]{36})_[a-z]+\.jpg$/;
const JPEG_END_MARKER = Buffer.from([0xff, 0xd9]);

export interface PhotoFile {
  filePath: string;
  sessionId: string;
  photoId: string;
}

/** Yields a store's photo files, one shard directory at a time. Files with other names are skipped. */
export async function* listPhotoFiles(photoDirectory: string, storeId: string): AsyncGenerator<PhotoFile[]> {
  for await (const shardPath of glob(`${storeId}/[0-9a-f][0-9a-f]`, { cwd: photoDirectory })) {
    const shardDirectory = path.join(photoDirectory, shardPath);
    yield (await readdir(shardDirectory)).flatMap((fileName) => {
      const [, sessionId, photoId] = FILE_NAME_PATTERN.exec(fileName) ?? [];
      return sessionId && photoId ? { filePath: path.join(shardDirectory, fileName), sessionId, photoId } : [];
    });
  }
}

/** Returns whether the file exists, lacks the JPEG end marker and was last written before `cutoffTime`. */
export async function isTruncatedSince({ filePath }: PhotoFile, cutoffTime: Date): Promise<boolean> {
  try {
    const isComplete = (await readFile(filePath)).subarray(-JPEG_END_MARKER.length).equals(JPEG_END_MARKER);
    return !isComplete && (await stat(filePath)).mtime < cutoffTime;
  } catch (error) {
    // Another instance deleted the file after the listing.
    if (error instanceof Error && "code" in error && error.code === "ENOENT") return false;
    throw error;
  }
}
