import { createStore, type StoreApi } from "zustand";
import type { Preferences } from "../shared/domain/preferences";

export type PreferencesStore = StoreApi<Preferences>;

export function createPreferencesStore(initialPreferences: Preferences): PreferencesStore {
  return createStore(() => initialPreferences);
}
