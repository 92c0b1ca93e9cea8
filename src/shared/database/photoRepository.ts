import { and, eq, getTableColumns, isNotNull, lte, ne } from "drizzle-orm";
import type { DataChangeListener } from "../domain/dataChange";
import type { Photo } from "../domain/session";
import type { Database } from "./database";
import { photos, sessions } from "./schema";

/** Reads and updates the photos' file paths. Adding and removing photos are session edits. */
export interface PhotoRepository {
  updatePaths(photo: Photo, paths: Partial<Pick<Photo, "localPath" | "remotePath">>): Promise<void>;
  listLocalPhotos(): Promise<Photo[]>;
  /** Returns the local photos of finished sessions that were synced at or before `timestamp`. */
  listLocalPhotosSyncedBefore(timestamp: string): Promise<Photo[]>;
}

export function createPhotoRepository(database: Database, onChange: DataChangeListener): PhotoRepository {
  return {
    async updatePaths(photo, paths) {
      await database.update(photos).set(paths).where(eq(photos.id, photo.id));
      onChange({ kind: "sync_status", sessionId: photo.sessionId });
    },

    async listLocalPhotos() {
      return database.select().from(photos).where(isNotNull(photos.localPath));
    },

    async listLocalPhotosSyncedBefore(timestamp) {
      return database
        .select(getTableColumns(photos))
        .from(photos)
        .innerJoin(sessions, eq(sessions.id, photos.sessionId))
        .where(and(isNotNull(photos.localPath), ne(sessions.status, "in_progress"), lte(sessions.syncedAt, timestamp)));
    },
  };
}
