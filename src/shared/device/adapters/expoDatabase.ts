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
        // Finalizing rejects only after a failed execution, and its generic error would replace the specific one.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
