import type { Device } from "../../../src/shared/device/device";
import { createFakeAppLifecycle } from "./fakeAppLifecycle";
import { createFakeAudio } from "./fakeAudio";
import { createFakeBattery } from "./fakeBattery";
import { createFakeBrightness } from "./fakeBrightness";
import { createFakeCamera } from "./fakeCamera";
import { createFakeHaptics } from "./fakeHaptics";
import { createFakeHardwareButtons } from "./fakeHardwareButtons";
import { createFakeIncomingLinks } from "./fakeIncomingLinks";
import { createFakeKeepAwake } from "./fakeKeepAwake";
import { createFakeMotion } from "./fakeMotion";
import { createFakeNetworkMonitor } from "./fakeNetworkMonitor";
import { createFakePermissions } from "./fakePermissions";
import { createFakePhotoStorage } from "./fakePhotoStorage";
import { createFakeRadios } from "./fakeRadios";
import { createFakeReportSharing } from "./fakeReportSharing";
import { createFakeSecureStorage } from "./fakeSecureStorage";
import { createFakeSystemInfo } from "./fakeSystemInfo";
import { createFakeSystemSettings } from "./fakeSystemSettings";
import { createFakeTemporaryFiles } from "./fakeTemporaryFiles";

export function createFakeDevice() {
  return {
    appLifecycle: createFakeAppLifecycle(),
    audio: createFakeAudio(),
    battery: createFakeBattery(),
    brightness: createFakeBrightness(),
    camera: createFakeCamera(),
    haptics: createFakeHaptics(),
    hardwareButtons: createFakeHardwareButtons(),
    incomingLinks: createFakeIncomingLinks(),
    keepAwake: createFakeKeepAwake(),
    motion: createFakeMotion(),
    networkMonitor: createFakeNetworkMonitor(),
    permissions: createFakePermissions(),
    photoStorage: createFakePhotoStorage(),
    radios: createFakeRadios(),
    reportSharing: createFakeReportSharing(),
    secureStorage: createFakeSecureStorage(),
    systemInfo: createFakeSystemInfo(),
    systemSettings: createFakeSystemSettings(),
    temporaryFiles: createFakeTemporaryFiles(),
  } satisfies Device;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
