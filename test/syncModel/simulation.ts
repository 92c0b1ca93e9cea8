import assert from "node:assert/strict";
import { install as installFakeTimers } from "@sinonjs/fake-timers";
import { getErrorCode } from "../../src/shared/domain/appError";
import { createServices, type Services } from "../../src/shared/services/services";
import { createFakeDevice } from "../fakes/device/fakeDevice";
import { createFakeAppLifecycle } from "../fakes/device/fakeAppLifecycle";
import { createFakeNetworkMonitor } from "../fakes/device/fakeNetworkMonitor";
import { createFakeServer } from "../fakes/fakeServer";
import { createNodeSqlConnection } from "../nodeSqlConnection";
import { createSnapshotReader, EMPTY_SNAPSHOT, listOpenRecords, type DeviceSnapshot } from "./deviceSnapshot";
import { createEventQueue } from "./eventQueue";
import { createFaultyNetwork } from "./faultyNetwork";
import {
  checkDeviceState,
  checkDeviceTransition,
  checkPhotoFiles,
  checkServerState,
  createHistory,
} from "./invariants";

/** The real services on real SQLite, with the invariants checked after every event. Fakes the global timers. */
export function createSimulation(selectionOrder: number[] = []) {
  const timers = installFakeTimers({
    now: Date.parse("2027-03-02T16:00:00Z"),
    toFake: ["Date", "setTimeout", "clearTimeout"],
  });
  const server = createFakeServer();
  const stores = [server.createStore(), server.createStore({ currency: "JPY", currencyExponent: 0 })] as const;
  const queue = createEventQueue(selectionOrder);
  const network = createFaultyNetwork(server, queue, () => (hasServerChanged = true));
  const device = createFakeDevice();
  const history = createHistory();
  const unexpectedErrors: unknown[] = [];
  let connection = createNodeSqlConnection();
  let readChangedSnapshot = createSnapshotReader(connection.database);
  let hasServerChanged = false;

  const state = {
    /** Null while the app is launching. */
    services: null as Services | null,
    snapshot: EMPTY_SNAPSHOT,
    /** The session that was last open. It is kept afterwards, so that edits also arrive too late. */
    sessionId: null as string | null,
  };

  const listStoredSessions = () => stores.flatMap(({ storeId }) => server.listStoredSessions(storeId));

  /** Returns a copy of `target` whose asynchronous methods run through the event queue. */
  function enqueueMethods<Target extends object>(target: Target): Target {
    const entries = Object.entries(target).map(([name, method]) => [
      name,
      (...parameters: unknown[]) => queue.enqueueEvent(() => method(...parameters)),
    ]);
    return Object.fromEntries(entries);
  }

  function checkRevocation({ pairing }: DeviceSnapshot) {
    if (pairing?.isRevoked && !state.snapshot.pairing?.isRevoked) {
      const [tokensJson] = device.secureStorage.items.values();
      assert.ok(tokensJson, "An active pairing lost its tokens");
      const { refreshToken } = JSON.parse(tokensJson);
      assert.throws(() => server.routes.refreshTokens(refreshToken), Error, "A valid pairing was marked as revoked");
    }
  }

  function checkInvariants() {
    if (hasServerChanged) checkServerState(listStoredSessions(), history);
    hasServerChanged = false;
    const snapshot = readChangedSnapshot();
    if (snapshot !== null) {
      checkDeviceState(snapshot, listStoredSessions());
      checkDeviceTransition(state.snapshot, snapshot, history);
      checkRevocation(snapshot);
      state.snapshot = snapshot;
      state.sessionId = listOpenRecords(snapshot)[0]?.document.id ?? state.sessionId;
    }
    checkPhotoFiles(state.snapshot, device.photoStorage.photos, history);
  }

  /** Returns the number of events that ran. */
  async function runEvents(maxCount = Infinity) {
    const eventCount = await queue.runEvents(maxCount, checkInvariants);
    checkInvariants();
    assert.deepEqual(network.documentRefusals, [], "The server refused a session document");
    if (unexpectedErrors.length > 0) throw unexpectedErrors[0];
    return eventCount;
  }

  /** Lets `operation` continue in the background. It may fail, but only with an error that the app can explain. */
  function startOperation(operation: Promise<unknown>) {
    operation.catch((error: unknown) => getErrorCode(error) === "unknown" && unexpectedErrors.push(error));
  }

  async function launchApp() {
    const services = await createServices({
      connection: enqueueMethods(connection),
      device: {
        ...device,
        photoStorage: enqueueMethods(device.photoStorage),
        secureStorage: enqueueMethods(device.secureStorage),
        temporaryFiles: enqueueMethods(device.temporaryFiles),
      },
      syncApi: network.createSyncApi(),
      onChange: () => undefined,
      onUploadProgress: () => undefined,
    });
    await services.backgroundTasks.startTasks();
    state.services = services;
  }

  /** Ends the process without any cleanup: its calls, timers, listeners and open transaction are lost. */
  async function killApp() {
    const isConnected = await device.networkMonitor.isConnected();
    queue.discardEvents();
    // Clearing the timers also resets the fake clock.
    const timeMs = Date.now();
    timers.reset();
    timers.setSystemTime(timeMs);
    device.appLifecycle = createFakeAppLifecycle();
    device.networkMonitor = createFakeNetworkMonitor();
    device.networkMonitor.setConnected(isConnected);
    if (connection.database.isTransaction) connection.database.exec("ROLLBACK");
    history.confirmedLossCounts.length = 0;
    state.services = null;
  }

  startOperation(launchApp());

  return {
    device,
    history,
    network,
    server,
    state,
    stores,
    timers,
    listStoredSessions,
    runEvents,
    startOperation,

    async restartApp() {
      await killApp();
      startOperation(launchApp());
    },

    /** The Keychain outlives an uninstall on iOS. Android's secure storage does not. */
    async reinstallApp(keepsSecureStorage: boolean) {
      await killApp();
      connection.database.close();
      connection = createNodeSqlConnection();
      readChangedSnapshot = createSnapshotReader(connection.database);
      state.snapshot = EMPTY_SNAPSHOT;
      device.photoStorage.photos.clear();
      if (!keepsSecureStorage) device.secureStorage.items.clear();
      startOperation(launchApp());
    },

    setDiskFull(isFull: boolean) {
      const error = isFull ? new Error("database or disk is full") : null;
      connection.setWriteError(error);
      device.photoStorage.setFault("savePhoto", error);
      device.secureStorage.setFault("setItem", error);
    },

    closeSimulation() {
      timers.uninstall();
      connection.database.close();
    },
  };
}

export type Simulation = ReturnType<typeof createSimulation>;
