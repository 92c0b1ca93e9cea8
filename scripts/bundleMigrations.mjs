// Writes drizzle-kit's SQLite migrations to one JSON file, which Metro and Jest import without a plugin.
import { writeFileSync } from "node:fs";
import { readMigrationFiles } from "drizzle-orm/migrator";

const migrations = readMigrationFiles({ migrationsFolder: "src/shared/database/migrations" });
const statementLists = migrations.map(({ sql }) => sql.map((statement) => statement.trim()));

writeFileSync("src/shared/database/migrations.generated.json", `${JSON.stringify(statementLists, null, 2)}\n`);
