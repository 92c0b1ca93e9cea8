import { randomUUID } from "node:crypto";
import { globSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { eq } from "drizzle-orm";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { pairTestDevice } from "../../../test/support/devices.ts";
import { buildDocument, buildPhoto, createImage } from "../../../test/support/documents.ts";
import { expectProblem } from "../../../test/support/problems.ts";
import { createTestApp } from "../../../test/support/testApp.ts";
import { photos } from "../../db/schema/sessions.ts";
import { readPhotoFile } from "./storage.ts";

const jpeg = await createImage().jpeg().toBuffer();

async function declarePhoto() {
  const testApp = createTestApp();
  const device = await pairTestDevice(testApp);
  const photo = buildPhoto("front");
  const document = buildDocument(device, { photos: [photo] });
  await device.putSession(document);
  return {
    testApp,
    device,
    document,
    photo,
    remotePath: `/sessions/${document.id}/photos/${photo.id}`,
    uploadFile: (bytes: Uint8Array = jpeg) => device.uploadPhoto(document.id, photo.id, bytes),
    listFiles: () => globSync("**/*.jpg", { cwd: testApp.config.photoDirectory }),
    getMissingPhotoIds: async () => (await device.listSessions()).items[0]?.missingPhotoIds,
  };
}

describe("upload", () => {
  test("confirms the photo and stops reporting it as missing", async () => {
    const { photo, remotePath, uploadFile, getMissingPhotoIds } = await declarePhoto();

    expect(await (await uploadFile()).json()).toEqual({ id: photo.id, remotePath });
    expect(await getMissingPhotoIds()).toEqual([]);
  });

  test("applies the orientation and strips the metadata", async () => {
    const { device, remotePath, uploadFile } = await declarePhoto();
    const image = createImage(64, 48)
      .withExif({ IFD0: { Artist: "Customer" } })
      .withMetadata({ orientation: 6 });
    await uploadFile(await image.jpeg().toBuffer());

    const response = await device.sendRequest("GET", remotePath);

    expect(response.headers.get("Content-Type")).toBe("image/jpeg");
    const { width, height, exif } = await sharp(await response.arrayBuffer()).metadata();
    expect({ width, height, exif }).toEqual({ width: 48, height: 64, exif: undefined });
  });

  test("writes a thumbnail", async () => {
    const { testApp, document, photo, uploadFile } = await declarePhoto();

    await uploadFile(await createImage(1600, 1200).jpeg().toBuffer());

    const key = { storeId: document.storeId, sessionId: document.id, photoId: photo.id };
    const thumbnail = await readPhotoFile(testApp.config.photoDirectory, key, "thumbnail");
    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 480, height: 360 });
  });

  test("accepts concurrent repeats and stores one photo", async () => {
    const { uploadFile, listFiles } = await declarePhoto();

    const responses = await Promise.all([uploadFile(), uploadFile(), uploadFile()]);

    expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
    expect(listFiles()).toHaveLength(2);
  });

  test("never replaces a stored photo", async () => {
    const { device, remotePath, uploadFile } = await declarePhoto();
    await uploadFile();

    await uploadFile(await createImage(10, 10).jpeg().toBuffer());

    const response = await device.sendRequest("GET", remotePath);
    expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({ width: 64 });
  });

  test("keeps the photo missing when its file cannot be written", async () => {
    const { testApp, device, photo, uploadFile, getMissingPhotoIds } = await declarePhoto();
    await writeFile(path.join(testApp.config.photoDirectory, device.storeId), "not a directory");

    await expectProblem(await uploadFile(), 500, "internal_error");
    expect(await getMissingPhotoIds()).toEqual([photo.id]);
  });

  test("refuses an undeclared photo", async () => {
    const { device, document } = await declarePhoto();

    await expectProblem(await device.uploadPhoto(document.id, randomUUID(), jpeg), 409, "photo_not_declared");
  });

  test.for<[string, () => Promise<Buffer>, string]>([
    ["an empty file", async () => Buffer.alloc(0), "not a JPEG"],
    ["a PNG declared as a JPEG", () => createImage().png().toBuffer(), "not a JPEG"],
    ["a truncated header", async () => jpeg.subarray(0, 20), "truncated"],
    [
      "truncated image data",
      async () => (await createImage(800, 600).jpeg().toBuffer()).subarray(0, 1500),
      "truncated",
    ],
    [
      "more than 50 megapixels",
      () => createImage(10_000, 5001).jpeg({ optimizeCoding: false }).toBuffer(),
      "50 megapixels",
    ],
  ])("refuses %s", async ([, createBytes, expectedDetail]) => {
    const { uploadFile, listFiles } = await declarePhoto();

    await expectProblem(await uploadFile(await createBytes()), 400, "photo_invalid", expectedDetail);
    expect(listFiles()).toEqual([]);
  });

  test.for([
    [0, 200],
    [1, 413],
    [1024 * 1024, 413],
  ] as const)("answers a file of 10 MB plus %i bytes with %i", async ([extraByteCount, expectedStatus]) => {
    const { uploadFile } = await declarePhoto();

    const response = await uploadFile(Buffer.concat([jpeg], 10 * 1024 * 1024 + extraByteCount));

    expect(response.status).toBe(expectedStatus);
  });
});

describe("a later revision", () => {
  test("keeps a photo that it still declares", async () => {
    const { device, document, photo, uploadFile } = await declarePhoto();
    await uploadFile();
    const rearPhoto = buildPhoto("rear");

    const response = await device.putSession({ ...document, revision: 2, photos: [photo, rearPhoto] });

    expect(await response.json()).toMatchObject({ missingPhotoIds: [rearPhoto.id] });
  });

  test("deletes a photo that was retaken", async () => {
    const { device, document, remotePath, uploadFile, listFiles } = await declarePhoto();
    await uploadFile();

    await device.putSession({ ...document, revision: 2, photos: [buildPhoto("front")] });

    expect(listFiles()).toEqual([]);
    await expectProblem(await device.sendRequest("GET", remotePath), 404, "not_found");
  });
});

test("a removed photo is neither requested nor stored", async () => {
  const { testApp, document, uploadFile, listFiles, getMissingPhotoIds } = await declarePhoto();
  await testApp.database.update(photos).set({ removedAt: new Date() }).where(eq(photos.sessionId, document.id));

  expect(await getMissingPhotoIds()).toEqual([]);
  expect((await uploadFile()).status).toBe(200);
  expect(listFiles()).toEqual([]);
});

test("a photo that has not arrived is not found", async () => {
  const { device, remotePath } = await declarePhoto();

  await expectProblem(await device.sendRequest("GET", remotePath), 404, "not_found");
});

test.for(["storeId", "deviceId"] as const)(
  "a pairing that shares only the %s cannot reach a photo",
  async (sharedField) => {
    const { testApp, device, document, photo, remotePath, uploadFile } = await declarePhoto();
    await uploadFile();
    const otherDevice = await pairTestDevice(testApp, { [sharedField]: device[sharedField] });

    await expectProblem(await otherDevice.sendRequest("GET", remotePath), 404, "not_found");
    await expectProblem(await otherDevice.uploadPhoto(document.id, photo.id, jpeg), 404, "not_found");
  },
);
