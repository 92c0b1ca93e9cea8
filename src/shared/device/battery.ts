import type { Unsubscribe } from "../domain/subscription";

export type ChargingState = "charging" | "not_charging" | "unknown";

export interface BatteryStatus {
  /** An integer from 0 to 100, or null when the system reports no level. */
  levelPercent: number | null;
  chargingState: ChargingState;
}

export interface Battery {
  /** Calls `listener` with the first status and then on each change. A failed read is an unknown status. */
  subscribe(listener: (status: BatteryStatus) => void): Unsubscribe;
}
