import type { SecureStorage } from "../device/secureStorage";

const STORAGE_KEY = "gradebench.launchCode";

export type LinkDelivery = "new" | "redelivered";

/** Holds the latest code that paired or launched the app. Android redelivers a launch link from Recents. */
export interface LaunchLinkStore {
  /** Resolves to "redelivered" when `code` is already stored, and to "new" otherwise or when the storage fails. */
  recordCode(code: string): Promise<LinkDelivery>;
  deleteCode(): Promise<void>;
}

export function createLaunchLinkStore(secureStorage: SecureStorage): LaunchLinkStore {
  return {
    async recordCode(code) {
      try {
        const previousCode = await secureStorage.getItem(STORAGE_KEY);
        await secureStorage.setItem(STORAGE_KEY, code);
        return code === previousCode ? "redelivered" : "new";
      } catch {
        return "new";
      }
    },
    deleteCode: () => secureStorage.deleteItem(STORAGE_KEY),
  };
}
