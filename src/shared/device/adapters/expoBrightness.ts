import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from "expo-brightness";
import { AppState, Platform } from "react-native";
import { createMutex } from "../../domain/mutex";
import type { Brightness } from "../brightness";

const MIN_LEVEL = 0.05;

export function createExpoBrightness(): Brightness {
  // The mutex keeps a late slider event from overtaking the restore.
  const mutex = createMutex();
  let originalLevel: number | null = null;

  function setLevel(level: number) {
    return mutex.runExclusive(async () => {
      originalLevel ??= await getBrightnessAsync();
      await setBrightnessAsync(Math.max(level, MIN_LEVEL));
    });
  }

  function restoreLevel() {
    return mutex.runExclusive(async () => {
      if (originalLevel === null) return;
      // On Android any written level overrides the system's adaptive brightness for this window.
      await (Platform.OS === "android" ? restoreSystemBrightnessAsync() : setBrightnessAsync(originalLevel));
      originalLevel = null;
    });
  }

  // iOS ignores a write from the background, so the restore starts in the state that precedes it.
  AppState.addEventListener("change", (state) => {
    if (state === "inactive") restoreLevel().catch((error) => console.warn("Brightness restore failed", error));
  });

  return { getLevel: () => mutex.runExclusive(getBrightnessAsync), setLevel, restoreLevel };
}
