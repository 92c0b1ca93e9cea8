import type { Unsubscribe } from "../domain/subscription";

export type TransportState = "connected" | "not_connected" | "unknown";

/** The system reports only the active transport, so `cellular` is "unknown" while Wi-Fi is connected. */
export interface RadioStatus {
  wifi: TransportState;
  cellular: TransportState;
}

/** A refused permission is "unknown", never "off". */
export type BluetoothState = "on" | "off" | "unsupported" | "unknown";

export interface Radios {
  /** Calls `listener` with the first status and then on each change. A failed read is an unknown status. */
  subscribe(listener: (status: RadioStatus) => void): Unsubscribe;
  /**
   * Shows the iOS permission prompt, so call it only from a tap, after saving. It never rejects: a failure, a timeout
   * and an aborted `signal` resolve to "unknown".
   */
  checkBluetooth(signal: AbortSignal): Promise<BluetoothState>;
}
