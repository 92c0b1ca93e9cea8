import { DEFAULT_PREFERENCES, type Preferences } from "../domain/preferences";
import type { Database } from "./database";
import { preferences } from "./schema";

export interface PreferencesRepository {
  getPreferences(): Promise<Preferences>;
  savePreferences(values: Preferences): Promise<void>;
}

export function createPreferencesRepository(database: Database): PreferencesRepository {
  return {
    async getPreferences() {
      const [row] = await database.select().from(preferences);
      return row ?? DEFAULT_PREFERENCES;
    },

    async savePreferences(values) {
      await database.batch([database.delete(preferences), database.insert(preferences).values(values)]);
    },
  };
}
