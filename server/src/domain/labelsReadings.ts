import { joinPhrases } from "./labels.ts";
import type { Readings, StepKey } from "./session.ts";

type Reading = Readings[string] | undefined;

const STATE_LABELS: Record<string, string> = {
  charging: "Charging",
  not_charging: "Not charging",
  not_connected: "not connected",
  unsupported: "not supported",
};

function describeCount(count: Reading, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

function describeRadio(name: string, state: Reading): string | false {
  return typeof state === "string" && `${name} ${STATE_LABELS[state] ?? state}`;
}

/** A reading that was not taken yields false. The device API has validated the type of each known key. */
const PHRASE_BUILDERS: Record<StepKey, (readings: Readings) => (string | false)[]> = {
  display: ({ viewedColorCount, minBrightnessPercent, maxBrightnessPercent }) => [
    viewedColorCount !== undefined && `${viewedColorCount} of 6 colours viewed`,
    minBrightnessPercent !== undefined &&
      maxBrightnessPercent !== undefined &&
      `Brightness ${minBrightnessPercent}–${maxBrightnessPercent}%`,
  ],
  touch: ({ cellMap, pinchScale, swipeCount }) => [
    typeof cellMap === "string" && describeCellMap(cellMap),
    typeof pinchScale === "number" && `Pinch ${pinchScale.toFixed(1)}×`,
    Boolean(swipeCount) && describeCount(swipeCount, "swipe"),
  ],
  battery: ({ levelPercent, chargingState, wasChargingObserved }) => [
    levelPercent !== undefined && `Charge ${levelPercent}%`,
    typeof chargingState === "string" && (STATE_LABELS[chargingState] ?? "Charging state unknown"),
    wasChargingObserved === true && chargingState !== "charging" && "Charging seen earlier",
  ],
  camera: ({ isPermissionDenied }) => [isPermissionDenied === true && "Camera access denied"],
  audio: ({ wasSpeakerTonePlayed, wasEarpieceTonePlayed, wasRecordingPlayed, isPermissionDenied }) => {
    const toneCount = [wasSpeakerTonePlayed, wasEarpieceTonePlayed].filter(Boolean).length;
    return [
      toneCount > 0 && `${describeCount(toneCount, "tone")} played`,
      wasRecordingPlayed === true && "Recording played back",
      isPermissionDenied === true && "Microphone access denied",
    ];
  },
  motion: ({ maxTiltDegrees, shakeCount }) => [
    maxTiltDegrees !== undefined && `Tilt up to ${maxTiltDegrees}°`,
    shakeCount !== undefined && describeCount(shakeCount, "shake"),
  ],
  buttons: ({ volumeUpPressCount = 0, volumeDownPressCount = 0, silentSwitchToggleCount }) => [
    Boolean(volumeUpPressCount || volumeDownPressCount) &&
      `Volume presses: ${volumeUpPressCount} up, ${volumeDownPressCount} down`,
    Boolean(silentSwitchToggleCount) && "Silent switch moved",
  ],
  connectivity: ({ wifiState, cellularState, bluetoothState }) => [
    describeRadio("Wi-Fi", wifiState),
    describeRadio("Cellular", cellularState),
    describeRadio("Bluetooth", bluetoothState),
  ],
};

/** Example: "91 of 96 cells touched". */
export function describeCellMap(cellMap: string): string {
  return `${cellMap.replaceAll("0", "").length} of ${cellMap.length} cells touched`;
}

/** Example: "Charge 76% · Charging". Returns "" when the step has no known reading. */
export function describeReadings(stepKey: StepKey, readings: Readings): string {
  return joinPhrases(PHRASE_BUILDERS[stepKey](readings));
}
