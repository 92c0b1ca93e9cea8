import { Linking } from "react-native";
import type { Device } from "../device";
import { createExpoAppLifecycle } from "./expoAppLifecycle";
import { createExpoAudio } from "./expoAudio";
import { createExpoBattery } from "./expoBattery";
import { createExpoBrightness } from "./expoBrightness";
import { createExpoHaptics } from "./expoHaptics";
import { createExpoHardwareButtons } from "./expoHardwareButtons";
import { createExpoIncomingLinks } from "./expoIncomingLinks";
import { createExpoKeepAwake } from "./expoKeepAwake";
import { createExpoMotion } from "./expoMotion";
import { createExpoNetworkMonitor } from "./expoNetworkMonitor";
import { createExpoPermissions } from "./expoPermissions";
import { createExpoPhotoStorage } from "./expoPhotoStorage";
import { createExpoRadios } from "./expoRadios";
import { createExpoReportSharing } from "./expoReportSharing";
import { createExpoSecureStorage } from "./expoSecureStorage";
import { createExpoSystemInfo } from "./expoSystemInfo";
import { createExpoTemporaryFiles } from "./expoTemporaryFiles";
import { ExpoViewfinder } from "./ExpoViewfinder";

export function createExpoDevice(): Device {
  const secureStorage = createExpoSecureStorage();
  return {
    appLifecycle: createExpoAppLifecycle(),
    audio: createExpoAudio(),
    battery: createExpoBattery(),
    brightness: createExpoBrightness(),
    camera: { Viewfinder: ExpoViewfinder },
    haptics: createExpoHaptics(),
    hardwareButtons: createExpoHardwareButtons(),
    incomingLinks: createExpoIncomingLinks(),
    keepAwake: createExpoKeepAwake(),
    motion: createExpoMotion(),
    networkMonitor: createExpoNetworkMonitor(),
    permissions: createExpoPermissions(),
    photoStorage: createExpoPhotoStorage(),
    radios: createExpoRadios(),
    reportSharing: createExpoReportSharing(),
    secureStorage,
    systemInfo: createExpoSystemInfo(secureStorage),
    systemSettings: { openAppSettings: () => Linking.openSettings() },
    temporaryFiles: createExpoTemporaryFiles(),
  };
}
