import { openDatabaseAsync } from "expo-sqlite";
import type { SqlConnection } from "../../database/sqlConnection";

export async function openExpoDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync("gradebench.db");
  return {
    async executeStatement(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
