import assert from "node:assert/strict";
import { STEP_KEYS, type Lens, type StepKey } from "../../src/shared/domain/enums";
import type { Services } from "../../src/shared/services/services";
import { CAPTURED_IMAGE } from "../sessionBuilders";
import type { Simulation } from "./simulation";

type SessionAction =
  | { type: "editStep"; stepKey: StepKey }
  | { type: "takePhoto"; lens: Lens }
  | { type: "saveReadings" | "saveConditionCheck" | "completeSession" | "cancelSession" };

type AppAction =
  | { type: "pairDevice"; storeIndex: 0 | 1 }
  | { type: "createSession" | "syncNow" | "listRemoteSessions" | "unpairDevice" };

type EnvironmentAction =
  | { type: "advanceTime" | "shiftDeviceClock"; deltaMs: number }
  | { type: "setOffline" | "setDiskFull" | "setTokensUnreadable"; isActive: boolean }
  | { type: "reinstallApp"; keepsSecureStorage: boolean }
  | { type: "restartApp" | "enterForeground" | "losePhotoFile" }
  | { type: "deliverLateRequests" | "expireAccessTokens" | "revokePairings" };

export type Action = SessionAction | AppAction | EnvironmentAction;

function findDocument({ state }: Simulation, sessionId: string) {
  return state.snapshot.records.find(({ document }) => document.id === sessionId)?.document;
}

export function pairDevice({ server, stores }: Simulation, { pairingService }: Services, storeIndex: 0 | 1) {
  return pairingService.pairDevice({ code: server.issueCode(stores[storeIndex]), technicianName: "Technician 07" });
}

/** Each evaluation gets a unique label, by which a duplicate on the server is detected. */
export function createSession({ sessionService }: Services) {
  return sessionService.createSession({ deviceLabel: crypto.randomUUID(), serial: "004400001234564" });
}

export async function completeSession(simulation: Simulation, { sessionService }: Services, sessionId: string) {
  for (const stepKey of STEP_KEYS) {
    const step = findDocument(simulation, sessionId)?.steps.find((candidate) => candidate.stepKey === stepKey);
    if (!step?.result) await sessionService.saveStepResult(sessionId, stepKey, { result: "pass" });
  }
  await sessionService.saveGrade(sessionId, "B");
  await sessionService.saveDraft(sessionId, { offerText: "120" });
  await sessionService.completeSession(sessionId);
  assert.equal(findDocument(simulation, sessionId)?.status, "completed", "An acknowledged completion is not stored");
}

async function editStep(simulation: Simulation, { sessionService }: Services, sessionId: string, stepKey: StepKey) {
  const note = crypto.randomUUID();
  await sessionService.saveStepResult(sessionId, stepKey, { result: "fail", note });
  const isStored = findDocument(simulation, sessionId)?.steps.some((step) => step.note === note);
  assert.ok(isStored, "An acknowledged edit is not stored");
}

export async function unpairDevice({ history: { confirmedLossCounts } }: Simulation, { pairingService }: Services) {
  const lossCount = await pairingService.checkUnpairing();
  confirmedLossCounts.push(lossCount);
  try {
    await pairingService.unpairDevice(lossCount);
  } finally {
    confirmedLossCounts.splice(confirmedLossCounts.indexOf(lossCount), 1);
  }
}

async function runUserAction(simulation: Simulation, services: Services, action: SessionAction | AppAction) {
  const { historyService, photoService, sessionService, syncEngine } = services;
  const sessionId = simulation.state.sessionId ?? "unknown-session";
  switch (action.type) {
    case "pairDevice":
      return pairDevice(simulation, services, action.storeIndex);
    case "unpairDevice":
      return unpairDevice(simulation, services);
    case "syncNow":
      return syncEngine.syncNow();
    case "listRemoteSessions":
      return historyService.listRemoteOnlySessions();
    case "createSession":
      return createSession(services);
    case "editStep":
      return editStep(simulation, services, sessionId, action.stepKey);
    case "saveReadings":
      return sessionService.saveReadings(sessionId, "motion", { shakeCount: Date.now() });
    case "saveConditionCheck":
      return sessionService.saveConditionCheck(sessionId, "housing", "fail");
    case "takePhoto":
      return photoService.savePhoto(sessionId, action.lens, CAPTURED_IMAGE);
    case "completeSession":
      return completeSession(simulation, services, sessionId);
    case "cancelSession":
      return sessionService.cancelSession(sessionId, "Customer left");
  }
}

function losePhotoFile({ device, history }: Simulation) {
  const localPath = [...device.photoStorage.photos.keys()].at(-1);
  if (localPath === undefined) return;
  device.photoStorage.photos.delete(localPath);
  history.lostLocalPaths.add(localPath);
}

/** Applies a change of the environment, or starts a user's action without waiting for it. */
export async function startAction(simulation: Simulation, action: Action) {
  const { device, network, server, state, stores } = simulation;
  switch (action.type) {
    case "advanceTime":
      return simulation.timers.tick(action.deltaMs);
    case "shiftDeviceClock":
      return device.systemInfo.setTimeMs(Date.now() + action.deltaMs);
    case "setOffline":
      return device.networkMonitor.setConnected(!action.isActive);
    case "setDiskFull":
      return simulation.setDiskFull(action.isActive);
    case "setTokensUnreadable":
      return device.secureStorage.setFault("getItem", action.isActive ? new Error("Keychain is locked") : null);
    case "restartApp":
      return simulation.restartApp();
    case "reinstallApp":
      return simulation.reinstallApp(action.keepsSecureStorage);
    case "enterForeground":
      device.appLifecycle.setInForeground(false);
      return device.appLifecycle.setInForeground(true);
    case "losePhotoFile":
      return losePhotoFile(simulation);
    case "deliverLateRequests":
      return network.deliverLateRequests();
    case "expireAccessTokens":
      return server.expireAccessTokens();
    case "revokePairings":
      return stores.forEach(({ storeId }) => server.revokePairings(storeId));
    default:
      // The launch screen accepts no input.
      if (state.services !== null) simulation.startOperation(runUserAction(simulation, state.services, action));
  }
}
