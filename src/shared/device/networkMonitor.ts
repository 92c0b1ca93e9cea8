import type { Unsubscribe } from "../domain/subscription";

/** Whether the system has a network connection. It says nothing about the reachability of the server. */
export interface NetworkMonitor {
  isConnected(): Promise<boolean>;
  /** Calls `listener` on each change, and not for the initial state. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
