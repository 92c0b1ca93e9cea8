import * as fc from "fast-check";
import { getSerialWarning, normalizeSerial } from "./serial";

test.each([
  ["00-440000-123456-4", "004400001234564"],
  ["IMEI 004400001234564", "004400001234564"],
  ["imei 2: 00 440000 123456 4", "004400001234564"],
  ["S/N ZX12AB34CD", "ZX12AB34CD"],
  ["zx12 ab34cd", "ZX12AB34CD"],
  ["004400/00/123456/4\n", "004400001234564"],
  ["\u202A00 440000 123456 4\u202C", "004400001234564"],
  ["ｚｘ１２ーａｂ３４–ｃｄ", "ZX12AB34CD"],
  ["٠٠٤٤٠٠٠٠١٢٣٤٥٦٤", "004400001234564"],
])("normalizes %j to %s", (text, expected) => {
  expect(normalizeSerial(text)).toBe(expected);
});

test.each([
  ["004400001234564", null],
  ["00-440000-123457-2", null],
  ["004400001234565", "check_digit"],
  ["00440000123456", "length"],
  ["0044000012345640", "length"],
  ["12345678", null],
  ["ZX12AB34CD", null],
  ["", null],
])("the warning for %j is %s", (text, expected) => {
  expect(getSerialWarning(text)).toBe(expected);
});

describe("properties", () => {
  const parameters = { seed: 1, numRuns: 300 };
  const DIGITS = [..."0123456789"];
  const imeiBodyArbitrary = fc.stringMatching(/^[0-9]{14}$/);
  const listValidImeis = (candidates: string[]) => candidates.filter((imei) => getSerialWarning(imei) === null);

  test("case, width and separators do not change a serial", () => {
    const characterArbitrary = fc.record({
      character: fc.stringMatching(/^[A-Z0-9]$/),
      isLowerCase: fc.boolean(),
      widthOffset: fc.constantFrom(0, 0xfee0),
      separator: fc.constantFrom("", " ", "-", "/", "\u00A0", "\u2011", "\u200B", "\t"),
    });
    const property = fc.property(fc.array(characterArbitrary, { minLength: 8, maxLength: 20 }), (entries) => {
      const typedCharacters = entries.map(({ character, isLowerCase, widthOffset, separator }) => {
        const characterCode = (isLowerCase ? character.toLowerCase() : character).charCodeAt(0);
        return String.fromCharCode(characterCode + widthOffset) + separator;
      });
      expect(normalizeSerial(typedCharacters.join(""))).toBe(entries.map(({ character }) => character).join(""));
    });
    return fc.assert(property, parameters);
  });

  test("every mistyped digit of an IMEI gets a warning", () => {
    const property = fc.property(imeiBodyArbitrary, fc.nat(14), (body, index) => {
      const [imei = ""] = listValidImeis(DIGITS.map((digit) => body + digit));
      const variants = DIGITS.map((digit) => imei.slice(0, index) + digit + imei.slice(index + 1));
      expect(listValidImeis(variants)).toEqual([imei]);
    });
    return fc.assert(property, parameters);
  });
});
