import { getAndroidId, nativeApplicationVersion } from "expo-application";
import Constants from "expo-constants";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { manufacturer, modelName } from "expo-device";
import { getLocales } from "expo-localization";
import { Platform } from "react-native";
import { createMutex } from "../../domain/mutex";
import type { SecureStorage } from "../secureStorage";
import type { SystemInfo } from "../systemInfo";

const DEVICE_ID_KEY = "deviceId";

/** Returns a version 8 UUID (RFC 9562). The Android ID is scoped to the app's signing key and survives a reinstall. */
async function deriveAndroidDeviceId(): Promise<string> {
  const hex = await digestStringAsync(CryptoDigestAlgorithm.SHA256, `gradebench:${getAndroidId()}`);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}

/** Keychain items survive a reinstall. A failed read rejects, because a new id would orphan the local records. */
async function loadKeychainDeviceId(secureStorage: SecureStorage): Promise<string> {
  const storedId = await secureStorage.getItem(DEVICE_ID_KEY);
  if (storedId) return storedId;
  const deviceId = randomUUID();
  await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

function formatModelName(): string | null {
  if (!modelName || !manufacturer || modelName.toLowerCase().startsWith(manufacturer.toLowerCase())) return modelName;
  // Some manufacturers report their name in lower case, such as "samsung".
  return `${manufacturer.charAt(0).toUpperCase()}${manufacturer.slice(1)} ${modelName}`;
}

export function createExpoSystemInfo(secureStorage: SecureStorage): SystemInfo {
  // Without the mutex, two concurrent first calls would each generate an id.
  const mutex = createMutex();
  const locales = getLocales();
  return {
    modelName: formatModelName(),
    appVersion: nativeApplicationVersion ?? "",
    buildYear: Number(Constants.expoConfig?.extra?.buildYear),
    languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
    regionCode: locales[0].regionCode,
    getDeviceId: () =>
      Platform.OS === "android"
        ? deriveAndroidDeviceId()
        : mutex.runExclusive(() => loadKeychainDeviceId(secureStorage)),
    generateUuid: randomUUID,
    getTimeMs: () => Date.now(),
  };
}
