import { useEffect, useState } from "react";

const DOUBLE_TAP_INTERVAL_MS = 300;

interface TapGuardOptions {
  /** Blocks for `durationMs` after mounting. Read on mount only. */
  isInitiallyBlocking?: boolean;
  /** Blocks while true, and for `durationMs` afterwards. */
  isActive?: boolean;
  durationMs?: number;
}

/** Returns whether taps must be blocked. */
export function useTapGuard({
  isInitiallyBlocking = false,
  isActive = false,
  durationMs = DOUBLE_TAP_INTERVAL_MS,
}: TapGuardOptions): boolean {
  const [isBlocking, setIsBlocking] = useState(isInitiallyBlocking);
  if (isActive && !isBlocking) {
    setIsBlocking(true);
  }

  useEffect(() => {
    if (isBlocking && !isActive) {
      const timer = setTimeout(() => setIsBlocking(false), durationMs);
      return () => clearTimeout(timer);
    }
  }, [durationMs, isActive, isBlocking]);

  return isBlocking;
}
