import { createStore, type StoreApi } from "zustand";
import { persist } from "zustand/middleware";
import type { ReportedButton } from "../../src/shared/device/hardwareButtons";
import type { Unsubscribe } from "../../src/shared/domain/subscription";
import { createListeners } from "../../test/fakes/device/listeners";
import { createDefaultState, type HardwareState } from "./hardwareState";

export interface HardwareActions {
  shakeDevice(): void;
  pressButton(button: ReportedButton): void;
  openUrl(url: string): void;
  openSettings(): void;
  relaunchApp(): void;
}

interface SimulatedHardware extends StoreApi<HardwareState>, HardwareActions {
  subscribeToActions(handlers: Partial<HardwareActions>): Unsubscribe;
}

declare global {
  interface Window {
    simulatedHardware?: SimulatedHardware;
  }
}

function createSimulatedHardware(): SimulatedHardware {
  const store = createStore(persist(createDefaultState, { name: "simulatedHardware" }));
  const { subscribe, notifyAll } = createListeners<Partial<HardwareActions>>();
  return {
    ...store,
    subscribeToActions: subscribe,
    shakeDevice: () => notifyAll((handlers) => handlers.shakeDevice?.()),
    pressButton: (button) => notifyAll((handlers) => handlers.pressButton?.(button)),
    openUrl: (url) => notifyAll((handlers) => handlers.openUrl?.(url)),
    openSettings: () => notifyAll((handlers) => handlers.openSettings?.()),
    relaunchApp: () => notifyAll((handlers) => handlers.relaunchApp?.()),
  };
}

/** One instance for each tab: the phone view in an iframe takes the instance of the panel around it. */
export const simulatedHardware = window.parent.simulatedHardware ?? createSimulatedHardware();

window.simulatedHardware = simulatedHardware;
