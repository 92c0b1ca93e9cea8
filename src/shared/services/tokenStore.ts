import type { TokenSet } from "../api/syncApi";
import type { SecureStorage } from "../device/secureStorage";
import { AppError } from "../domain/appError";

const STORAGE_KEY = "gradebench.tokens";

export interface TokenStore {
  /** Resolves to null when no tokens are stored, and rejects with "tokens_unreadable" when that is unknown. */
  getTokens(): Promise<TokenSet | null>;
  saveTokens(tokens: TokenSet): Promise<void>;
  deleteTokens(): Promise<void>;
}

export function createTokenStore(secureStorage: SecureStorage): TokenStore {
  return {
    async getTokens() {
      try {
        const json = await secureStorage.getItem(STORAGE_KEY);
        return json === null ? null : JSON.parse(json);
      } catch (cause) {
        throw new AppError("tokens_unreadable", `Cannot read "${STORAGE_KEY}" from secure storage`, { cause });
      }
    },
    saveTokens: (tokens) => secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
    deleteTokens: () => secureStorage.deleteItem(STORAGE_KEY),
  };
}
