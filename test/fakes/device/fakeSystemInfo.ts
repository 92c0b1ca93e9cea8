import type { SystemInfo } from "../../../src/shared/device/systemInfo";
import { createFaults } from "./faults";

/** The clock is `Date.now()` plus an offset, so it follows fake timers. */
export function createFakeSystemInfo(overrides: Partial<SystemInfo> = {}) {
  const { setFault, applyFault } = createFaults<"getDeviceId">();
  let deviceId: string = crypto.randomUUID();
  let clockOffsetMs = 0;
  const systemInfo: SystemInfo = {
    modelName: "Google Pixel 8",
    appVersion: "1.0.0",
    buildYear: 2027,
    languageCodes: ["en"],
    regionCode: "US",
    async getDeviceId() {
      await applyFault("getDeviceId");
      return deviceId;
    },
    generateUuid: () => crypto.randomUUID(),
    getTimeMs: () => Date.now() + clockOffsetMs,
    ...overrides,
  };
  return {
    ...systemInfo,
    setFault,
    setDeviceId(nextDeviceId: string) {
      deviceId = nextDeviceId;
    },
    /** Sets the clock to `timeMs`, from where it keeps running. */
    setTimeMs(timeMs: number) {
      clockOffsetMs = timeMs - Date.now();
    },
  };
}
