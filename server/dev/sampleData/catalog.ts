import type { Grade, Readings, StepKey, SubResults } from "../../src/domain/session.ts";

interface StepDetails {
  readings?: Readings;
  subResults?: SubResults;
}

/** `listPrice` is the offer for grade A, in dollars. */
export const MODELS = [
  { weight: 3, value: { label: "iPhone 16 Pro 256 GB", listPrice: 590 } },
  { weight: 5, value: { label: "iPhone 15 128 GB", listPrice: 370 } },
  { weight: 5, value: { label: "iPhone 14 Pro 256 GB", listPrice: 385 } },
  { weight: 9, value: { label: "iPhone 13 128 GB", listPrice: 215 } },
  { weight: 6, value: { label: "iPhone 12 64 GB", listPrice: 140 } },
  { weight: 3, value: { label: "iPhone SE (3rd generation)", listPrice: 95 } },
  { weight: 3, value: { label: "Galaxy S24 Ultra 512 GB", listPrice: 510 } },
  { weight: 6, value: { label: "Galaxy S23", listPrice: 235 } },
  { weight: 5, value: { label: "Galaxy A55", listPrice: 125 } },
  { weight: 2, value: { label: "Galaxy Z Flip5", listPrice: 245 } },
  { weight: 2, value: { label: "Pixel 9 Pro", listPrice: 430 } },
  { weight: 5, value: { label: "Pixel 8", listPrice: 220 } },
  { weight: 3, value: { label: "Pixel 7a", listPrice: 115 } },
  { weight: 2, value: { label: "OnePlus 12", listPrice: 290 } },
  { weight: 2, value: { label: "Moto G Power 5G", listPrice: 55 } },
];

export const GRADE_PRICE_FACTORS: Record<Grade, number> = { A: 1, B: 0.82, C: 0.58, D: 0.35, parts: 0.12 };

function buildCellMap(isDeadCell: (rowIndex: number, columnIndex: number) => boolean): string {
  return Array.from({ length: 96 }, (_, index) => (isDeadCell(Math.floor(index / 8), index % 8) ? "0" : "1")).join("");
}

export const PASSING_STEPS: Record<StepKey, StepDetails> = {
  display: { readings: { viewedColorCount: 6, minBrightnessPercent: 0, maxBrightnessPercent: 100 } },
  touch: { readings: { cellMap: buildCellMap(() => false), pinchScale: 2.4, swipeCount: 4 } },
  battery: { readings: { chargingState: "charging", wasChargingObserved: true } },
  camera: {},
  audio: {
    readings: { wasSpeakerTonePlayed: true, wasEarpieceTonePlayed: true, wasRecordingPlayed: true },
    subResults: { speaker: "pass", earpiece: "pass", microphone: "pass" },
  },
  motion: { readings: { maxTiltDegrees: 62, shakeCount: 3 } },
  buttons: {
    readings: { volumeUpPressCount: 2, volumeDownPressCount: 2 },
    subResults: { volumeUp: "pass", volumeDown: "pass", power: "pass" },
  },
  connectivity: { readings: { wifiState: "connected", cellularState: "not_connected", bluetoothState: "on" } },
};

export const DEFECTS: (StepDetails & { stepKey: StepKey; probability: number; note: string })[] = [
  { stepKey: "display", probability: 0.06, note: "Green vertical line left of center." },
  { stepKey: "display", probability: 0.06, note: "Status bar burned in, visible on white." },
  { stepKey: "display", probability: 0.05, note: "Three dead pixels near the front camera." },
  {
    stepKey: "touch",
    probability: 0.05,
    note: "No response in the bottom right corner.",
    readings: { cellMap: buildCellMap((rowIndex, columnIndex) => rowIndex + columnIndex > 15) },
  },
  {
    stepKey: "touch",
    probability: 0.03,
    note: "Dead strip across the middle. Screen looks replaced.",
    readings: { cellMap: buildCellMap((rowIndex) => rowIndex === 5) },
  },
  { stepKey: "battery", probability: 0.08, note: "Settings shows a battery service warning." },
  {
    stepKey: "battery",
    probability: 0.04,
    note: "Does not charge with either cable. Port is loose.",
    readings: { chargingState: "not_charging", wasChargingObserved: false },
  },
  { stepKey: "camera", probability: 0.03, note: "Rear camera rattles and will not focus." },
  { stepKey: "audio", probability: 0.04, note: "Earpiece is barely audible.", subResults: { earpiece: "fail" } },
  { stepKey: "audio", probability: 0.025, note: "Speaker crackles at high volume.", subResults: { speaker: "fail" } },
  {
    stepKey: "motion",
    probability: 0.01,
    note: "Level does not move.",
    readings: { maxTiltDegrees: 0, shakeCount: 0 },
  },
  {
    stepKey: "buttons",
    probability: 0.045,
    note: "Volume down is stuck.",
    readings: { volumeDownPressCount: 0 },
    subResults: { volumeDown: "fail" },
  },
  {
    stepKey: "connectivity",
    probability: 0.02,
    note: "Bluetooth will not turn on.",
    readings: { bluetoothState: "off" },
  },
];

export const CANCEL_REASONS = [
  "Customer had to leave.",
  "Customer could not sign out of their account.",
  "Customer wants to back up their photos first.",
  "Still under a carrier payment plan.",
];

export const COMMENTS = [
  "Came with the original box and cable.",
  "Customer showed the original receipt.",
  "Customer asked about trading in a second phone next week.",
  "Screen protector removed before grading. The glass under it is as recorded.",
];
