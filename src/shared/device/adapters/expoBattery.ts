import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from "expo-battery";
import type { Battery, BatteryStatus, ChargingState } from "../battery";
import { pollStatus } from "./polling";

const CHARGING_STATES: Record<BatteryState, ChargingState> = {
  [BatteryState.UNKNOWN]: "unknown",
  [BatteryState.CHARGING]: "charging",
  [BatteryState.FULL]: "charging",
  [BatteryState.UNPLUGGED]: "not_charging",
  // Android only: a cable is connected, but the battery takes no charge.
  [BatteryState.NOT_CHARGING]: "not_charging",
};

const UNKNOWN_STATUS: BatteryStatus = { levelPercent: null, chargingState: "unknown" };

async function readStatus(): Promise<BatteryStatus> {
  const [level, state] = await Promise.all([getBatteryLevelAsync(), getBatteryStateAsync()]);
  return { levelPercent: level < 0 ? null : Math.round(level * 100), chargingState: CHARGING_STATES[state] };
}

export function createExpoBattery(): Battery {
  // Both systems send level events too rarely for a live display.
  return { subscribe: (listener) => pollStatus(readStatus, UNKNOWN_STATUS, listener) };
}
