import * as indexedDb from "idb-keyval";
import type { PhotoStorage } from "../../src/shared/device/photoStorage";
import type { SecureStorage } from "../../src/shared/device/secureStorage";
import { simulatedHardware } from "../hardware/simulatedHardware";
import type { SqlConnection } from "../../src/shared/database/sqlConnection";
import { openExpoDatabase } from "../../src/shared/device/adapters/expoDatabase";

declare global {
  interface Window {
    /** The app's connection, through which the benchmark adds history and times statements. */
    previewDatabase?: SqlConnection;
  }
}

const GROWING_STATEMENT_PATTERN = /^\s*(insert|update|create)\b/i;

function assertFreeSpace() {
  if (simulatedHardware.getState().isStorageFull) throw new Error("database or disk is full");
}

async function readDataUri(localPath: string): Promise<string> {
  const dataUri = await indexedDb.get<string>(localPath);
  if (!dataUri) throw new Error(`No photo in IndexedDB at localPath "${localPath}"`);
  return dataUri;
}

export const previewPhotoStorage: PhotoStorage = {
  async savePhoto(image, localPath) {
    assertFreeSpace();
    await indexedDb.set(localPath, image.uri);
  },
  hasPhoto: async (localPath) => (await indexedDb.get(localPath)) !== undefined,
  getDisplayUri: readDataUri,
  getUploadPart: async (localPath) => (await fetch(await readDataUri(localPath))).blob(),
  readDataUri,
  listLocalPaths: () => indexedDb.keys<string>(),
  deletePhoto: (localPath) => indexedDb.del(localPath),
};

export const previewSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secureStorage:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secureStorage:${key}`, value),
  deleteItem: async (key) => localStorage.removeItem(`secureStorage:${key}`),
};

/** Opens the real expo-sqlite database. While `isStorageFull` is set, statements that need space fail. */
export async function openPreviewDatabase(): Promise<SqlConnection> {
  const connection = await openExpoDatabase();
  window.previewDatabase = connection;
  return {
    async executeStatement(sql, parameters) {
      if (GROWING_STATEMENT_PATTERN.test(sql)) assertFreeSpace();
      return connection.executeStatement(sql, parameters);
    },
  };
}
