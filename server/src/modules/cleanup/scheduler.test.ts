import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { dropDatabase, prepareDatabase } from "../../../dev/databaseServer.ts";
import { createPhotoFixture } from "../../../test/operations/photoFixture.ts";
import { createTestApp, type TestApp } from "../../../test/support/testApp.ts";
import { createTestDatabaseUrl } from "../../../test/support/testDatabase.ts";
import { createUnmigratedDatabase } from "../../../test/support/unmigratedDatabase.ts";
import { closeDatabase } from "../../db/database.ts";
import { CLEANUP_INTERVAL_MS, startCleanupScheduler } from "./scheduler.ts";

// The scheduler selects among all stores, so these tests cannot use the shared database.
const databaseUrl = createTestDatabaseUrl();
beforeAll(async () => closeDatabase(await prepareDatabase(databaseUrl)));
afterAll(() => dropDatabase(databaseUrl));

/** Runs the scheduler until it has logged `runCount` runs, and returns their messages. */
async function runScheduler(testApp: TestApp, runCount = 1) {
  const scheduler = startCleanupScheduler(testApp, 10);
  await vi.waitUntil(() => testApp.logLines.length >= runCount, { timeout: 30_000 }).finally(scheduler.stop);
  return testApp.logLines.slice(0, runCount).map((line) => JSON.parse(line).msg);
}

async function createOrphanedPhoto(testApp: TestApp) {
  const fixture = await createPhotoFixture("completed", testApp);
  await fixture.writeFiles({ photoId: randomUUID() });
  return fixture;
}

test("deletes no file in the photo directory of another database", async () => {
  const { testApp, countFiles } = await createOrphanedPhoto(createTestApp());

  const messages = await runScheduler(createTestApp({ ...testApp.environment, DATABASE_URL: databaseUrl }));

  expect(messages).toEqual(["cleanup finished"]);
  expect(countFiles()).toBe(2);
});

test("checks the next store in each interval, also after a restart", async () => {
  const testApp = createTestApp({ DATABASE_URL: databaseUrl });
  const fixtures = [await createOrphanedPhoto(testApp), await createOrphanedPhoto(testApp)];
  const remainingStoreCounts = [];

  for (const intervalIndex of [0, 1]) {
    const restartedApp = createTestApp(testApp.environment);
    restartedApp.clock.setTime(new Date(intervalIndex * CLEANUP_INTERVAL_MS));
    await runScheduler(restartedApp);
    remainingStoreCounts.push(fixtures.filter(({ countFiles }) => countFiles() > 0).length);
  }

  expect(remainingStoreCounts).toEqual([1, 0]);
});

test("logs a failed run and runs again", async () => {
  const testApp = createTestApp({ DATABASE_URL: await createUnmigratedDatabase() });

  expect(await runScheduler(testApp, 2)).toEqual(["cleanup failed", "cleanup failed"]);
});
