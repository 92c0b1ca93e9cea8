import type { Brightness } from "../../../src/shared/device/brightness";
import { createFaults } from "./faults";

export function createFakeBrightness(systemLevel = 0.8) {
  const { setFault, applyFault } = createFaults<keyof Brightness>();
  let currentLevel = systemLevel;
  return {
    async getLevel() {
      await applyFault("getLevel");
      return currentLevel;
    },
    async setLevel(level: number) {
      await applyFault("setLevel");
      currentLevel = level;
    },
    async restoreLevel() {
      await applyFault("restoreLevel");
      currentLevel = systemLevel;
    },
    setFault,
  };
}
