import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { migrate } from "drizzle-orm/mysql2/migrator";
import { expect, onTestFinished, test } from "vitest";
import { pairTestDevice } from "../../test/support/devices.ts";
import { buildCompletedDocument, buildPhoto } from "../../test/support/documents.ts";
import { buildSteps } from "../../test/support/evaluations.ts";
import { createTestApp } from "../../test/support/testApp.ts";
import { createUnmigratedDatabase } from "../../test/support/unmigratedDatabase.ts";
import { migrateDatabase } from "./migrate.ts";
import { getStepBit, sessions } from "./schema/sessions.ts";

/** Creates an app on a database that has only the migrations before `migrationTag`. */
async function createAppBeforeMigration(migrationTag) {
  const migrationsFolder = await mkdtemp(path.join(tmpdir(), "gradebench-migrations-"));
  onTestFinished(() => rm(migrationsFolder, { recursive: true }));
  await cp(path.join(import.meta.dirname, "../../drizzle"), migrationsFolder, { recursive: true });
  const journalPath = path.join(migrationsFolder, "meta/_journal.json");
  const journal = JSON.parse(await readFile(journalPath, "utf8"));
  const entries = journal.entries.filter(({ tag }) => tag < migrationTag);
  await writeFile(journalPath, JSON.stringify({ ...journal, entries }));

  const testApp = createTestApp({ DATABASE_URL: await createUnmigratedDatabase() });
  await migrate(testApp.database, { migrationsFolder });
  return testApp;
}

const INDEX_MIGRATION_TAGS = ["0008_rare_match_indexes", "0009_combined_filter_indexes"];

test.for(INDEX_MIGRATION_TAGS)("%s keeps a session whole, with its failedStepMask", async (migrationTag) => {
  const testApp = await createAppBeforeMigration(migrationTag);
  const device = await pairTestDevice(testApp);
  const steps = buildSteps({ touch: { result: "fail" } });
  const document = buildCompletedDocument(device, { steps, photos: [buildPhoto("front")] });
  await device.putSession(document);

  await migrateDatabase(testApp.database);

  expect((await device.listSessions()).items).toMatchObject([document]);
  expect(await testApp.database.select().from(sessions)).toMatchObject([{ failedStepMask: getStepBit("touch") }]);
});
