import * as fc from "fast-check";
import { LENSES, STEP_KEYS } from "../../src/shared/domain/enums";
import type { Action } from "./actions";
import { NETWORK_FAULTS } from "./faultyNetwork";

const DAY_MS = 24 * 60 * 60_000;

/** An action, and the number of events that run before the next one. A small number leaves the action in flight. */
interface Step {
  action: Action;
  eventCount: number;
}

const eventCountArbitrary = fc.oneof(fc.constant(Infinity), fc.nat(12), fc.nat(40));
const storeIndexArbitrary = fc.constantFrom(0, 1);

function createStepsArbitrary(weight: number, actionArbitrary: fc.Arbitrary<Action>, precedingActions: Action[] = []) {
  const precedingSteps = precedingActions.map((action) => ({ action, eventCount: Infinity }));
  const arbitrary = fc
    .record({ action: actionArbitrary, eventCount: eventCountArbitrary })
    .map((step): Step[] => [...precedingSteps, step]);
  return { weight, arbitrary };
}

const pairingArbitrary = fc.record({ type: fc.constant("pairDevice"), storeIndex: storeIndexArbitrary });

const stepsArbitrary = fc.oneof(
  createStepsArbitrary(8, fc.constant({ type: "createSession" })),
  createStepsArbitrary(8, fc.record({ type: fc.constant("editStep"), stepKey: fc.constantFrom(...STEP_KEYS) })),
  createStepsArbitrary(3, fc.record({ type: fc.constantFrom("saveReadings", "saveConditionCheck") })),
  createStepsArbitrary(10, fc.record({ type: fc.constant("takePhoto"), lens: fc.constantFrom(...LENSES) })),
  createStepsArbitrary(6, fc.record({ type: fc.constantFrom("cancelSession", "completeSession") })),
  createStepsArbitrary(12, fc.record({ type: fc.constantFrom("syncNow", "enterForeground") })),
  createStepsArbitrary(2, fc.constant({ type: "listRemoteSessions" })),
  createStepsArbitrary(2, fc.constant({ type: "unpairDevice" })),
  createStepsArbitrary(4, pairingArbitrary),
  // Re-pairing needs a revocation that the app has noticed, which independent steps rarely produce.
  createStepsArbitrary(3, pairingArbitrary, [{ type: "revokePairings" }, { type: "listRemoteSessions" }]),
  createStepsArbitrary(
    3,
    fc.record({ type: fc.constantFrom("expireAccessTokens", "revokePairings", "losePhotoFile") }),
  ),
  createStepsArbitrary(3, fc.constant({ type: "deliverLateRequests" })),
  createStepsArbitrary(4, fc.constant({ type: "restartApp" })),
  createStepsArbitrary(1, fc.record({ type: fc.constant("reinstallApp"), keepsSecureStorage: fc.boolean() })),
  createStepsArbitrary(
    10,
    fc.record({
      type: fc.constant("advanceTime"),
      deltaMs: fc.constantFrom(1_000, 5_000, 30_000, 600_000, 4 * DAY_MS, 7 * DAY_MS),
    }),
  ),
  createStepsArbitrary(
    3,
    fc.record({
      type: fc.constant("shiftDeviceClock"),
      deltaMs: fc.constantFrom(0, -3_600_000, 30 * DAY_MS, -17_000 * DAY_MS),
    }),
  ),
  createStepsArbitrary(
    8,
    fc.record({
      type: fc.constantFrom("setOffline", "setDiskFull", "setTokensUnreadable"),
      isActive: fc.constantFrom(false, false, false, true),
    }),
  ),
);

export const scheduleArbitrary = fc.record({
  steps: fc.array(stepsArbitrary, { maxLength: 60, size: "max" }).map((stepLists) => stepLists.flat()),
  networkFaults: fc.array(fc.oneof({ weight: 2, arbitrary: fc.constant(null) }, fc.constantFrom(...NETWORK_FAULTS)), {
    maxLength: 60,
    size: "max",
  }),
  selectionOrder: fc.array(fc.nat(5), { maxLength: 11 }),
});
