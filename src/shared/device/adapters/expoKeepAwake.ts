import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import type { KeepAwake } from "../keepAwake";

export function createExpoKeepAwake(): KeepAwake {
  let lockCount = 0;
  return {
    acquireLock() {
      lockCount += 1;
      const tag = `lock-${lockCount}`;
      // Android rejects both calls while the app has no activity.
      const logFailure = (error: unknown) => console.warn(`Keep-awake call for tag "${tag}" failed`, error);
      const activation = activateKeepAwakeAsync(tag).catch(logFailure);
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(logFailure);
    },
  };
}
