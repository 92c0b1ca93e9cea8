import * as fc from "fast-check";
import { startAction, type Action } from "./actions";
import { assertRecovery } from "./recovery";
import { scheduleArbitrary } from "./schedule";
import { createSimulation, type Simulation } from "./simulation";

const SCHEDULE_COUNT = Number(process.env.SYNC_MODEL_SCHEDULE_COUNT || 60);
const SEED = Number(process.env.SYNC_MODEL_SEED || 1);

export const INITIAL_ACTIONS: Action[] = [{ type: "pairDevice", storeIndex: 0 }, { type: "createSession" }];

/** Runs the launch and then each action to its end, until `maxEventCount` events have run. Returns their number. */
export async function runSequentially(simulation: Simulation, actions: Action[], maxEventCount = Infinity) {
  let eventCount = await simulation.runEvents(maxEventCount);
  for (const action of actions) {
    if (eventCount === maxEventCount) break;
    await startAction(simulation, action);
    eventCount += await simulation.runEvents(maxEventCount - eventCount);
  }
  return eventCount;
}

/** Rejects with the smallest schedule that fast-check finds to violate an invariant. */
export function checkSchedules() {
  const property = fc.property(scheduleArbitrary, async ({ steps, networkFaults, selectionOrder }) => {
    const simulation = createSimulation(selectionOrder);
    try {
      await runSequentially(simulation, INITIAL_ACTIONS);
      simulation.network.setFaults(networkFaults);
      for (const { action, eventCount } of steps) {
        await startAction(simulation, action);
        await simulation.runEvents(eventCount);
      }
      await assertRecovery(simulation);
    } finally {
      simulation.closeSimulation();
    }
  });
  return fc.assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT });
}

// Long runs start this file with tsx, because the model is several times slower in Jest's sandbox.
if (require.main === module) {
  void checkSchedules().then(() => console.log(`${SCHEDULE_COUNT} schedules of seed ${SEED} passed`));
}
