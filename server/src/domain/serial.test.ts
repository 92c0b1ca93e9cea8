import { expect, test } from "vitest";
import { isSuspectImei, normalizeSerial, normalizeSerialInput, SERIAL_PATTERN } from "./serial.ts";

test.each([
  ["00-440000-123456-4", "004400001234564"],
  ["zx12 ab34cd", "ZX12AB34CD"],
  ["\u202a004400/00/123456/4\u202c\n", "004400001234564"],
  ["ｚｘ１２–ａｂ٣٤ｃｄ", "ZX12AB34CD"],
])("normalizes %j to the valid serial %s", (text, expected) => {
  expect(normalizeSerial(text)).toBe(expected);
  expect(expected).toMatch(SERIAL_PATTERN);
});

test.each(["IMEI 004400001234564", " IMEI2\t00 440000 123456 4", "imei 1: 004400.00.123456.4", "S/N 004400001234564"])(
  "removes the caption from the input %j",
  (text) => {
    expect(normalizeSerialInput(text)).toBe("004400001234564");
  },
);

test.each(["004400001234565", "00440000123456", "0044000012345640"])("marks %s as a suspect IMEI", (serial) => {
  expect(isSuspectImei(serial)).toBe(true);
});

test.each(["004400001234564", "004400001234572", "ZX12AB34CD"])("does not mark %s as a suspect IMEI", (serial) => {
  expect(isSuspectImei(serial)).toBe(false);
});
