import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APPLICATION_ID = "com.gradebench.app";
const BRAND_COLOR = "#08523F";

const isDevelopmentBuild = process.env.APP_VARIANT === "development";

function getPermissionNames(...shortNames: string[]): string[] {
  return shortNames.map((shortName) => `android.permission.${shortName}`);
}

const config: ExpoConfig = {
  name: "Gradebench",
  slug: "gradebench",
  scheme: "gradebench",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  extra: { buildYear: new Date().getUTCFullYear() },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // The Display and Touch steps cover every pixel, which a split-screen window cannot.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Android needs no counterpart: only its debug manifest permits cleartext traffic.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopmentBuild },
      // react-native-ble-plx's plugin is omitted, because it adds scanning and location permissions.
      NSBluetoothAlwaysUsageDescription:
        "Gradebench shows whether Bluetooth is on. It does not look for or connect to other devices.",
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon-foreground.png",
      backgroundImage: "./assets/images/adaptive-icon-background.png",
      monochromeImage: "./assets/images/adaptive-icon-monochrome.png",
    },
    permissions: getPermissionNames("BLUETOOTH", "HIGH_SAMPLING_RATE_SENSORS"),
    blockedPermissions: getPermissionNames(
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACTIVITY_RECOGNITION",
      "BLUETOOTH_ADMIN",
      "BLUETOOTH_CONNECT",
      "BLUETOOTH_SCAN",
      "READ_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_EXTERNAL_STORAGE",
      "WRITE_SETTINGS",
      // androidx.biometric, a dependency of expo-secure-store, declares these two.
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
    ),
  },
  plugins: [
    [
      "expo-audio",
      {
        microphonePermission: "Gradebench records 5 seconds to check the microphone, plays them back and deletes them.",
        enableBackgroundPlayback: false,
      },
    ],
    // `microphonePermission: false` here would delete the usage description of expo-audio.
    [
      "expo-camera",
      {
        cameraPermission: "Gradebench takes one photo with each camera for the store's evaluation record.",
        barcodeScannerEnabled: false,
      },
    ],
    ["expo-dev-client", { addGeneratedScheme: isDevelopmentBuild }],
    // The app has no right-to-left language, so the phone owner's language must not mirror it.
    ["expo-localization", { supportsRTL: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-sensors", { motionPermission: false }],
    ["expo-splash-screen", { image: "./assets/images/splash.png", imageWidth: 200, backgroundColor: BRAND_COLOR }],
    "./plugins/withOptionalHardware.ts",
    "./plugins/withoutBluetoothLocation.ts",
    "./plugins/withoutScannerSdks.ts",
  ],
};

export default config;
