import { execFileSync } from "node:child_process";
import { cpSync, existsSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import type { ExpoConfig } from "expo/config";
import { AndroidConfig } from "expo/config-plugins";

const REPOSITORY_ROOT = path.dirname(__dirname);
const PREBUILD_INPUTS = ["package.json", "plugins"];
const IMAGE_PATH_PATTERN = /\.\/assets\/[\w/-]+\.png/g;

let projectDirectory: string;
let manifest: AndroidConfig.Manifest.AndroidManifest["manifest"];

function loadConfig(appVariant = "") {
  jest.replaceProperty(process, "env", { ...process.env, APP_VARIANT: appVariant });
  jest.resetModules();
  return jest.requireActual<{ default: ExpoConfig }>("../app.config").default;
}

/** Resizing the icons and the splash image would take most of the duration of the prebuild. */
function omitImagePath(_key: string, value: unknown) {
  return typeof value === "string" && value.match(IMAGE_PATH_PATTERN) ? undefined : value;
}

function readOutput(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

async function readManifest(manifestPath: string) {
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

function getPermissionNames(elements: AndroidConfig.Manifest.ManifestUsesPermission[] = [], mergeRule?: "remove") {
  return elements
    .filter((element) => element.$["tools:node"] === mergeRule)
    .map((element) => element.$["android:name"].replace("android.permission.", ""));
}

function getLibraryPermissionNames() {
  const manifestPaths = globSync(
    path.join(REPOSITORY_ROOT, "node_modules/{*,@*/*}/android/src/main/AndroidManifest*.xml"),
  );
  return manifestPaths.flatMap(
    (manifestPath) =>
      readFileSync(manifestPath, "utf8").match(/(?<=<uses-permission[^>]*"android\.permission\.)\w+/g) ?? [],
  );
}

beforeAll(async () => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), "gradebench-prebuild-"));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, "node_modules"), path.join(projectDirectory, "node_modules"), "junction");
  writeFileSync(path.join(projectDirectory, "app.json"), JSON.stringify({ expo: loadConfig() }, omitImagePath));
  execFileSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: projectDirectory,
    stdio: "pipe",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  manifest = await readManifest(path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml"));
}, 300_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test.each([...(JSON.stringify(loadConfig()).match(IMAGE_PATH_PATTERN) ?? [])])(
  "refers to the existing image %s",
  (imagePath) => {
    expect(existsSync(path.join(REPOSITORY_ROOT, imagePath))).toBe(true);
  },
);

describe("Android", () => {
  test("requests exactly the permissions of the tools, including those that libraries merge in", () => {
    const removedNames = getPermissionNames(manifest["uses-permission"], "remove");
    const declaredNames = new Set([...getPermissionNames(manifest["uses-permission"]), ...getLibraryPermissionNames()]);
    expect([...declaredNames].filter((name) => !removedNames.includes(name)).sort()).toEqual([
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "BLUETOOTH",
      "CAMERA",
      "HIGH_SAMPLING_RATE_SENSORS",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "RECORD_AUDIO",
      "VIBRATE",
    ]);
  });

  test("removes the location permissions of the Bluetooth library's dependency", () => {
    expect(getPermissionNames(manifest["uses-permission-sdk-23"], "remove")).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
    ]);
  });

  test("does not require a camera for installation", () => {
    expect(manifest["uses-feature"]).toContainEqual({
      $: { "android:name": "android.hardware.camera", "android:required": "false" },
    });
  });

  test("disables backups", () => {
    expect(manifest.application?.[0]?.$["android:allowBackup"]).toBe("false");
  });

  test("permits cleartext traffic in debug builds only", () => {
    expect(manifest.application?.[0]?.$["android:usesCleartextTraffic"]).toBeUndefined();
    expect(readOutput("android/app/src/debug/AndroidManifest.xml")).toContain('android:usesCleartextTraffic="true"');
  });

  test("builds expo-camera from source without the scanner SDKs", () => {
    expect(readOutput("android/gradle.properties").split("\n")).toEqual(
      expect.arrayContaining([
        "expo.camera.barcode-scanner-enabled=false",
        "expo.camera.document-scanner-enabled=false",
      ]),
    );
    expect(JSON.parse(readOutput("package.json")).expo.autolinking.android.buildFromSource).toContain("expo-camera");
  });
});

describe("iOS", () => {
  test("declares exactly the usage descriptions of the tools and the development launcher", () => {
    expect(
      readOutput("ios/Gradebench/Info.plist")
        .match(/\w+UsageDescription/g)
        ?.sort(),
    ).toEqual([
      "NSBluetoothAlwaysUsageDescription",
      "NSCameraUsageDescription",
      "NSLocalNetworkUsageDescription",
      "NSMicrophoneUsageDescription",
    ]);
  });

  test("strips the development launcher's local network permission from release builds", () => {
    expect(readOutput("ios/Gradebench.xcodeproj/project.pbxproj")).toContain("Strip Local Network Keys for Release");
  });

  test.each(["BluetoothAlways", "Camera", "Microphone"])("uses the app's own text for the %s prompt", (name) => {
    expect(readOutput("ios/Gradebench/Info.plist")).toMatch(
      new RegExp(`NS${name}UsageDescription</key>\\s*<string>Gradebench `),
    );
  });

  test("makes the status bar view-controller based, which the status bar options of the stack require", () => {
    expect(readOutput("ios/Gradebench/Info.plist")).toMatch(
      /UIViewControllerBasedStatusBarAppearance<\/key>\s*<true\/>/,
    );
  });

  test("declares no background mode", () => {
    expect(readOutput("ios/Gradebench/Info.plist")).not.toContain("UIBackgroundModes");
  });

  test.each(["NSAllowsArbitraryLoads", "NSAllowsLocalNetworking"])("disables %s by default", (key) => {
    expect(readOutput("ios/Gradebench/Info.plist")).toMatch(new RegExp(`${key}</key>\\s*<false/>`));
  });

  test("permits http on the local network in the development variant", () => {
    expect(loadConfig("development").ios?.infoPlist?.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});
