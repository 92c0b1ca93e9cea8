import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from "expo-brightness";
import { AppState, Platform } from "react-native";
import { createMutex } from "../../domain/mutex";
import { MIN_BRIGHTNESS_LEVEL, type Brightness } from "../brightness";

export function createExpoBrightness(): Brightness {
  // The mutex keeps a late slider event from being applied after the restore.
  const mutex = createMutex();
  let originalLevel: number | null = null;
  let requestedLevel: number | null = null;

  function setLevel(level: number) {
    requestedLevel = level;
    return mutex.runExclusive(async () => {
      originalLevel ??= await getBrightnessAsync();
      await setBrightnessAsync(Math.max(level, MIN_BRIGHTNESS_LEVEL));
    });
  }

  function writeOriginalLevel() {
    return mutex.runExclusive(async () => {
      if (originalLevel === null) return;
      // On Android any written level overrides the system's adaptive brightness for this window.
      await (Platform.OS === "android" ? restoreSystemBrightnessAsync() : setBrightnessAsync(originalLevel));
      originalLevel = null;
    });
  }

  function restoreLevel() {
    requestedLevel = null;
    return writeOriginalLevel();
  }

  // iOS ignores a write from the background, so the restore starts in "inactive", which precedes it. After an edge
  // gesture the app returns to "active" without reaching the background, and the slider still shows `requestedLevel`.
  AppState.addEventListener("change", (state) => {
    const logFailure = (error: unknown) => console.warn(`Brightness write in app state "${state}" failed`, error);
    if (state === "inactive") writeOriginalLevel().catch(logFailure);
    if (state === "active" && requestedLevel !== null) setLevel(requestedLevel).catch(logFailure);
  });

  return { getLevel: () => mutex.runExclusive(getBrightnessAsync), setLevel, restoreLevel };
}
