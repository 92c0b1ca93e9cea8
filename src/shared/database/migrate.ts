import { AppError } from "../domain/appError";
import type { SqlConnection } from "./sqlConnection";
import { runTransaction } from "./transaction";

/** Applies each pending migration in its own transaction. SQLite's `user_version` counts the applied ones. */
export async function migrateDatabase(connection: SqlConnection, migrations: string[][]): Promise<void> {
  const [versionRow] = await connection.executeStatement("PRAGMA user_version", []);
  const appliedCount = Number(versionRow?.[0]);
  if (appliedCount > migrations.length) {
    throw new AppError(
      "database_too_new",
      `Cannot open the database: user_version is ${appliedCount}, expected at most ${migrations.length}`,
    );
  }
  for (const [index, migration] of migrations.entries()) {
    if (index >= appliedCount) {
      const statements = [...migration, `PRAGMA user_version = ${index + 1}`].map((sql) => ({ sql, params: [] }));
      await runTransaction(connection, statements);
    }
  }
}
