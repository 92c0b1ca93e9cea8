import type { Unsubscribe } from "../../domain/subscription";
import { awaitWithTimeout } from "./timeout";

const POLL_INTERVAL_MS = 1_000;
const READ_TIMEOUT_MS = 3_000;

/** Calls `listener` with the first status and with each change. A failed or hung read gives `unknownStatus`. */
export function pollStatus<Status>(
  readStatus: () => Promise<Status>,
  unknownStatus: Status,
  listener: (status: Status) => void,
): Unsubscribe {
  let isSubscribed = true;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let previousJson: string | undefined;

  async function reportStatus() {
    const status = await awaitWithTimeout(readStatus(), {
      operationName: "Status read",
      timeoutMs: READ_TIMEOUT_MS,
    }).catch(() => unknownStatus);
    if (!isSubscribed) return;
    timer = setTimeout(reportStatus, POLL_INTERVAL_MS);
    const json = JSON.stringify(status);
    if (json === previousJson) return;
    previousJson = json;
    listener(status);
  }

  void reportStatus();
  return () => {
    isSubscribed = false;
    clearTimeout(timer);
  };
}
