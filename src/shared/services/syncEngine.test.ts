import type { Fault } from "../../../test/fakes/fakeSyncApi";
import { createCompletedSession, createOpenSession, getSession } from "../../../test/sessionBuilders";
import { createTestServices, listOperations, relaunchServices, type TestServices } from "../../../test/testPhone";

let services: TestServices;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await createTestServices();
});

const getSyncState = async (id: string) => (await getSession(services, id)).syncState;

async function createFailedSession() {
  const id = await createCompletedSession(services);
  services.syncApi.setFault({ status: 500 });
  await services.syncEngine.syncNow();
  return id;
}

describe("order", () => {
  test("uploads oldest first, each document before its photos", async () => {
    const firstId = await createCompletedSession(services, { hasPhotos: true });
    const secondId = await createOpenSession(services);

    await services.syncEngine.syncNow();

    expect(services.syncApi.requests).toEqual([
      { operation: "putSession", sessionId: firstId },
      { operation: "uploadPhoto", sessionId: firstId },
      { operation: "uploadPhoto", sessionId: firstId },
      { operation: "putSession", sessionId: secondId },
    ]);
    expect(await getSession(services, secondId)).toMatchObject({ syncState: "synced", recordNumber: 2 });
  });

  test("runs one upload at a time", async () => {
    await createOpenSession(services);
    services.syncApi.setFault({ delayMs: 10_000 });
    await jest.advanceTimersByTimeAsync(1_000);

    void services.syncEngine.syncNow();
    await jest.advanceTimersByTimeAsync(9_000);

    expect(listOperations(services)).toEqual(["putSession"]);
  });

  test("uploads an open session once, a second after its last edit", async () => {
    const id = await createOpenSession(services);
    await jest.advanceTimersByTimeAsync(900);
    await services.sessionService.saveGrade(id, "A");

    await jest.advanceTimersByTimeAsync(999);
    expect(listOperations(services)).toEqual([]);
    await jest.advanceTimersByTimeAsync(1);
    expect(listOperations(services)).toEqual(["putSession"]);
  });

  test("keeps a session that is edited during its upload pending until the edit is uploaded", async () => {
    const id = await createOpenSession(services);
    services.syncApi.onNextRequest("putSession", () => services.sessionService.saveGrade(id, "A"));

    await services.syncEngine.syncNow();
    expect(await getSyncState(id)).toBe("pending");
    await jest.advanceTimersByTimeAsync(1_000);
    expect(await getSyncState(id)).toBe("synced");
  });
});

describe("triggers", () => {
  test("attempts nothing while offline, and uploads on reconnection", async () => {
    services.device.networkMonitor.setConnected(false);
    const id = await createCompletedSession(services);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await services.syncEngine.syncNow()).toBe("offline");
    expect([await getSyncState(id), listOperations(services)]).toEqual(["pending", []]);

    services.device.networkMonitor.setConnected(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(await getSyncState(id)).toBe("synced");
  });

  test.each<[string, () => unknown]>([
    ["a restart", () => relaunchServices(services)],
    ["a return to the foreground", () => [false, true].forEach(services.device.appLifecycle.setInForeground)],
    ["a reconnection", () => [false, true].forEach(services.device.networkMonitor.setConnected)],
    ["Sync now", () => services.syncEngine.syncNow()],
  ])("retries a record that got 500 at once after %s", async (_trigger, startSync) => {
    const id = await createFailedSession();
    services.syncApi.setFault(null);

    await startSync();
    await jest.advanceTimersByTimeAsync(0);

    expect(await getSyncState(id)).toBe("synced");
  });

  test("counts simultaneous triggers as one attempt", async () => {
    const id = await createOpenSession(services);
    services.syncApi.setFault("lost_request");

    await Promise.all([services.syncEngine.syncNow(), services.syncEngine.syncNow(), services.syncEngine.syncNow()]);

    expect((await getSession(services, id)).failureCount).toBe(1);
  });

  test("leaves no timer or listener after stopping", async () => {
    await createFailedSession();
    const { appLifecycle, networkMonitor } = services.device;

    await services.backgroundTasks.stopTasks();

    expect([jest.getTimerCount(), appLifecycle.getListenerCount(), networkMonitor.getListenerCount()]).toEqual([
      0, 0, 0,
    ]);
  });
});

describe("failures", () => {
  test.each<[Fault, string]>([
    ["lost_request", "no_response"],
    ["lost_response", "timeout"],
    [{ status: 200 }, "unexpected_response"],
    [{ status: 403 }, "unexpected_response"],
    [{ status: 403, problemCode: "forbidden" }, "rejected"],
    [{ status: 409, problemCode: "session_conflict" }, "conflict"],
    [{ status: 429, problemCode: "rate_limited" }, "rate_limited"],
    [{ status: 500 }, "server_error"],
  ])("stores %j as the failure %s and keeps the pairing", async (fault, syncErrorCode) => {
    const id = await createOpenSession(services);
    services.syncApi.setFault(fault);

    await services.syncEngine.syncNow();

    expect(await getSession(services, id)).toMatchObject({ syncState: "failed", syncErrorCode });
    expect(await services.pairingService.getPairing()).toMatchObject({ isRevoked: false });
  });

  test("retries after 30 seconds, 2 minutes and then every 10 minutes", async () => {
    const id = await createFailedSession();

    for (const [index, delayMs] of [30_000, 120_000, 600_000, 600_000].entries()) {
      expect((await getSession(services, id)).nextRetryAt).toBe(new Date(Date.now() + delayMs).toISOString());
      await jest.advanceTimersByTimeAsync(delayMs - 1);
      expect(listOperations(services)).toHaveLength(index + 1);
      await jest.advanceTimersByTimeAsync(1);
      expect(listOperations(services)).toHaveLength(index + 2);
    }
  });

  test("retries on time after the device clock is set back", async () => {
    const id = await createFailedSession();
    services.syncApi.setFault(null);
    services.device.systemInfo.setTimeMs(Date.parse("1980-01-06"));

    await jest.advanceTimersByTimeAsync(30_000);

    expect(await getSyncState(id)).toBe("synced");
  });

  test("uploads a later record after an earlier one fails", async () => {
    const firstId = await createFailedSession();
    const secondId = await createOpenSession(services);
    services.syncApi.onNextRequest("putSession", () => services.syncApi.setFault(null));

    await services.syncEngine.syncNow();

    expect([await getSyncState(firstId), await getSyncState(secondId)]).toEqual(["failed", "synced"]);
  });

  test("gets every record and photo to the server while the disk is full", async () => {
    await createCompletedSession(services, { hasPhotos: true });
    await createOpenSession(services, { hasPhotos: true });
    services.connection.setWriteError(new Error("database or disk is full"));

    expect(await services.syncEngine.syncNow()).toBe("storage_full");

    expect(services.server.listStoredSessions(services.store.storeId)).toMatchObject([
      { missingPhotoIds: [] },
      { missingPhotoIds: [] },
    ]);
  });

  test("marks a record as synced on the retry after space is freed", async () => {
    const id = await createOpenSession(services);
    services.connection.setWriteError(new Error("database or disk is full"));
    await jest.advanceTimersByTimeAsync(1_000);

    services.connection.setWriteError(null);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await getSession(services, id)).toMatchObject({ syncState: "synced", recordNumber: 1 });
  });
});
