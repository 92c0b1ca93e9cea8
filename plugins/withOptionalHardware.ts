import { withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

const FEATURE_NAMES = ["bluetooth", "camera", "camera.autofocus", "microphone", "wifi"];

/** Google Play infers required hardware from permissions, and would hide the app from a device that lacks a part. */
const withOptionalHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    manifestConfig.modResults.manifest["uses-feature"] = FEATURE_NAMES.map((featureName) => ({
      $: { "android:name": `android.hardware.${featureName}`, "android:required": "false" },
    }));
    return manifestConfig;
  });

export default withOptionalHardware;
