import type { Unsubscribe } from "../domain/subscription";

export interface AppLifecycle {
  isInForeground(): boolean;
  /** Calls `listener` on each change, and not for the initial state. */
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}
