import { buildSampleSession, buildStep, SAMPLE_STORE } from "../../../test/recordFixtures";
import { STEP_KEYS } from "../domain/enums";
import type { Session } from "../domain/session";
import { createI18n, type Language } from "../i18n";
import { buildRecordViewModel } from "./recordViewModel";

function buildRecord(values: Partial<Session> = {}, language: Language = "en") {
  return buildRecordViewModel(buildSampleSession(values), SAMPLE_STORE, createI18n(language).t, language);
}

test("lists all 8 steps in their fixed order, whichever are recorded", () => {
  const { steps } = buildRecord({ steps: [buildStep("motion"), buildStep("touch", { result: "fail" })] });
  expect(steps.map(({ stepKey }) => stepKey)).toEqual(STEP_KEYS);
  expect(steps.map(({ result }) => result)).toEqual([null, "fail", null, null, null, "pass", null, null]);
});

test("counts the results", () => {
  expect(buildRecord().resultCounts).toEqual({ pass: 6, fail: 1, na: 1 });
});

test("lists a failed sub-result first and an unmarked one last", () => {
  const { steps } = buildRecord({
    steps: [buildStep("audio", { subResults: { earpiece: "pass", microphone: "fail" } })],
  });
  expect(steps.find(({ stepKey }) => stepKey === "audio")?.subResultGroups).toEqual([
    { subResult: "fail", text: "Fail: Microphone" },
    { subResult: "pass", text: "Pass: Earpiece" },
    { subResult: null, text: "Not checked: Speaker" },
  ]);
});

test("lists no sub-results for a step that was not reached", () => {
  expect(buildRecord({ steps: [] }).steps.flatMap(({ subResultGroups }) => subResultGroups)).toEqual([]);
});

test("describes the readings of every step", () => {
  expect(buildRecord().steps.map(({ readings }) => readings.join(" · "))).toEqual([
    "6 of 6 colours viewed · Brightness 5–100%",
    "91 of 96 cells touched · Pinch 2.4× · 3 swipes",
    "Charge 76% · Not charging · Charging seen earlier",
    "Front and rear photos",
    "2 tones played · Recording played back",
    "Tilt up to 48° · 3 shakes",
    "Volume presses: 2 up, 1 down · Silent switch moved",
    "Wi-Fi connected · Cellular unknown · Bluetooth on",
  ]);
});

test("describes no reading that was not taken", () => {
  const { steps } = buildRecord({ steps: STEP_KEYS.map((stepKey) => buildStep(stepKey)), photos: [] });
  expect(steps.flatMap(({ readings }) => readings)).toEqual([]);
});

test("describes a reading of zero", () => {
  const { steps } = buildRecord({ steps: [buildStep("battery", { readings: { levelPercent: 0 } })] });
  expect(steps.flatMap(({ readings }) => readings)).toContain("Charge 0%");
});

test("describes every condition check, also an unmarked one", () => {
  expect(buildRecord().conditionChecks.map(({ text }) => text)).toEqual([
    "Activation lock: Off",
    "Carrier lock: Off",
    "Screen glass: Intact",
    "Housing: Damaged",
    "Liquid damage: Not checked",
    "Battery swelling: Not checked",
  ]);
});

test.each([
  ["USD", 2, 0, "$0.00"],
  ["JPY", 0, 18_000, "¥18,000"],
  ["BHD", 3, 45_125, "BHD\u00A045.125"],
])("formats an offer in %s with %i decimals", (currency, currencyExponent, offerAmount, expectedText) => {
  expect(buildRecord({ currency, currencyExponent, offerAmount }).offerText).toBe(expectedText);
});

test("formats the time in the store's zone", () => {
  expect(buildRecord({ completedAt: "2027-02-01T00:30:00Z" }).reportingTimeText).toMatch(/^Jan 31, 2027, 6:30\sPM$/);
});

test("omits the fields that have no value", () => {
  const { fields } = buildRecord({ recordNumber: null, customerRef: null, completedAt: null });
  expect(fields.map(({ label }) => label)).toEqual(["Store", "Technician", "Started", "Checked"]);
});

test("labels the end time of a cancelled session as Cancelled", () => {
  expect(buildRecord({ status: "cancelled" }).fields.find(({ key }) => key === "finished")?.label).toBe("Cancelled");
});

test("uses the requested language", () => {
  const record = buildRecord({}, "ja");
  expect(record.steps[0]?.title).toBe("ディスプレイ");
  expect(record.reportingTimeText).toBe("2027年1月31日 18:30");
});
