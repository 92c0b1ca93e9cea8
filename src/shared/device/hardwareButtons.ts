import type { Unsubscribe } from "../domain/subscription";

/** The buttons that a system can report. Only iOS reports the silent switch. */
export type ReportedButton = "volumeUp" | "volumeDown" | "silentSwitch";

export interface ButtonObserver {
  onPress(button: ReportedButton): void;
  /** The system reports no presses. */
  onUnavailable(): void;
}

export interface HardwareButtons {
  /** Keeps the volume away from its limits while subscribed, and restores it afterwards. */
  subscribe(observer: ButtonObserver): Unsubscribe;
}
