import { useEffect, useState } from "react";

type LockStatus = "pending" | "acquired" | "blocked";

/** After a reload, the previous document holds the lock for a moment longer. */
const BLOCKED_DELAY_MS = 500;

const isEmbedded = window.parent !== window;

/** The browser's SQLite file opens in one tab only. An iframe is covered by the lock of its parent. */
export function useTabLock(): LockStatus {
  const [status, setStatus] = useState<LockStatus>(isEmbedded ? "acquired" : "pending");

  useEffect(() => {
    if (isEmbedded) return;
    const release = Promise.withResolvers<void>();
    const timer = setTimeout(() => setStatus("blocked"), BLOCKED_DELAY_MS);
    void navigator.locks.request("gradebench-preview", () => {
      clearTimeout(timer);
      setStatus("acquired");
      return release.promise;
    });
    return () => {
      clearTimeout(timer);
      release.resolve();
    };
  }, []);

  return status;
}
