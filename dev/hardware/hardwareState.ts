import type { PermissionStatus } from "../../src/shared/device/permissions";
import type { BluetoothState, RadioStatus } from "../../src/shared/device/radios";
import type { LensCondition } from "../../test/fakes/device/fakeCamera";

export interface HardwareState {
  deviceId: string;
  isInForeground: boolean;
  isStorageFull: boolean;
  isAirplaneMode: boolean;
  isWifiOn: boolean;
  isCellularOn: boolean;
  bluetoothState: BluetoothState;
  isBatteryReported: boolean;
  isCableConnected: boolean;
  levelPercent: number;
  hasMotionSensor: boolean;
  forwardTiltDegrees: number;
  sideTiltDegrees: number;
  areButtonsReported: boolean;
  isAudioWorking: boolean;
  isBrightnessWorking: boolean;
  isShutterWorking: boolean;
  cameraPermission: Exclude<PermissionStatus, "blocked">;
  microphonePermission: Exclude<PermissionStatus, "blocked">;
  frontCamera: LensCondition;
  rearCamera: LensCondition;
}

export function createDefaultState(): HardwareState {
  return {
    deviceId: crypto.randomUUID(),
    isInForeground: true,
    isStorageFull: false,
    isAirplaneMode: false,
    isWifiOn: true,
    isCellularOn: true,
    bluetoothState: "on",
    isBatteryReported: true,
    isCableConnected: false,
    levelPercent: 76,
    hasMotionSensor: true,
    forwardTiltDegrees: 0,
    sideTiltDegrees: 0,
    areButtonsReported: true,
    isAudioWorking: true,
    isBrightnessWorking: true,
    isShutterWorking: true,
    cameraPermission: "granted",
    microphonePermission: "granted",
    frontCamera: "working",
    rearCamera: "working",
  };
}

export function isOnline(state: HardwareState): boolean {
  return !state.isAirplaneMode && (state.isWifiOn || state.isCellularOn);
}

/** Like a phone, it reports only the active transport. */
export function getRadioStatus(state: HardwareState): RadioStatus {
  if (!isOnline(state)) return { wifi: "not_connected", cellular: "not_connected" };
  return state.isWifiOn ? { wifi: "connected", cellular: "unknown" } : { wifi: "not_connected", cellular: "connected" };
}
