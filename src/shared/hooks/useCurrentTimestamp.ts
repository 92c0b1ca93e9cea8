import { useEffect, useState } from "react";
import { useRuntime } from "./useRuntime";

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the corrected time, updated each minute. */
export function useCurrentTimestamp(): string {
  const { clock } = useRuntime();
  const [timestamp, setTimestamp] = useState(() => clock.getTimestamp());

  useEffect(() => {
    const interval = setInterval(() => setTimestamp(clock.getTimestamp()), UPDATE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock]);

  return timestamp;
}
