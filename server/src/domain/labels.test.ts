import { expect, test } from "vitest";
import { describeOutcome, formatDuration } from "./labels.ts";
import { describeReadings } from "./labelsReadings.ts";
import { describeSubResults } from "./labelsSteps.ts";
import { STEP_KEYS, type Readings, type StepKey } from "./session.ts";

test.for<[number, string]>([
  [0, "0 s"],
  [59_600, "1 min 0 s"],
  [192_000, "3 min 12 s"],
  [7_500_000, "2 h 5 min"],
])("formats %i ms as %s", ([durationMs, expectedText]) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test("describes a purchase for zero with the currency's decimals", () => {
  expect(describeOutcome({ kind: "purchased", amountPaid: 0 }, { currency: "BHD", currencyExponent: 3 })).toMatch(
    /^Purchased for BHD\s0\.000$/,
  );
});

test.for<[StepKey, Readings, string]>([
  ["battery", { levelPercent: 0, chargingState: "unknown" }, "Charge 0% · Charging state unknown"],
  [
    "touch",
    { cellMap: "00000".padEnd(96, "1"), pinchScale: 2.04, swipeCount: 1 },
    "91 of 96 cells touched · Pinch 2.0× · 1 swipe",
  ],
  ["connectivity", { wifiState: "not_connected", bluetoothState: "on" }, "Wi-Fi not connected · Bluetooth on"],
])("describes the readings of %s", ([stepKey, readings, expectedText]) => {
  expect(describeReadings(stepKey, readings)).toBe(expectedText);
});

test.for(STEP_KEYS)("describes nothing for %s without readings", (stepKey) => {
  expect(describeReadings(stepKey, {})).toBe("");
});

test("lists failed sub-results first and missing ones as not checked", () => {
  expect(describeSubResults("audio", { speaker: "pass", earpiece: "fail" })).toEqual([
    { text: "Fail: Earpiece", isFailure: true },
    { text: "Pass: Speaker", isFailure: false },
    { text: "Not checked: Microphone", isFailure: false },
  ]);
});
