import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { pairTestDevice } from "../../../test/support/devices.ts";
import { buildCompletedDocument, buildDocument, buildPhoto, buildStep } from "../../../test/support/documents.ts";
import { expectProblem } from "../../../test/support/problems.ts";
import { createTestApp } from "../../../test/support/testApp.ts";
import type { SessionDocument } from "./schemas.ts";

const MIXED_TEXT = "Трещина 屏幕划痕 <b>& \u202eשלום\0\u001a\n'\"\\ ? ";

function buildReadings(keyCount: number) {
  return Object.fromEntries(
    Array.from({ length: keyCount }, (_, index) => [`${index}`.padEnd(40, "k"), "📱".repeat(200)]),
  );
}

test.for<[string, Partial<SessionDocument>]>([
  [
    "any text",
    { deviceLabel: MIXED_TEXT, steps: [buildStep({ note: MIXED_TEXT, readings: { [MIXED_TEXT]: MIXED_TEXT } })] },
  ],
  [
    "texts at their limits in code points",
    {
      technicianName: "📱".repeat(60),
      deviceLabel: "📱".repeat(60),
      customerRef: "📱".repeat(40),
      steps: [buildStep({ note: "📱".repeat(500), readings: buildReadings(32) })],
    },
  ],
  [
    "a step without a result",
    { steps: [buildStep({ stepKey: "audio", result: null, subResults: { earpiece: "fail" } })] },
  ],
  ["a draft grade and offer", { grade: "parts", offerAmount: 0 }],
  ["the highest offer", { offerAmount: 10_000_000 }],
  ["a cancellation", { status: "cancelled", cancelReason: "📱".repeat(500), completedAt: "2027-01-09T20:30:10.123Z" }],
  ["implausible times", { startedAt: "2099-12-31T23:59:59.999Z", updatedAt: "1970-01-01T00:00:00.000Z" }],
  [
    "unknown and out-of-range readings",
    { steps: [buildStep({ stepKey: "battery", readings: { levelPercent: -100.5, isLowPower: true } })] },
  ],
  ["a reading with 16 digits", { steps: [buildStep({ readings: { maxBrightnessPercent: 93.33333333333333 } })] }],
  ["a serial with a wrong check digit", { serial: "004400001234565" }],
])("stores %s unchanged", async ([, overrides]) => {
  const device = await pairTestDevice(createTestApp());
  const document = buildDocument(device, overrides);

  await device.putSession(document);

  expect((await device.listSessions()).items).toEqual([{ ...document, recordNumber: 1, missingPhotoIds: [] }]);
});

test.for([
  ["serial", "00-440000-123456-4", "004400001234564"],
  ["secondarySerial", "zx12 ab34cd", "ZX12AB34CD"],
  ["deviceLabel", "Pixel \ud83d", "Pixel \ufffd"],
  ["startedAt", "0000-01-01T00:00:00+14:00", "1000-01-01T00:00:00.000Z"],
  ["updatedAt", "9999-12-31T23:59:59-12:00", "9999-12-31T23:59:59.000Z"],
] as const)("normalizes %s %j and accepts its repeat", async ([field, value, expectedValue]) => {
  const device = await pairTestDevice(createTestApp());
  const document = buildDocument(device, { [field]: value });
  await device.putSession(document);

  expect((await device.putSession(document)).status).toBe(200);
  expect((await device.listSessions()).items).toMatchObject([{ [field]: expectedValue }]);
});

test("replaces lone surrogates in reading keys and values", async () => {
  const device = await pairTestDevice(createTestApp());

  await device.putSession(buildDocument(device, { steps: [buildStep({ readings: { "key\ud83d": "value\udc00" } })] }));

  expect((await device.listSessions()).items[0]?.steps[0]?.readings).toEqual({ "key\ufffd": "value\ufffd" });
});

test.for<[string, string, object]>([
  ["another store", "storeId", { storeId: randomUUID() }],
  ["another device", "deviceId", { deviceId: randomUUID() }],
  ["another currency", "currency", { currency: "EUR" }],
  ["an id other than the path's", "id: must match", { id: randomUUID() }],
  ["revision 0", "revision", { revision: 0 }],
  ["a revision past 32 bits", "revision", { revision: 2 ** 31 }],
  ["a blank label", "deviceLabel", { deviceLabel: " " }],
  ["a long label", "deviceLabel: must have at most 60", { deviceLabel: "x".repeat(61) }],
  ["a long reference", "customerRef: must have at most 40", { customerRef: "x".repeat(41) }],
  ["a short serial", "serial", { serial: "1234567" }],
  ["a numeric serial", "serial", { serial: 4400001234564 }],
  ["a negative offer", "offerAmount", { offerAmount: -1 }],
  ["a fractional offer", "offerAmount", { offerAmount: 120.5 }],
  ["an offer past the limit", "offerAmount", { offerAmount: 10_000_001 }],
  ["a malformed time", "startedAt", { startedAt: "yesterday" }],
  ["an unknown condition check", "conditionChecks", { conditionChecks: { smell: "pass" } }],
  ["completion without a grade", "grade", { grade: null }],
  ["completion without an offer", "offerAmount", { offerAmount: null }],
  ["completion without its time", "completedAt", { completedAt: null }],
  ["completion without 8 results", "steps: a result for each step", { steps: [buildStep()] }],
  ["cancellation without a reason", "cancelReason", { status: "cancelled", cancelReason: " " }],
  ["a repeated step", "steps: must not repeat", { steps: [buildStep(), buildStep()] }],
  ["not applicable with a blank note", "steps.0.note", { steps: [buildStep({ result: "na", note: "  " })] }],
  ["a long note", "steps.0.note: must have at most 500", { steps: [buildStep({ note: "x".repeat(501) })] }],
  ["33 readings", "steps.0.readings: must have at most 32", { steps: [buildStep({ readings: buildReadings(33) })] }],
  ["a long reading key", "at most 40", { steps: [buildStep({ readings: { ["k".repeat(41)]: 1 } })] }],
  [
    "a long reading",
    "readings.text: must have at most 200",
    { steps: [buildStep({ readings: { text: "x".repeat(201) } })] },
  ],
  [
    "a mistyped known reading",
    "steps.0.readings.viewedColorCount",
    { steps: [buildStep({ readings: { viewedColorCount: "6" } })] },
  ],
  [
    "a short cellMap",
    "steps.0.readings.cellMap",
    { steps: [buildStep({ stepKey: "touch", readings: { cellMap: "01" } })] },
  ],
  ["two photos of one lens", "photos", { photos: [buildPhoto("front"), buildPhoto("front")] }],
])("refuses %s and stores nothing", async ([, expectedDetail, overrides]) => {
  const device = await pairTestDevice(createTestApp());
  const document = buildCompletedDocument(device);

  const response = await device.sendRequest("PUT", `/sessions/${document.id}`, { json: { ...document, ...overrides } });

  await expectProblem(response, 400, "validation_failed", expectedDetail);
  expect((await device.listSessions()).items).toEqual([]);
});

test.for([
  ["malformed JSON", "{", "application/json"],
  ["JSON null", "null", "application/json"],
  ["no body", undefined, "application/json"],
  ["another media type", "{}", "text/plain"],
] as const)("answers 400 to %s", async ([, body, contentType]) => {
  const { sendRequest } = await pairTestDevice(createTestApp());

  const response = await sendRequest("PUT", `/sessions/${randomUUID()}`, {
    body,
    headers: { "Content-Type": contentType },
  });

  await expectProblem(response, 400, "validation_failed");
});

test("refuses a body past 256 KB", async () => {
  const device = await pairTestDevice(createTestApp());

  const response = await device.putSession(buildDocument(device, { deviceLabel: "x".repeat(256 * 1024) }));

  await expectProblem(response, 413, "payload_too_large", "256 KB");
});
