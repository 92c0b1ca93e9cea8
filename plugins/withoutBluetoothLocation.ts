import { withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

const PERMISSION_NAMES = ["android.permission.ACCESS_COARSE_LOCATION", "android.permission.ACCESS_FINE_LOCATION"];

/**
 * RxAndroidBle, a dependency of react-native-ble-plx, declares location in `uses-permission-sdk-23` elements, which
 * `android.blockedPermissions` does not match. Only scanning needs location, and the app never scans.
 */
const withoutBluetoothLocation: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    manifestConfig.modResults.manifest["uses-permission-sdk-23"] = PERMISSION_NAMES.map((permissionName) => ({
      $: { "android:name": permissionName, "tools:node": "remove" },
    }));
    return manifestConfig;
  });

export default withoutBluetoothLocation;
