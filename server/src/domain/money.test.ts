import { expect, test } from "vitest";
import { describeAmountError, formatDecimal, formatMoney, parseAmount } from "./money.ts";

test.each([
  ["84,50", 2, 8450],
  ["1,250.00", 2, 125000],
  ["1.250,00", 2, 125000],
  ["1\u202f250,5", 2, 125050],
  ["1’250.00", 2, 125000],
  ["19.99", 2, 1999],
  [" $19.99 ", 2, 1999],
  ["84,50 €", 2, 8450],
  ["0", 2, 0],
  [".5", 2, 50],
  ["120.", 2, 12000],
  ["100000.00", 2, 10_000_000],
  ["١٢٠٫٥٠", 2, 12050],
  ["１８，０００", 0, 18000],
  ["1.250.000", 0, 1_250_000],
  ["1,25,000", 0, 125000],
  ["45.125", 3, 45125],
])("parses %j with exponent %i as %i", (text, exponent, expected) => {
  expect(parseAmount(text, exponent)).toEqual({ amount: expected });
});

test.each([
  ["  ", 2, "empty"],
  ["1,250", 2, "ambiguous"],
  ["-5", 2, "negative"],
  ["100000.01", 2, "too_large"],
  ["18000.5", 0, "too_many_decimals"],
  ["0.125", 2, "too_many_decimals"],
  ["1,250,00", 2, "malformed"],
  ["12 50", 2, "malformed"],
  ["1e3", 2, "malformed"],
  [".", 2, "malformed"],
])("refuses %j with exponent %i as %s", (text, exponent, expected) => {
  expect(parseAmount(text, exponent)).toEqual({ error: expected });
});

test.each([
  [125000, "USD", 2, "$1,250.00"],
  [18000, "JPY", 0, "¥18,000"],
  [45125, "BHD", 3, "BHD\u00a045.125"],
  [45125, "IQD", 3, "IQD\u00a045.125"],
])("formats %i %s with the ISO 4217 exponent", (amount, currency, currencyExponent, expected) => {
  expect(formatMoney(amount, { currency, currencyExponent })).toBe(expected);
});

test.each([0, 2, 3, 4])("parses its own plain decimals with exponent %i", (exponent) => {
  for (const amount of [0, 5, 1250, 45125, 10_000_000]) {
    expect(parseAmount(formatDecimal(amount, exponent), exponent)).toEqual({ amount });
  }
});

test("names the limit in the store's currency", () => {
  expect(describeAmountError("too_large", { currency: "USD", currencyExponent: 2 })).toContain("$100,000.00");
});
