import { expect, test } from "vitest";
import { migrateDatabase } from "../../src/db/migrate.ts";
import { stores } from "../../src/db/schema/organizations.ts";
import { sessions } from "../../src/db/schema/sessions.ts";
import { createTestApp } from "../../test/support/testApp.ts";
import { createUnmigratedDatabase } from "../../test/support/unmigratedDatabase.ts";
import { seedSampleStore } from "../sampleStore.ts";
import { seedSampleData } from "./seed.ts";

const DAY_COUNT = 4;
const TEST_OPTIONS = { timeout: 120_000 };

async function createSampleApp() {
  const testApp = createTestApp({ DATABASE_URL: await createUnmigratedDatabase() });
  await migrateDatabase(testApp.database);
  await seedSampleStore(testApp.database, new Date());
  return testApp;
}

test("seeds a database only once", TEST_OPTIONS, async () => {
  const testApp = await createSampleApp();
  await seedSampleData(testApp, DAY_COUNT);
  const sessionCount = await testApp.database.$count(sessions);

  await seedSampleData(testApp, DAY_COUNT);

  expect(sessionCount).toBeGreaterThan(30);
  expect(await testApp.database.$count(sessions)).toBe(sessionCount);
});

test("leaves no row after a failed run", TEST_OPTIONS, async () => {
  const testApp = await createSampleApp();
  // A file is not a directory, so the first photo fails after earlier evaluations were written.
  const config = { ...testApp.config, photoDirectory: import.meta.filename };

  await expect(seedSampleData({ ...testApp, config }, DAY_COUNT)).rejects.toThrow("ENOTDIR");

  expect(await testApp.database.$count(sessions)).toBe(0);
  expect(await testApp.database.$count(stores)).toBe(1);
});
