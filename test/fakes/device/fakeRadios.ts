import type { BluetoothState, RadioStatus } from "../../../src/shared/device/radios";
import { createFaults } from "./faults";
import { createObservableValue } from "./listeners";

export function createFakeRadios() {
  const status = createObservableValue<RadioStatus>({ wifi: "connected", cellular: "unknown" });
  const { setFault, applyFault } = createFaults<"checkBluetooth">();
  let bluetoothState: BluetoothState = "on";
  let bluetoothCheckCount = 0;
  return {
    subscribe: status.subscribeWithCurrentValue,
    checkBluetooth(signal: AbortSignal) {
      bluetoothCheckCount += 1;
      return new Promise<BluetoothState>((resolve) => {
        signal.addEventListener("abort", () => resolve("unknown"));
        applyFault("checkBluetooth").then(
          () => resolve(bluetoothState),
          () => resolve("unknown"),
        );
      });
    },
    setFault,
    getListenerCount: status.getListenerCount,
    setStatus: status.setValue,
    setBluetoothState(state: BluetoothState) {
      bluetoothState = state;
    },
    getBluetoothCheckCount: () => bluetoothCheckCount,
  };
}
