import { createOpenSession, getSession } from "../../../test/sessionBuilders";
import { createTestServices, listOperations, type TestServices } from "../../../test/testPhone";

let services: TestServices;
let sessionId: string;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await createTestServices();
  sessionId = await createOpenSession(services);
});

async function syncSession() {
  await services.syncEngine.syncNow();
  return getSession(services, sessionId);
}

test("refreshes after a 401, repeats the request and keeps the new token", async () => {
  services.server.expireAccessTokens();

  expect(await syncSession()).toMatchObject({ syncState: "synced" });
  await services.syncEngine.syncNow();

  expect(listOperations(services)).toEqual(["putSession", "refreshTokens", "putSession", "listSessions"]);
});

test("refreshes a token that is about to expire before using it", async () => {
  jest.setSystemTime(Date.now() + 14 * 60_000);
  await syncSession();
  expect(listOperations(services)).toEqual(["refreshTokens", "putSession"]);
});

test("shares one refresh between concurrent requests", async () => {
  const { historyService, server, syncApi } = services;
  server.expireAccessTokens();
  syncApi.setFault({ delayMs: 500 }, "refreshTokens");

  await Promise.all([
    syncSession(),
    historyService.listRemoteOnlySessions(),
    historyService.listRemoteOnlySessions(),
    jest.advanceTimersByTimeAsync(500),
  ]);

  expect(listOperations(services).filter((operation) => operation === "refreshTokens")).toHaveLength(1);
});

test("fails after a second 401 instead of refreshing again", async () => {
  services.syncApi.setFault({ status: 401, problemCode: "unauthorized" }, "putSession");

  expect(await syncSession()).toMatchObject({ syncState: "failed", syncErrorCode: "unauthorized" });
  expect(listOperations(services)).toEqual(["putSession", "refreshTokens", "putSession"]);
});

test("keeps the pairing and retries when the refresh times out", async () => {
  services.server.expireAccessTokens();
  services.syncApi.setFault("lost_response", "refreshTokens");
  expect(await syncSession()).toMatchObject({ syncState: "failed", syncErrorCode: "timeout" });

  services.syncApi.setFault(null);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await getSession(services, sessionId)).toMatchObject({ syncState: "synced" });
});

test("uses a refreshed token that cannot be stored", async () => {
  services.server.expireAccessTokens();
  services.device.secureStorage.setFault("setItem", new Error("ENOSPC"));
  expect(await syncSession()).toMatchObject({ syncState: "synced" });
});

test("does not treat unreadable tokens as a revocation", async () => {
  services.device.secureStorage.setFault("getItem", new Error("Keychain is locked"));

  expect(await syncSession()).toMatchObject({ syncState: "failed", syncErrorCode: "tokens_unreadable" });
  expect(await services.pairingService.getPairing()).toMatchObject({ isRevoked: false });
});
