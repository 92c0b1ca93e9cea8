import { createNodeSqlConnection } from "../../../test/nodeSqlConnection";
import { createCompletedSession, createOpenSession } from "../../../test/sessionBuilders";
import { createTestServices, pairWithStore, relaunchServices, type TestServices } from "../../../test/testPhone";

let services: TestServices;

beforeEach(async () => {
  // 23:30 in the store's zone.
  jest.useFakeTimers({ now: Date.parse("2027-02-01T05:30:00Z") });
  services = await createTestServices();
});

async function syncAndReinstall() {
  await services.syncEngine.syncNow();
  services = await relaunchServices({ ...services, connection: createNodeSqlConnection() });
  await pairWithStore(services);
}

test("lists the records that only the server has, without copying them", async () => {
  const id = await createCompletedSession(services);
  await syncAndReinstall();
  await createCompletedSession(services);
  await services.syncEngine.syncNow();

  const { items } = await services.historyService.listRemoteOnlySessions();

  expect(items).toMatchObject([{ id, recordNumber: 1, offerAmount: 12000, currencyExponent: 2, syncState: "synced" }]);
  expect(await services.sessionService.findSession(id)).toBeNull();
});

test("does not count a session that was open before a reinstall as open", async () => {
  await createOpenSession(services);
  await syncAndReinstall();

  expect((await services.historyService.listRemoteOnlySessions()).items).toMatchObject([{ status: "in_progress" }]);
  expect(await services.sessionService.findOpenSession()).toBeNull();
});

test("does not report a remote record as synced while the server lacks its photos", async () => {
  await createCompletedSession(services, { hasPhotos: true });
  services.syncApi.setFault({ status: 500 }, "uploadPhoto");
  await syncAndReinstall();

  expect((await services.historyService.listRemoteOnlySessions()).items).toMatchObject([
    { syncState: "failed", syncErrorCode: "photo_missing" },
  ]);
});

test("counts today's sessions from the store's midnight", async () => {
  await createCompletedSession(services);
  jest.setSystemTime(Date.now() + 60 * 60_000);
  await createOpenSession(services);

  expect(await services.historyService.getSessionCounts()).toMatchObject({ todayCount: 1, unsyncedCount: 2 });
});
