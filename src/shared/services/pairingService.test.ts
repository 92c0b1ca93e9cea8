import type { Fault } from "../../../test/fakes/fakeSyncApi";
import { createCompletedSession, createOpenSession, getSession } from "../../../test/sessionBuilders";
import {
  createTestPhone,
  launchServices,
  listOperations,
  pairWithStore,
  relaunchServices,
  revokePairing,
  type TestServices,
} from "../../../test/testPhone";

let services: TestServices;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await launchServices(createTestPhone());
});

const getPairing = () => services.pairingService.getPairing();

async function switchToStore(store = services.server.createStore()) {
  await revokePairing(services);
  await pairWithStore(services, store);
}

describe("pairing", () => {
  const redeemCode = (code: string) => services.pairingService.pairDevice({ code, technicianName: " Dana " });

  test("stores the store's settings in SQLite and the tokens only in secure storage", async () => {
    const executeStatement = jest.spyOn(services.connection, "executeStatement");

    await redeemCode(services.server.issueCode(services.store));

    const [tokensJson = ""] = services.device.secureStorage.items.values();
    const { accessToken, refreshToken } = JSON.parse(tokensJson);
    expect(await getPairing()).toMatchObject({ ...services.store, technicianName: "Dana", isRevoked: false });
    expect(JSON.stringify(executeStatement.mock.calls)).not.toMatch(new RegExp(`${accessToken}|${refreshToken}`));
  });

  test("stays unpaired after an expired code", async () => {
    await expect(redeemCode(services.server.issueCode(services.store, { isExpired: true }))).rejects.toMatchObject({
      code: "code_invalid",
    });
    expect(await getPairing()).toBeNull();
  });

  test("needs a connection", async () => {
    services.device.networkMonitor.setConnected(false);
    await expect(pairWithStore(services)).rejects.toMatchObject({ code: "offline" });
  });

  test("accepts the same code after a lost response", async () => {
    const code = services.server.issueCode(services.store);
    services.syncApi.setFault("lost_response");
    await expect(redeemCode(code)).rejects.toMatchObject({ code: "timeout" });

    services.syncApi.setFault(null);
    await redeemCode(code);

    expect(await getPairing()).toMatchObject({ isRevoked: false });
  });

  test("never replaces an active pairing", async () => {
    await pairWithStore(services);
    await expect(pairWithStore(services, services.server.createStore())).rejects.toMatchObject({
      code: "already_paired",
    });
  });

  test("deletes tokens without a pairing row at launch", async () => {
    await services.device.secureStorage.setItem("gradebench.tokens", "{}");
    await relaunchServices(services);
    expect(services.device.secureStorage.items.size).toBe(0);
  });
});

describe("temporary files", () => {
  const getDeletionCount = () => services.device.temporaryFiles.getDeletionCount();

  test("are deleted once by an unpaired launch", () => {
    expect(getDeletionCount()).toBe(1);
  });

  test("are deleted once by a paired launch", async () => {
    await pairWithStore(services);
    const previousCount = getDeletionCount();

    await relaunchServices(services);

    expect(getDeletionCount()).toBe(previousCount + 1);
  });
});

describe("revocation and scope", () => {
  beforeEach(() => pairWithStore(services));

  test("sends no further request after a revocation", async () => {
    await createOpenSession(services);
    await revokePairing(services);

    await jest.advanceTimersByTimeAsync(600_000);

    expect(await services.syncEngine.syncNow()).toBe("revoked");
    expect(listOperations(services)).toEqual(["putSession"]);
  });

  test("lets the open session be finished while revoked, and uploads it after re-pairing", async () => {
    const id = await createOpenSession(services);
    await revokePairing(services);
    await services.sessionService.cancelSession(id, "Customer left");

    await services.pairingService.pairDevice({
      code: services.server.issueCode(services.store),
      technicianName: "Dana",
    });
    await jest.advanceTimersByTimeAsync(0);

    expect(await getSession(services, id)).toMatchObject({ status: "cancelled", syncState: "synced" });
  });

  test("neither shows nor uploads the first store's records under another store", async () => {
    const id = await createOpenSession(services);

    await switchToStore();

    expect(await services.sessionService.findOpenSession()).toBeNull();
    expect((await services.historyService.listLocalSessions()).items).toEqual([]);
    expect(await services.historyService.getSessionCounts()).toMatchObject({
      unsyncedCount: 0,
      outOfScopeCount: 1,
      todayCount: 0,
    });
    expect(await getSession(services, id)).toMatchObject({ syncState: "local", failureCount: 0 });
  });

  test("uploads a local record once its store is paired again", async () => {
    const id = await createOpenSession(services);
    await switchToStore();
    await createOpenSession(services);

    await switchToStore(services.store);

    expect(await services.sessionService.findOpenSession()).toMatchObject({ id, syncState: "synced" });
  });

  test("counts a pairing whose tokens are absent at launch as revoked", async () => {
    services.device.networkMonitor.setConnected(false);
    services.device.secureStorage.items.clear();
    await relaunchServices(services);
    expect(await getPairing()).toMatchObject({ isRevoked: true });
  });

  test("keeps a pairing whose tokens are unreadable at launch", async () => {
    services.device.secureStorage.setFault("getItem", new Error("Keychain is locked"));
    await relaunchServices(services);
    expect(await getPairing()).toMatchObject({ isRevoked: false });
  });

  test("keeps the records of a backup that is restored onto another device local", async () => {
    const id = await createOpenSession(services);
    services.device.systemInfo.setDeviceId(crypto.randomUUID());

    await pairWithStore(await relaunchServices(services));

    expect(await getSession(services, id)).toMatchObject({ syncState: "local" });
  });
});

describe("unpairing", () => {
  beforeEach(() => pairWithStore(services));

  async function expectRefusal(code: string, confirmedLossCount = 0) {
    await expect(services.pairingService.unpairDevice(confirmedLossCount)).rejects.toMatchObject({ code });
    expect(await getPairing()).not.toBeNull();
  }

  test("needs no open session, even with a confirmed loss", async () => {
    await createOpenSession(services);
    await expectRefusal("session_open", 1);
  });

  test("needs a connection", async () => {
    services.device.networkMonitor.setConnected(false);
    await expectRefusal("offline");
  });

  test.each<[Fault, string]>([
    ["lost_response", "timeout"],
    [{ status: 403 }, "unexpected_response"],
    [{ status: 500 }, "server_error"],
  ])("deletes nothing after %j", async (fault, code) => {
    services.syncApi.setFault(fault);
    await expectRefusal(code);
  });

  test("needs a confirmation that covers every local, failed and pending record", async () => {
    await createCompletedSession(services);
    await switchToStore();
    services.syncApi.setFault({ status: 500 }, "putSession");
    await createCompletedSession(services);
    await services.syncEngine.syncNow();
    await createCompletedSession(services);

    expect(await services.pairingService.checkUnpairing()).toBe(3);
    await expectRefusal("unsynced_records", 2);
    await services.pairingService.unpairDevice(3);
    expect(await services.historyService.getSessionCounts()).toMatchObject({ hasLocalSessions: false });
  });

  test.each<[string, () => unknown]>([
    ["an unnoticed revocation", () => services.server.revokePairings(services.store.storeId)],
    ["a known revocation", () => revokePairing(services)],
    ["an expired access token", () => services.server.expireAccessTokens()],
    ["unreadable tokens", () => services.device.secureStorage.setFault("getItem", new Error("Cannot decrypt"))],
  ])("succeeds with %s", async (_condition, arrangeCondition) => {
    await arrangeCondition();

    await services.pairingService.unpairDevice();

    expect(await getPairing()).toBeNull();
    expect(services.device.secureStorage.items.size).toBe(0);
  });

  test("discards the response of a refresh in flight", async () => {
    const { pairingService, server, syncApi, syncEngine } = services;
    server.expireAccessTokens();
    syncApi.setFault({ delayMs: 10_000 }, "refreshTokens");
    const syncResult = syncEngine.syncNow();
    await jest.advanceTimersByTimeAsync(0);
    syncApi.setFault(null);

    await pairingService.unpairDevice();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await syncResult).toBe("cancelled");
    expect(services.device.secureStorage.items.size).toBe(0);
  });

  test("refuses a new session while it runs", async () => {
    let creation: Promise<unknown> | undefined;
    services.syncApi.onNextRequest(
      "unpairDevice",
      () => (creation = Promise.allSettled([createOpenSession(services)])),
    );

    await services.pairingService.unpairDevice();

    expect(await creation).toMatchObject([{ reason: { code: "cancelled" } }]);
  });
});
