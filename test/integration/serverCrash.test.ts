import { buildSessionDocument } from "../../src/shared/api/sessionDocument";
import { createCompletedSession, getSession } from "../sessionBuilders";
import { launchPairedPhone, setUpRealServer } from "./realServer";

const PHONE_COUNT = 3;
const RECORDS_PER_PHONE = 5;
const PHOTOS_BEFORE_KILL = 5;
const JPEG_DATA_URI_PATTERN = /^data:image\/jpeg;base64,\/9j\//;

const server = setUpRealServer();

async function createPhoneWithBacklog(store: { storeId: string }) {
  const phone = await launchPairedPhone(server, store);
  phone.device.networkMonitor.setConnected(false);
  const sessionIds: string[] = [];
  while (sessionIds.length < RECORDS_PER_PHONE)
    sessionIds.push(await createCompletedSession(phone, { hasPhotos: true }));
  return { ...phone, listSessions: () => Promise.all(sessionIds.map((id) => getSession(phone, id))) };
}

type Phone = Awaited<ReturnType<typeof createPhoneWithBacklog>>;

/** Kills the server at the moment at which it has acknowledged a photo, while the other phones are in mid-request. */
async function syncUntilServerIsKilled(phones: Phone[]) {
  let restart: Promise<void> | undefined;
  for (const { device, syncApi } of phones) {
    const { uploadPhoto } = syncApi;
    let photoCount = 0;
    syncApi.uploadPhoto = async (context, upload) => {
      const receipt = await uploadPhoto(context, upload);
      photoCount += 1;
      if (photoCount === PHOTOS_BEFORE_KILL) restart ??= server.killAndRestart();
      return receipt;
    };
    device.networkMonitor.setConnected(true);
  }
  await Promise.all(phones.map(({ syncEngine }) => syncEngine.syncNow()));
  await restart;
}

/** Returns the sync states of the phones' records. */
async function expectAcknowledgedDataOnServer(phones: Phone[], storeId: string) {
  const storedSessions = await server.listStoredSessions(storeId);
  const syncStates = new Set<string>();
  for (const { listSessions, photoService } of phones) {
    for (const session of await listSessions()) {
      const { photos, recordNumber, syncState } = session;
      syncStates.add(syncState);
      if (recordNumber !== null) {
        expect(storedSessions).toContainEqual(
          expect.objectContaining({ ...buildSessionDocument(session), recordNumber }),
        );
      }
      for (const photo of photos.filter(({ remotePath }) => remotePath !== null || syncState === "synced")) {
        expect(await photoService.getDataUri({ ...photo, localPath: null })).toMatch(JPEG_DATA_URI_PATTERN);
      }
    }
  }
  return syncStates;
}

test("SIGKILL during uploads loses no acknowledged record or photo, and the retry duplicates none", async () => {
  const store = await server.createStore();
  const phones = await Promise.all(Array.from({ length: PHONE_COUNT }, () => createPhoneWithBacklog(store)));

  await syncUntilServerIsKilled(phones);
  expect(await expectAcknowledgedDataOnServer(phones, store.storeId)).toEqual(new Set(["synced", "failed"]));

  await Promise.all(phones.map(({ syncEngine }) => syncEngine.syncNow()));
  expect(await expectAcknowledgedDataOnServer(phones, store.storeId)).toEqual(new Set(["synced"]));
  expect((await server.listStoredSessions(store.storeId)).map(({ recordNumber }) => recordNumber)).toEqual(
    Array.from({ length: PHONE_COUNT * RECORDS_PER_PHONE }, (_, index) => index + 1),
  );
});
