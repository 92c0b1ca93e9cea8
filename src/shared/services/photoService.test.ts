import {
  CAPTURED_IMAGE,
  createCompletedSession,
  createOpenSession,
  getPhoto,
  getSession,
} from "../../../test/sessionBuilders";
import {
  createTestServices,
  listOperations,
  relaunchServices,
  revokePairing,
  type TestServices,
} from "../../../test/testPhone";
import { getErrorCode } from "../domain/appError";

const DAY_MS = 24 * 60 * 60_000;

let services: TestServices;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await createTestServices({ pairingKind: "store_unit" });
});

const listFiles = () => [...services.device.photoStorage.photos.keys()];

async function relaunchAfterDelay(delayMs: number) {
  jest.setSystemTime(Date.now() + delayMs);
  services = await relaunchServices(services);
  await jest.advanceTimersByTimeAsync(0);
}

async function createSyncedSession() {
  const id = await createCompletedSession(services, { hasPhotos: true });
  await services.syncEngine.syncNow();
  return id;
}

describe("saving", () => {
  test("gives a retake a new id and deletes the replaced file", async () => {
    const id = await createOpenSession(services, { hasPhotos: true });
    const replacedPhoto = await getPhoto(services, id, "rear");

    await services.photoService.savePhoto(id, "rear", CAPTURED_IMAGE);

    expect((await getPhoto(services, id, "rear")).id).not.toBe(replacedPhoto.id);
    expect(listFiles()).toEqual((await getSession(services, id)).photos.map(({ localPath }) => localPath));
  });

  test.each<[string, (error: Error) => void]>([
    ["file", (error) => services.device.photoStorage.setFault("savePhoto", error)],
    ["row", (error) => services.connection.setWriteError(error)],
  ])("keeps the earlier photo when the disk has no space for the retake's %s", async (_part, setError) => {
    const id = await createOpenSession(services, { hasPhotos: true });
    const [session, files] = [await getSession(services, id), listFiles()];
    setError(new Error("No space left on device"));

    expect(await services.photoService.savePhoto(id, "rear", CAPTURED_IMAGE).catch(getErrorCode)).toBe("storage_full");

    expect([await getSession(services, id), listFiles()]).toEqual([session, files]);
  });

  test("leaves no file of a capture that arrives after unpairing", async () => {
    const id = await createSyncedSession();
    await services.pairingService.unpairDevice();

    await expect(services.photoService.savePhoto(id, "rear", CAPTURED_IMAGE)).rejects.toMatchObject({
      code: "session_read_only",
    });

    expect(listFiles()).toEqual([]);
  });

  test("deletes an orphaned file at launch, also offline", async () => {
    await createOpenSession(services, { hasPhotos: true });
    const files = listFiles();
    await services.device.photoStorage.savePhoto(CAPTURED_IMAGE, "orphan.jpg");
    services.device.networkMonitor.setConnected(false);

    await relaunchAfterDelay(0);

    expect(listFiles()).toEqual(files);
  });
});

describe("retention", () => {
  describe.each([
    ["an active pairing", async () => undefined],
    ["a revoked pairing", () => revokePairing(services)],
  ])("with %s", (_title, arrangePairing) => {
    beforeEach(async () => {
      await createSyncedSession();
      await arrangePairing();
    });

    test("deletes the files 7 days after the sync, and not before", async () => {
      await relaunchAfterDelay(7 * DAY_MS - 1);
      expect(listFiles()).toHaveLength(2);
      await relaunchAfterDelay(1);
      expect(listFiles()).toEqual([]);
    });

    test.each([true, false])(
      "keeps the files when the device clock is set forward and isConnected is %s",
      async (isConnected) => {
        services.device.networkMonitor.setConnected(isConnected);
        services.device.systemInfo.setTimeMs(Date.now() + 30 * DAY_MS);
        await relaunchAfterDelay(0);
        expect(listFiles()).toHaveLength(2);
      },
    );
  });

  test("never deletes the files of an open or an unsynced session", async () => {
    const id = await createOpenSession(services, { hasPhotos: true });
    await services.syncEngine.syncNow();
    await relaunchAfterDelay(8 * DAY_MS);
    await services.sessionService.cancelSession(id, "Customer left");
    services.syncApi.setFault({ status: 500 }, "putSession");
    await relaunchAfterDelay(8 * DAY_MS);
    await services.historyService.listRemoteOnlySessions();

    await services.photoService.deleteUnusedFiles();

    expect(listFiles()).toHaveLength(2);
  });
});

describe("loading", () => {
  test("shows a local file without a request", async () => {
    const photo = await getPhoto(services, await createSyncedSession(), "front");
    expect(await services.photoService.getDisplayUri(photo)).toBe(`file:///documents/${photo.localPath}`);
    expect(listOperations(services)).not.toContain("downloadPhoto");
  });

  test("downloads a deleted photo without storing it", async () => {
    const id = await createSyncedSession();
    await relaunchAfterDelay(7 * DAY_MS);

    expect(await services.photoService.getDisplayUri(await getPhoto(services, id, "front"))).toMatch(
      /^data:image\/jpeg/,
    );
    expect(listFiles()).toEqual([]);
  });

  test("reports that a deleted photo needs a connection", async () => {
    const id = await createSyncedSession();
    await relaunchAfterDelay(7 * DAY_MS);
    services.device.networkMonitor.setConnected(false);

    await expect(services.photoService.getDataUri(await getPhoto(services, id, "front"))).rejects.toMatchObject({
      code: "offline",
    });
  });
});
