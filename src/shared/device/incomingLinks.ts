import type { Unsubscribe } from "../domain/subscription";

export interface IncomingLinks {
  /** Returns the URL that launched the app, or null. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` with each URL that is opened while the app runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}
