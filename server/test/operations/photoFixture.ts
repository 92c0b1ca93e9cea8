import { randomUUID } from "node:crypto";
import { globSync } from "node:fs";
import { expect } from "vitest";
import { writePhotoFiles } from "../../src/modules/photos/storage.ts";
import { pairTestDevice } from "../support/devices.ts";
import { buildCompletedDocument, buildDocument, buildPhoto, createImage } from "../support/documents.ts";
import { createTestApp } from "../support/testApp.ts";

/** Stores a session that declares one photo, in a new store. Its ids are upper case, unlike the file names. */
export async function createPhotoFixture(status: "in_progress" | "completed", testApp = createTestApp()) {
  const { photoDirectory } = testApp.config;
  const device = await pairTestDevice(testApp);
  const key = { storeId: device.storeId, sessionId: randomUUID().toUpperCase(), photoId: randomUUID().toUpperCase() };
  const overrides = { id: key.sessionId, photos: [{ ...buildPhoto("front"), id: key.photoId }] };
  const document = (status === "completed" ? buildCompletedDocument : buildDocument)(device, overrides);
  expect((await device.putSession(document)).status).toBe(200);
  const image = await createImage().jpeg().toBuffer();

  return {
    ...key,
    testApp,
    device,
    image,
    /** Writes a photo's files without updating the database, as an interrupted request does. */
    writeFiles: (keyOverrides: Partial<typeof key> = {}, bytes = image) =>
      writePhotoFiles(photoDirectory, { ...key, ...keyOverrides }, { full: bytes, thumbnail: bytes }),
    countFiles: () => globSync(`${key.storeId}/*/*`, { cwd: photoDirectory }).length,
  };
}
