import { expect, onTestFinished, test } from "vitest";
import { migrateDatabase } from "../../src/db/migrate.ts";
import { stores } from "../../src/db/schema/organizations.ts";
import { sessions } from "../../src/db/schema/sessions.ts";
import { createTestApp } from "../../test/support/testApp.ts";
import { createTestDatabaseUrl } from "../../test/support/testDatabase.ts";
import { createEmptyDatabase, dropDatabase } from "../databaseServer.ts";
import { seedSampleStore } from "../sampleStore.ts";
import { seedSampleData } from "./seed.ts";

test("leaves nothing after a failed run, seeds on the next, and never again", { timeout: 120_000 }, async () => {
  const databaseUrl = createTestDatabaseUrl();
  await createEmptyDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  const testApp = createTestApp({ DATABASE_URL: databaseUrl });
  const { database, config } = testApp;
  await migrateDatabase(database);
  await seedSampleStore(database, new Date());

  // A file is not a directory, so the first photo fails after earlier evaluations were written.
  const failingConfig = { ...config, photoDirectory: import.meta.filename };
  await expect(seedSampleData({ ...testApp, config: failingConfig }, 4)).rejects.toThrow("ENOTDIR");
  expect(await database.$count(sessions)).toBe(0);

  await seedSampleData(testApp, 4);
  const sessionCount = await database.$count(sessions);
  await seedSampleData(testApp, 4);

  expect(sessionCount).toBeGreaterThan(30);
  expect(await database.$count(sessions)).toBe(sessionCount);
  expect(await database.$count(stores)).toBe(2);
});
