import { getLocales } from "expo-localization";
import { version } from "../../package.json";
import type { Brightness } from "../../src/shared/device/brightness";
import type { Device } from "../../src/shared/device/device";
import type { PdfRequest } from "../../src/shared/device/reportSharing";
import { createFakeDevice, type FakeDevice } from "../../test/fakes/device/fakeDevice";
import { getRadioStatus, isOnline, type HardwareState } from "../hardware/hardwareState";
import { simulatedHardware } from "../hardware/simulatedHardware";
import { startMotionSamples } from "./motionSamples";
import { createPreviewAudio } from "./previewAudio";
import { createPreviewCamera } from "./previewCamera";
import { createPreviewPermissions } from "./previewPermissions";
import { previewPhotoStorage, previewSecureStorage } from "./previewStorage";
import { observeActions, observeState } from "./subscriptions";

function applyState(fakes: FakeDevice, state: HardwareState) {
  const chargingState = state.isCableConnected ? "charging" : "not_charging";
  fakes.battery.setStatus(
    state.isBatteryReported
      ? { levelPercent: state.levelPercent, chargingState }
      : { levelPercent: null, chargingState: "unknown" },
  );
  fakes.brightness.setFault("setLevel", state.isBrightnessWorking ? null : new Error("isBrightnessWorking is false"));
  fakes.radios.setStatus(getRadioStatus(state));
  fakes.radios.setBluetoothState(state.bluetoothState);
  fakes.motion.setAvailable(state.hasMotionSensor);
  fakes.hardwareButtons.setAvailable(state.areButtonsReported);
  fakes.networkMonitor.setConnected(isOnline(state));
  fakes.appLifecycle.setInForeground(state.isInForeground);
}

function createVisibleBrightness(brightness: Brightness): Brightness {
  const { style } = document.documentElement;
  return {
    getLevel: brightness.getLevel,
    async setLevel(level) {
      await brightness.setLevel(level);
      style.filter = `brightness(${0.4 + 0.6 * level})`;
    },
    restoreLevel() {
      style.filter = "";
      return brightness.restoreLevel();
    },
  };
}

async function openReportTab({ html, fileName }: PdfRequest) {
  const reportWindow = window.open(URL.createObjectURL(new Blob([html], { type: "text/html;charset=utf-8" })));
  if (!reportWindow) throw new Error(`The browser blocked the new tab for fileName "${fileName}"`);
}

/** Returns the test fakes, driven by `simulatedHardware`, with browser storage where data must survive a reload. */
export function createPreviewDevice(): Device {
  const fakes = createFakeDevice();
  const { shakeDevice } = startMotionSamples(fakes.motion.emitSample);
  const locales = getLocales();

  // This first write also persists the generated deviceId.
  simulatedHardware.setState({ isInForeground: true });
  fakes.incomingLinks.setInitialUrl(new URLSearchParams(location.search).get("link"));
  observeState((state) => applyState(fakes, state));
  observeActions({
    shakeDevice,
    pressButton: fakes.hardwareButtons.pressButton,
    openUrl: fakes.incomingLinks.openUrl,
    relaunchApp() {
      const url = new URL(location.href);
      url.searchParams.delete("link");
      location.replace(url);
    },
  });

  return {
    ...fakes,
    audio: createPreviewAudio(fakes.audio),
    brightness: createVisibleBrightness(fakes.brightness),
    camera: createPreviewCamera(),
    permissions: createPreviewPermissions(fakes.appLifecycle),
    photoStorage: previewPhotoStorage,
    reportSharing: { sharePdf: openReportTab },
    secureStorage: previewSecureStorage,
    systemInfo: {
      ...fakes.systemInfo,
      appVersion: version,
      buildYear: new Date().getUTCFullYear(),
      languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
      regionCode: locales[0].regionCode,
      getDeviceId: async () => simulatedHardware.getState().deviceId,
    },
    systemSettings: { openAppSettings: async () => simulatedHardware.openSettings() },
  };
}
