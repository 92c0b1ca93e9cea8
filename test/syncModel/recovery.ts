import assert from "node:assert/strict";
import { getErrorCode } from "../../src/shared/domain/appError";
import type { Services } from "../../src/shared/services/services";
import { completeSession, createSession, pairDevice, startAction, unpairDevice } from "./actions";
import { EMPTY_SNAPSHOT, isInScope, listOpenRecords, type DeviceSnapshot } from "./deviceSnapshot";
import { assertServerHasDocument } from "./invariants";
import type { Simulation } from "./simulation";

const MAX_RETRY_DELAY_MS = 10 * 60_000;

/** Rejects when `operation` fails, or is still pending after every event has run. */
async function runToCompletion<Result>(simulation: Simulation, operation: Promise<Result>) {
  let isSettled = false;
  void Promise.allSettled([operation]).then(() => (isSettled = true));
  await simulation.runEvents();
  assert.ok(isSettled, "An operation is deadlocked");
  return operation;
}

async function runTimers(simulation: Simulation) {
  await simulation.runEvents();
  simulation.timers.tick(MAX_RETRY_DELAY_MS);
  await simulation.runEvents();
}

async function stopFaults(simulation: Simulation) {
  simulation.network.setFaults([]);
  await startAction(simulation, { type: "deliverLateRequests" });
  for (const type of ["setDiskFull", "setTokensUnreadable", "setOffline"] as const) {
    await startAction(simulation, { type, isActive: false });
  }
  // Lets the requests that already have a fault fail.
  await runTimers(simulation);
}

/** The app's own timers must be enough: nothing here starts a sync. */
async function assertConvergence(simulation: Simulation) {
  await runTimers(simulation);
  const { snapshot } = simulation.state;
  if (snapshot.pairing?.isRevoked) return;
  for (const record of snapshot.records.filter((candidate) => isInScope(candidate, snapshot))) {
    const missingPhotoIds = assertServerHasDocument(record, simulation.listStoredSessions());
    if (missingPhotoIds.length === 0) {
      assert.equal(record.syncState, "synced", "A record is unsynced after the faults have stopped");
    } else {
      const areFilesLost = missingPhotoIds.every((id) => simulation.history.lostLocalPaths.has(`${id}.jpg`));
      assert.ok(areFilesLost, "The server lacks a photo whose file exists");
      assert.notEqual(record.document.status, "in_progress", "An open session keeps a photo that has no file");
      assert.equal(record.syncErrorCode, "photo_missing", "A record does not report its missing photo");
    }
  }
}

async function completeOpenSession(simulation: Simulation, services: Services) {
  for (const { document } of listOpenRecords(simulation.state.snapshot)) {
    await runToCompletion(simulation, completeSession(simulation, services, document.id)).catch((error: unknown) => {
      // The first attempt drops a photo without a file and offers a retake.
      if (getErrorCode(error) !== "photo_missing") throw error;
      return runToCompletion(simulation, completeSession(simulation, services, document.id));
    });
  }
}

function needsPairing({ pairing, records }: DeviceSnapshot, storeId: string) {
  const hasUnfinishedWork = records.some(
    ({ document, syncState }) =>
      document.storeId === storeId && (syncState === "local" || document.status === "in_progress"),
  );
  return pairing === null || pairing.isRevoked || hasUnfinishedWork;
}

async function switchToStore(simulation: Simulation, services: Services, storeIndex: 0 | 1) {
  await startAction(simulation, { type: "revokePairings" });
  await runToCompletion(simulation, services.syncEngine.syncNow());
  await runToCompletion(simulation, pairDevice(simulation, services, storeIndex));
}

/** Stops the faults, and asserts that each store gets its records and that the technician can finish, start and unpair. */
export async function assertRecovery(simulation: Simulation) {
  await stopFaults(simulation);
  await assertConvergence(simulation);
  const { device, state, stores } = simulation;
  const { services } = state;
  assert.ok(services, "The app did not launch");
  await completeOpenSession(simulation, services);
  await runToCompletion(simulation, services.syncEngine.syncNow());

  for (const storeIndex of [0, 1] as const) {
    if (!needsPairing(state.snapshot, stores[storeIndex].storeId)) continue;
    await switchToStore(simulation, services, storeIndex);
    await completeOpenSession(simulation, services);
    await assertConvergence(simulation);
  }

  const { id } = await runToCompletion(simulation, createSession(services));
  await runToCompletion(simulation, services.sessionService.cancelSession(id, "Customer left"));
  await assertConvergence(simulation);

  await runToCompletion(simulation, unpairDevice(simulation, services));
  assert.deepEqual(state.snapshot, EMPTY_SNAPSHOT, "Rows are left after unpairing");
  assert.equal(device.photoStorage.photos.size, 0, "Photo files are left after unpairing");
  assert.equal(device.secureStorage.items.size, 0, "Tokens are left after unpairing");
}
