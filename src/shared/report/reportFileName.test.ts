import * as fc from "fast-check";
import { buildSampleSession, SAMPLE_STORE } from "../../../test/recordFixtures";
import type { Session } from "../domain/session";
import { buildReportFileName } from "./reportFileName";

function buildFileName(values: Partial<Session>) {
  return buildReportFileName(buildSampleSession(values), SAMPLE_STORE.timeZone);
}

test.each([
  ["Pixel 8", "-Pixel-8"],
  ["Galaxy S24+ (8/256)", "-Galaxy-S24-Plus-8-256"],
  ['../a\\b:c*?"<>|%#.', "-a-b-c"],
  ["Điện thoại cũ", "-Điện-thoại-cũ"],
  ["らくらくスマートフォン　Ｆ－５２Ｂ", "-らくらくスマートフォン-F-52B"],
  ["\u202EPixel\n8", "-Pixel-8"],
  ["📱 ❤️", ""],
])("names the file by the store's date, the record number and the model %j", (deviceLabel, expectedSuffix) => {
  expect(buildFileName({ deviceLabel })).toBe(`Gradebench-2027-01-31-No-1042${expectedSuffix}.pdf`);
});

test("uses the start of the session id until there is a record number", () => {
  expect(buildFileName({ deviceLabel: "Pixel 8", recordNumber: null })).toBe(
    "Gradebench-2027-01-31-5b0c1f0e-Pixel-8.pdf",
  );
});

test("stays within 255 bytes for a model of 60 four-byte letters", () => {
  expect(Buffer.byteLength(buildFileName({ deviceLabel: "𠮷".repeat(60), recordNumber: 1 }))).toBeLessThan(256);
});

test("has only letters, digits and hyphens for any model", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 60 }), (deviceLabel) => {
      expect(buildFileName({ deviceLabel })).toMatch(/^Gradebench[\p{L}\p{M}\p{N}-]+\.pdf$/u);
    }),
  );
});
