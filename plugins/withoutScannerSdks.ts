import { AndroidConfig, withAndroidManifest, withGradleProperties, type ConfigPlugin } from "expo/config-plugins";

/** This entry makes Google Play download a barcode scanner module with the app. */
const SCANNER_METADATA_NAME = "com.google.mlkit.vision.DEPENDENCIES";

/** The property applies only because package.json lists expo-camera under `buildFromSource`. */
const withoutDocumentScanner: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "expo.camera.document-scanner-enabled",
      "false",
    );
    return gradleConfig;
  });

const withoutScannerDownload: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, SCANNER_METADATA_NAME);
    const attributes = { "android:name": SCANNER_METADATA_NAME, "tools:node": "remove" };
    application["meta-data"] = [...(application["meta-data"] ?? []), { $: attributes }];
    return manifestConfig;
  });

/** Removes the parts of Google's scanner SDKs that expo-camera's `barcodeScannerEnabled: false` leaves in. */
const withoutScannerSdks: ConfigPlugin = (config) => withoutScannerDownload(withoutDocumentScanner(config));

export default withoutScannerSdks;
