/** Small secrets in the Keychain or the Android Keystore. */
export interface SecureStorage {
  /** Resolves to null when `key` is absent. Rejects when the storage is unreadable, which does not mean absent. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
