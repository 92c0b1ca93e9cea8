import type { BatteryStatus } from "../../../src/shared/device/battery";
import { createObservableValue } from "./listeners";

export function createFakeBattery() {
  const status = createObservableValue<BatteryStatus>({ levelPercent: 76, chargingState: "not_charging" });
  return {
    subscribe: status.subscribeWithCurrentValue,
    getListenerCount: status.getListenerCount,
    setStatus: (changes: Partial<BatteryStatus>) => status.setValue({ ...status.getValue(), ...changes }),
  };
}
