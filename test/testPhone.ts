import type { SyncApi } from "../src/shared/api/syncApi";
import type { PairingKind } from "../src/shared/domain/enums";
import type { UploadProgress } from "../src/shared/domain/uploadProgress";
import { createServices, type Services } from "../src/shared/services/services";
import { createFakeDevice } from "./fakes/device/fakeDevice";
import { createFakeServer, type FakeStore } from "./fakes/fakeServer";
import { createFakeSyncApi } from "./fakes/fakeSyncApi";
import { createNodeSqlConnection } from "./nodeSqlConnection";

export interface TestPhoneOptions {
  store?: Partial<FakeStore>;
  pairingKind?: PairingKind;
  /** The database is in memory by default. */
  databasePath?: string;
}

const runningServices: Services[] = [];

afterEach(() => Promise.all(runningServices.splice(0).map(({ backgroundTasks }) => backgroundTasks.stopTasks())));

/** What outlives a launch of the app: the device, its database, and the server with one store. */
export function createTestPhone({ store, databasePath }: TestPhoneOptions = {}) {
  const server = createFakeServer();
  return {
    server,
    store: server.createStore(store),
    syncApi: createFakeSyncApi(server),
    device: createFakeDevice(),
    connection: createNodeSqlConnection(databasePath),
  };
}

export type TestPhone = ReturnType<typeof createTestPhone>;

type LaunchablePhone = Pick<TestPhone, "connection" | "device"> & { syncApi: SyncApi };

/** Starts the real services on `phone`, as a launch does. They are stopped after the test. */
export async function launchServices<Phone extends LaunchablePhone>(phone: Phone) {
  const progressReports: (UploadProgress | null)[] = [];
  const services = await createServices({
    ...phone,
    onChange: () => undefined,
    onUploadProgress: (progress) => progressReports.push(progress),
  });
  runningServices.push(services);
  await services.backgroundTasks.startTasks();
  return { ...phone, ...services, progressReports };
}

export type TestServices = Awaited<ReturnType<typeof launchServices<TestPhone>>>;

/** Pairs, waits for the sync that follows, and clears the request log. */
export async function pairWithStore(
  services: TestServices,
  store: FakeStore = services.store,
  pairingKind?: PairingKind,
) {
  const code = services.server.issueCode(store, { pairingKind });
  await services.pairingService.pairDevice({ code, technicianName: "Technician 07" });
  await services.syncEngine.syncNow();
  services.syncApi.requests.length = 0;
}

/** Returns running services on a paired phone with no request in flight. */
export async function createTestServices(options: TestPhoneOptions = {}) {
  const services = await launchServices(createTestPhone(options));
  await pairWithStore(services, services.store, options.pairingKind);
  return services;
}

/** Stops `services` and starts new ones on the same phone. */
export async function relaunchServices(services: TestServices): Promise<TestServices> {
  await services.backgroundTasks.stopTasks();
  return launchServices(services);
}

/** Revokes the current pairing on the server and lets the app notice. */
export async function revokePairing({ pairingService, server, syncEngine }: TestServices) {
  const pairing = await pairingService.getPairing();
  if (pairing !== null) server.revokePairings(pairing.storeId);
  await syncEngine.syncNow();
}

/** Returns the operation of each attempted request, in order. */
export function listOperations({ syncApi }: TestServices) {
  return syncApi.requests.map(({ operation }) => operation);
}
