import { randomUUID } from "node:crypto";
import { eq, sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { createPhotoFixture } from "../../../test/operations/photoFixture.ts";
import { DAY_MS } from "../../clock.ts";
import { photos, sessions } from "../../db/schema/sessions.ts";
import { deleteOrphanedPhotos } from "./orphanedPhotos.ts";

type Fixture = Awaited<ReturnType<typeof createPhotoFixture>>;

/** Runs the cleanup when the files are `fileAgeMs` old, and returns the remaining file count. A photo has 2 files. */
async function countFilesAfterCleanup({ testApp, device, countFiles }: Fixture, fileAgeMs = 2 * DAY_MS) {
  testApp.clock.advanceTime(fileAgeMs);
  await deleteOrphanedPhotos(testApp, device.storeId);
  return countFiles();
}

test("deletes the files that a finished session does not declare, and keeps its photo", async () => {
  const fixture = await createPhotoFixture("completed");
  const { testApp, device, sessionId, photoId, image } = fixture;
  await device.uploadPhoto(sessionId, photoId, image);
  await fixture.writeFiles({ photoId: randomUUID() });

  expect(await deleteOrphanedPhotos(testApp, device.storeId)).toBe(2);

  expect(fixture.countFiles()).toBe(2);
  expect((await device.sendRequest("GET", `/sessions/${sessionId}/photos/${photoId}`)).status).toBe(200);
});

test("deletes the files of a removed photo", async () => {
  const fixture = await createPhotoFixture("completed");
  await fixture.device.uploadPhoto(fixture.sessionId, fixture.photoId, fixture.image);
  const { database } = fixture.testApp;
  await database.update(photos).set({ removedAt: new Date() }).where(eq(photos.sessionId, fixture.sessionId));

  expect(await countFilesAfterCleanup(fixture)).toBe(0);
});

test("accepts a store without a directory", async () => {
  expect(await countFilesAfterCleanup(await createPhotoFixture("completed"))).toBe(0);
});

describe("truncated files", () => {
  async function createTruncatedFixture() {
    const fixture = await createPhotoFixture("completed");
    await fixture.writeFiles({}, fixture.image.subarray(0, 100));
    return fixture;
  }

  test("are kept for a day", async () => {
    expect(await countFilesAfterCleanup(await createTruncatedFixture(), DAY_MS / 2)).toBe(2);
  });

  test("are deleted afterwards, also by concurrent runs", async () => {
    const fixture = await createTruncatedFixture();

    await Promise.all([countFilesAfterCleanup(fixture), countFilesAfterCleanup(fixture)]);

    expect(fixture.countFiles()).toBe(0);
  });

  test("are kept when an upload in progress replaces them", async () => {
    const fixture = await createTruncatedFixture();
    const { database } = fixture.testApp;
    const isLockQuery = sql`info LIKE ${`select %${fixture.sessionId.toLowerCase()}% for update`}`;

    const { cleanup } = await database.transaction(async (upload) => {
      await upload.select().from(sessions).where(eq(sessions.id, fixture.sessionId)).for("update");
      const blockedCleanup = countFilesAfterCleanup(fixture);
      await expect
        .poll(async () => database.$count(sql`information_schema.processlist`, isLockQuery), { timeout: 30_000 })
        .toBe(1);
      await fixture.writeFiles();
      return { cleanup: blockedCleanup };
    });

    expect(await cleanup).toBe(2);
  });
});

describe("on a database that is older than the photo directory", () => {
  test.for([
    ["an unknown session", "completed", { sessionId: randomUUID() }],
    ["a photo that an in-progress session does not declare yet", "in_progress", { photoId: randomUUID() }],
    ["a declared photo that is not marked as uploaded", "completed", {}],
  ] as const)("keeps the files of %s", async ([, status, keyOverrides]) => {
    const fixture = await createPhotoFixture(status);
    await fixture.writeFiles(keyOverrides);

    expect(await countFilesAfterCleanup(fixture, 365 * DAY_MS)).toBe(2);
  });
});
