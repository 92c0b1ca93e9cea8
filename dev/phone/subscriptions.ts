import type { HardwareState } from "../hardware/hardwareState";
import { simulatedHardware, type HardwareActions } from "../hardware/simulatedHardware";

// `simulatedHardware` can belong to the parent window and outlive this document, so both functions end their
// subscription on "pagehide".

/** Calls `listener` with the current state and then on each change. */
export function observeState(listener: (state: HardwareState, previousState: HardwareState) => void): void {
  listener(simulatedHardware.getState(), simulatedHardware.getState());
  window.addEventListener("pagehide", simulatedHardware.subscribe(listener));
}

export function observeActions(handlers: Partial<HardwareActions>): void {
  window.addEventListener("pagehide", simulatedHardware.subscribeToActions(handlers));
}
