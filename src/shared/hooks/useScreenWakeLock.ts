import { useEffect } from "react";
import { useDevice } from "./useDevice";

/** Keeps the screen on while the calling component is mounted and `isEnabled` is true. */
export function useScreenWakeLock(isEnabled = true): void {
  const { keepAwake } = useDevice();
  useEffect(() => (isEnabled ? keepAwake.acquireLock() : undefined), [isEnabled, keepAwake]);
}
