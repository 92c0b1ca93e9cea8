import {
  CAPTURED_IMAGE,
  createCompletedSession,
  createOpenSession,
  getPhoto,
  getSession,
} from "../../../test/sessionBuilders";
import { createTestServices, listOperations, type TestServices } from "../../../test/testPhone";

let services: TestServices;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await createTestServices();
});

const getStoredSession = () => services.server.listStoredSessions(services.store.storeId)[0];

async function deleteFrontPhotoFile(sessionId: string) {
  const { id, localPath } = await getPhoto(services, sessionId, "front");
  await services.device.photoStorage.deletePhoto(String(localPath));
  return id;
}

test.each([
  ["another session", { id: "other-session" }, "unexpected_response"],
  ["a lower revision", { revision: 1 }, "unexpected_response"],
  ["a higher revision", { revision: 3 }, "conflict"],
])("fails on a receipt for %s", async (_title, values, syncErrorCode) => {
  const id = await createOpenSession(services, { passedStepCount: 1 });
  jest
    .spyOn(services.syncApi, "putSession")
    .mockResolvedValue({ id, revision: 2, recordNumber: 7, missingPhotoIds: [], ...values });

  await services.syncEngine.syncNow();

  expect(await getSession(services, id)).toMatchObject({ syncState: "failed", syncErrorCode, recordNumber: null });
});

test("fails on a receipt for another photo", async () => {
  const id = await createOpenSession(services, { hasPhotos: true });
  jest.spyOn(services.syncApi, "uploadPhoto").mockResolvedValue({ id: "other-photo", remotePath: "/other" });

  await services.syncEngine.syncNow();

  expect(await getSession(services, id)).toMatchObject({ syncState: "failed", syncErrorCode: "unexpected_response" });
});

test("stays unsynced when the rear photo gets 500, and retries only that photo", async () => {
  const { syncApi, syncEngine } = services;
  const id = await createCompletedSession(services, { hasPhotos: true });
  syncApi.onNextRequest("uploadPhoto", () => syncApi.setFault({ status: 500 }));
  await syncEngine.syncNow();
  expect(await getSession(services, id)).toMatchObject({ syncState: "failed" });
  expect(getStoredSession()?.missingPhotoIds).toEqual([(await getPhoto(services, id, "rear")).id]);

  syncApi.setFault(null);
  await syncEngine.syncNow();

  expect(listOperations(services).slice(3)).toEqual(["putSession", "uploadPhoto"]);
  expect(await getSession(services, id)).toMatchObject({ syncState: "synced" });
});

test("sets remotePath from the next receipt after a photo's response was lost", async () => {
  const id = await createOpenSession(services, { hasPhotos: true });
  services.syncApi.setFault("lost_response", "uploadPhoto");
  await services.syncEngine.syncNow();

  services.syncApi.setFault(null);
  await services.syncEngine.syncNow();

  const photo = await getPhoto(services, id, "front");
  expect(photo.remotePath).toBe(`/sessions/${id}/photos/${photo.id}`);
});

test("uploads the rear photo although the server refuses the front one", async () => {
  const { syncApi, syncEngine } = services;
  const id = await createCompletedSession(services, { hasPhotos: true });
  syncApi.setFault({ status: 400, problemCode: "photo_invalid" }, "uploadPhoto");
  syncApi.onNextRequest("uploadPhoto", () => syncApi.setFault(null));

  await syncEngine.syncNow();

  expect(getStoredSession()?.missingPhotoIds).toEqual([(await getPhoto(services, id, "front")).id]);
  expect(await getSession(services, id)).toMatchObject({ syncState: "failed", syncErrorCode: "photo_rejected" });
});

test("uploads a retake that replaces a photo in the middle of an upload", async () => {
  const id = await createOpenSession(services, { hasPhotos: true });
  services.syncApi.onNextRequest("uploadPhoto", () => services.photoService.savePhoto(id, "rear", CAPTURED_IMAGE));

  await jest.advanceTimersByTimeAsync(2_000);

  const retake = await getPhoto(services, id, "rear");
  expect(getStoredSession()).toMatchObject({ photos: [{ lens: "front" }, { id: retake.id }], missingPhotoIds: [] });
  expect(await getSession(services, id)).toMatchObject({ syncState: "synced", droppedPhotoLenses: [] });
});

test("drops an open session's photo whose file is missing, and stores its lens for a retake", async () => {
  const id = await createOpenSession(services, { hasPhotos: true });
  await deleteFrontPhotoFile(id);

  await jest.advanceTimersByTimeAsync(2_000);

  expect(await getSession(services, id)).toMatchObject({
    syncState: "synced",
    photos: [{ lens: "rear" }],
    droppedPhotoLenses: ["front"],
  });
});

test("keeps a finished record with a missing file failed, and uploads the rest of it", async () => {
  const id = await createCompletedSession(services, { hasPhotos: true });
  const photoId = await deleteFrontPhotoFile(id);

  await services.syncEngine.syncNow();

  expect(await getSession(services, id)).toMatchObject({ syncState: "failed", syncErrorCode: "photo_missing" });
  expect(getStoredSession()).toMatchObject({ status: "completed", missingPhotoIds: [photoId] });
});

test("reports progress for the document and each photo, and then its end", async () => {
  const sessionId = await createOpenSession(services, { hasPhotos: true });

  await services.syncEngine.syncNow();

  const reports = [0, 1, 2].map((photoNumber) => ({
    sessionId,
    photoNumber,
    photoCount: 2,
    fraction: photoNumber / 3,
  }));
  expect(services.progressReports).toEqual([...reports, null]);
});
