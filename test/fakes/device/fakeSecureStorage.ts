import type { SecureStorage } from "../../../src/shared/device/secureStorage";
import { createFaults } from "./faults";

export function createFakeSecureStorage() {
  const { setFault, applyFault } = createFaults<keyof SecureStorage>();
  const items = new Map<string, string>();
  return {
    async getItem(key: string) {
      await applyFault("getItem");
      return items.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      await applyFault("setItem");
      items.set(key, value);
    },
    async deleteItem(key: string) {
      await applyFault("deleteItem");
      items.delete(key);
    },
    setFault,
    items,
  };
}
