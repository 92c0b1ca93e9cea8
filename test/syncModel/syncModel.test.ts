import type { Action } from "./actions";
import { checkSchedules, INITIAL_ACTIONS, runSequentially } from "./checkSchedules";
import { assertRecovery } from "./recovery";
import { createSimulation } from "./simulation";

// Shrinking a counterexample repeats the schedule several hundred times.
jest.setTimeout(10 * 60_000);

test("keeps every invariant and recovers in random schedules of actions and faults", () => checkSchedules());

test("recovers from a crash after each statement, storage call and transfer from first launch to unpairing", async () => {
  const actions: Action[] = [
    ...INITIAL_ACTIONS,
    { type: "editStep", stepKey: "display" },
    { type: "takePhoto", lens: "front" },
    { type: "takePhoto", lens: "front" },
    { type: "cancelSession" },
    { type: "syncNow" },
    { type: "unpairDevice" },
  ];
  const uninterruptedSimulation = createSimulation();
  const totalEventCount = await runSequentially(uninterruptedSimulation, actions);
  uninterruptedSimulation.closeSimulation();
  expect(uninterruptedSimulation.listStoredSessions()).toMatchObject([{ status: "cancelled", missingPhotoIds: [] }]);
  expect(uninterruptedSimulation.state.snapshot.pairing).toBeNull();

  for (let eventCount = 1; eventCount <= totalEventCount; eventCount += 1) {
    const simulation = createSimulation();
    await runSequentially(simulation, actions, eventCount);
    await simulation.restartApp();
    await assertRecovery(simulation);
    simulation.closeSimulation();
  }
});
