import type { AppLifecycle } from "./appLifecycle";
import type { Audio } from "./audio";
import type { Battery } from "./battery";
import type { Brightness } from "./brightness";
import type { Camera } from "./camera";
import type { Haptics } from "./haptics";
import type { HardwareButtons } from "./hardwareButtons";
import type { IncomingLinks } from "./incomingLinks";
import type { KeepAwake } from "./keepAwake";
import type { Motion } from "./motion";
import type { NetworkMonitor } from "./networkMonitor";
import type { Permissions } from "./permissions";
import type { PhotoStorage } from "./photoStorage";
import type { Radios } from "./radios";
import type { ReportSharing } from "./reportSharing";
import type { SecureStorage } from "./secureStorage";
import type { SystemInfo } from "./systemInfo";
import type { SystemSettings } from "./systemSettings";
import type { TemporaryFiles } from "./temporaryFiles";

/** Every capability of the phone that the app uses. */
export interface Device {
  appLifecycle: AppLifecycle;
  audio: Audio;
  battery: Battery;
  brightness: Brightness;
  camera: Camera;
  haptics: Haptics;
  hardwareButtons: HardwareButtons;
  incomingLinks: IncomingLinks;
  keepAwake: KeepAwake;
  motion: Motion;
  networkMonitor: NetworkMonitor;
  permissions: Permissions;
  photoStorage: PhotoStorage;
  radios: Radios;
  reportSharing: ReportSharing;
  secureStorage: SecureStorage;
  systemInfo: SystemInfo;
  systemSettings: SystemSettings;
  temporaryFiles: TemporaryFiles;
}
