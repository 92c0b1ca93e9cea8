import { buildSessionDocument } from "../../src/shared/api/sessionDocument";
import { buildRemotePhotoPath, type SessionDocument } from "../../src/shared/api/syncApi";
import type { Lens } from "../../src/shared/domain/enums";
import { buildSession, TIMESTAMP } from "../database/testRepositories";
import { createFakePhotoStorage } from "../fakes/device/fakePhotoStorage";
import { createFakeServer } from "../fakes/fakeServer";
import { createFakeSyncApi } from "../fakes/fakeSyncApi";
import { CAPTURED_IMAGE } from "../sessionBuilders";
import { setUpRealServer } from "./realServer";

const realServer = setUpRealServer();
const fakeServer = createFakeServer();

const CANCELLATION = { status: "cancelled", cancelReason: "Customer left", completedAt: TIMESTAMP } as const;

const declarePhoto = (lens: Lens) => ({ id: crypto.randomUUID(), lens, takenAt: TIMESTAMP });
const expectErrorCode = (request: Promise<unknown>, code: string) => expect(request).rejects.toMatchObject({ code });

async function createJpegPart() {
  const photoStorage = createFakePhotoStorage();
  await photoStorage.savePhoto(CAPTURED_IMAGE, "photo.jpg");
  return photoStorage.getUploadPart("photo.jpg");
}

describe.each([
  ["the fake", { ...fakeServer, createSyncApi: () => createFakeSyncApi(fakeServer) }],
  ["the HTTP client on the real server", realServer],
])("%s", (_title, server) => {
  async function pairDevice(existingStore?: { storeId: string }, deviceId: string = crypto.randomUUID()) {
    const store = existingStore ?? (await server.createStore());
    const api = server.createSyncApi();
    const request = { code: await server.issueCode(store), technicianName: "Dana", deviceId };
    const pairing = await api.redeemCode(request);
    const document = buildSessionDocument(buildSession({ storeId: store.storeId, deviceId }));
    return {
      api,
      store,
      request,
      pairing,
      document,
      putSession: (values: Partial<SessionDocument> = {}) => api.putSession(pairing, { ...document, ...values }),
      uploadPhoto: async (photoId: string, sessionId = document.id) =>
        api.uploadPhoto(pairing, { sessionId, photoId, file: await createJpegPart() }),
      listSessions: async () => (await api.listSessions(pairing, {})).items,
    };
  }

  test("redeems a code for the store's settings and an access token of 15 minutes", async () => {
    const { pairing, store } = await pairDevice();
    expect(pairing).toMatchObject({
      storeId: store.storeId,
      currency: "USD",
      currencyExponent: 2,
      timeZone: "America/Chicago",
      pairingKind: "customer_device",
    });
    expect((Date.parse(pairing.expiresAt) - Date.now()) / 60_000).toBeCloseTo(15, 0);
  });

  test("refuses an unknown code", async () => {
    const { api, request } = await pairDevice();

    await expectErrorCode(api.redeemCode({ ...request, code: "000000" }), "code_invalid");
  });

  test("refuses an expired code", async () => {
    const { api, request, store } = await pairDevice();
    const expiredCode = await server.issueCode(store, { isExpired: true });

    await expectErrorCode(api.redeemCode({ ...request, code: expiredCode }), "code_invalid");
  });

  test("refuses a code that another device used", async () => {
    const { api, request } = await pairDevice();

    await expectErrorCode(api.redeemCode({ ...request, deviceId: crypto.randomUUID() }), "code_invalid");
  });

  test("lets a device repeat its redemption in lower case, and keeps the earlier tokens valid", async () => {
    const { api, request, listSessions } = await pairDevice();
    await api.redeemCode({ ...request, code: request.code.toLowerCase() });
    expect(await listSessions()).toEqual([]);
  });

  test("replaces an expired access token without rotating the refresh token", async () => {
    const { api, pairing, store, listSessions } = await pairDevice();
    await server.expireAccessTokens(store.storeId);
    await expectErrorCode(listSessions(), "unauthorized");

    const tokens = await api.refreshTokens(pairing.refreshToken);

    expect(tokens.refreshToken).toBe(pairing.refreshToken);
    expect(await api.listSessions(tokens, {})).toEqual({ items: [], nextCursor: null });
  });

  test("answers an unknown access token with unauthorized", async () => {
    await expectErrorCode(server.createSyncApi().listSessions({ accessToken: "unknown" }, {}), "unauthorized");
  });

  test("answers an unknown refresh token with revoked", async () => {
    await expectErrorCode(server.createSyncApi().refreshTokens("unknown"), "revoked");
  });

  test.each<[string, (device: Awaited<ReturnType<typeof pairDevice>>) => unknown]>([
    ["a revocation", ({ store }) => server.revokePairings(store.storeId)],
    ["unpairing", ({ api, pairing }) => api.unpairDevice(pairing)],
    ["pairing again", ({ request, store }) => pairDevice(store, request.deviceId)],
  ])("refuses the tokens and the code after %s", async (_cause, endPairing) => {
    const device = await pairDevice();
    const { api, document, pairing } = device;
    await endPairing(device);

    await expectErrorCode(device.putSession(), "revoked");
    await expectErrorCode(device.uploadPhoto(crypto.randomUUID()), "revoked");
    await expectErrorCode(device.listSessions(), "revoked");
    await expectErrorCode(api.downloadPhoto(pairing, document.id, crypto.randomUUID()), "revoked");
    await expectErrorCode(api.unpairDevice(pairing), "revoked");
    await expectErrorCode(api.refreshTokens(pairing.refreshToken), "revoked");
    await expectErrorCode(api.redeemCode(device.request), "code_invalid");
  });

  test("reports an expired access token before a revocation", async () => {
    const { store, listSessions } = await pairDevice();
    await server.expireAccessTokens(store.storeId);
    await server.revokePairings(store.storeId);
    await expectErrorCode(listSessions(), "unauthorized");
  });

  test("stores one record with one number for five identical concurrent PUTs", async () => {
    const { document, putSession, listSessions } = await pairDevice();
    const receipts = await Promise.all(Array.from({ length: 5 }, () => putSession()));
    expect(receipts).toEqual(Array(5).fill({ id: document.id, revision: 1, recordNumber: 1, missingPhotoIds: [] }));
    expect(await listSessions()).toEqual([{ ...document, recordNumber: 1, missingPhotoIds: [] }]);
  });

  test("keeps the highest revision and confirms it to a lower one", async () => {
    const { putSession, listSessions } = await pairDevice();
    await putSession();
    await putSession({ revision: 3, deviceLabel: "Pixel 9" });
    expect(await putSession({ revision: 2 })).toMatchObject({ revision: 3, recordNumber: 1 });
    expect(await listSessions()).toMatchObject([{ revision: 3, deviceLabel: "Pixel 9" }]);
  });

  test("refuses other content at the stored revision", async () => {
    const { putSession } = await pairDevice();
    await putSession();
    await expectErrorCode(putSession({ deviceLabel: "Pixel 9" }), "conflict");
  });

  test("refuses a higher revision of a finished record", async () => {
    const { putSession } = await pairDevice();
    await putSession(CANCELLATION);
    await expectErrorCode(putSession({ ...CANCELLATION, revision: 2 }), "conflict");
  });

  test.each<[string, Partial<SessionDocument>]>([
    ["another store", { storeId: crypto.randomUUID() }],
    ["another device", { deviceId: crypto.randomUUID() }],
    ["another currency", { currency: "EUR" }],
    ["a cancellation without a reason", { ...CANCELLATION, cancelReason: " " }],
    ["a completion without results", { status: "completed", grade: "B", offerAmount: 0, completedAt: TIMESTAMP }],
    [
      "a skipped step without a note",
      { steps: [{ stepKey: "touch", result: "na", note: " ", subResults: {}, readings: {}, recordedAt: TIMESTAMP }] },
    ],
  ])("refuses a document with %s", async (_fault, values) => {
    await expectErrorCode((await pairDevice()).putSession(values), "rejected");
  });

  test("hides a device's records from the store's other devices", async () => {
    const owner = await pairDevice();
    const photo = declarePhoto("front");
    const { id } = await owner.putSession({ photos: [photo] });
    await owner.uploadPhoto(photo.id);
    const otherDevice = await pairDevice(owner.store);

    expect(await otherDevice.listSessions()).toEqual([]);
    await expectErrorCode(otherDevice.putSession({ id, revision: 2 }), "rejected");
    await expectErrorCode(otherDevice.uploadPhoto(photo.id, id), "rejected");
    await expectErrorCode(otherDevice.api.downloadPhoto(otherDevice.pairing, id, photo.id), "rejected");
  });

  test("pages the records of the device's earlier pairing, newest first", async () => {
    const { putSession, request, store } = await pairDevice();
    for (let index = 0; index < 3; index += 1) await putSession({ id: crypto.randomUUID() });
    const { api, pairing } = await pairDevice(store, request.deviceId);

    const firstPage = await api.listSessions(pairing, { limit: 2 });
    const secondPage = await api.listSessions(pairing, { limit: 2, cursor: firstPage.nextCursor ?? undefined });

    expect(firstPage.items).toMatchObject([{ recordNumber: 3 }, { recordNumber: 2 }]);
    expect(secondPage).toMatchObject({ items: [{ recordNumber: 1 }], nextCursor: null });
  });

  test("confirms a repeated photo upload and lists only the other photo as missing", async () => {
    const { document, putSession, uploadPhoto } = await pairDevice();
    const [front, rear] = [declarePhoto("front"), declarePhoto("rear")];
    await putSession({ photos: [front, rear] });
    await uploadPhoto(front.id);

    expect(await uploadPhoto(front.id)).toEqual({
      id: front.id,
      remotePath: buildRemotePhotoPath(document.id, front.id),
    });
    expect((await putSession({ photos: [front, rear] })).missingPhotoIds).toEqual([rear.id]);
  });

  test("serves a photo only after its upload", async () => {
    const { api, document, pairing, putSession, uploadPhoto } = await pairDevice();
    const photo = declarePhoto("front");
    await putSession({ photos: [photo] });
    await expectErrorCode(api.downloadPhoto(pairing, document.id, photo.id), "rejected");
    await uploadPhoto(photo.id);
    expect(await api.downloadPhoto(pairing, document.id, photo.id)).toMatch(/^data:image\/jpeg;base64,.+/);
  });

  test("deletes and refuses a photo that a later revision does not declare", async () => {
    const { putSession, uploadPhoto } = await pairDevice();
    const photo = declarePhoto("front");
    await putSession({ photos: [photo] });
    await uploadPhoto(photo.id);
    await putSession({ revision: 2 });

    await expectErrorCode(uploadPhoto(photo.id), "rejected");
    expect((await putSession({ revision: 3, photos: [photo] })).missingPhotoIds).toEqual([photo.id]);
  });

  test("reports the server's time to a device without tokens", async () => {
    const api = server.createSyncApi();
    const differencesInMinutes: number[] = [];
    api.subscribeToServerTime((timeMs) => differencesInMinutes.push((timeMs - Date.now()) / 60_000));
    await api.checkHealth();
    expect(differencesInMinutes).toEqual([expect.closeTo(0, 0)]);
  });

  test("sends nothing with an aborted signal", async () => {
    const { api, document, pairing, listSessions } = await pairDevice();
    await expectErrorCode(api.putSession({ ...pairing, signal: AbortSignal.abort() }, document), "cancelled");
    expect(await listSessions()).toEqual([]);
  });
});
