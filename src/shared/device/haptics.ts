export type HapticKind = "selection" | "success" | "warning";

export interface Haptics {
  /** Never throws: the device under evaluation may have no working vibration motor. */
  playFeedback(kind: HapticKind): void;
}
