import * as fc from "fast-check";
import { formatMoney, getCurrencySymbol, MAX_OFFER_AMOUNT, parseOffer } from "./money";

const EXPONENTS = { USD: 2, CAD: 2, EUR: 2, CHF: 2, INR: 2, JPY: 0, VND: 0, BHD: 3, IQD: 3 };
type Currency = keyof typeof EXPONENTS;

const getUnit = (currency: Currency) => ({ currency, currencyExponent: EXPONENTS[currency] });

test.each<[Currency, string, number]>([
  ["EUR", "84,50", 8450],
  ["EUR", "84,5", 8450],
  ["EUR", "1\u202F250,00\u00A0€", 125000],
  ["USD", "1,250.00", 125000],
  ["USD", "1.250,00", 125000],
  ["USD", "1 250", 125000],
  ["USD", "19.99", 1999],
  ["USD", "0", 0],
  ["USD", ".5", 50],
  ["USD", "120.", 12000],
  ["USD", "007", 700],
  ["USD", "100000.00", 10_000_000],
  ["USD", " $120.00\n", 12000],
  ["USD", "US$120", 12000],
  ["USD", "$120 usd", 12000],
  ["USD", "\u200F١٢٠٫٥٠\u200E", 12050],
  ["USD", "１２０．５０", 12050],
  ["USD", "120。50", 12050],
  ["CAD", "CA$120", 12000],
  ["CAD", "120,00 $", 12000],
  ["CHF", "1’250.00", 125000],
  ["INR", "₹1,00,000", 10_000_000],
  ["JPY", "18,000", 18000],
  ["JPY", "￥１８、０００", 18000],
  ["JPY", "18,000円", 18000],
  ["VND", "2.500.000đ", 2_500_000],
  ["VND", "2.500.000 VNĐ", 2_500_000],
  ["BHD", "45.125", 45125],
  ["BHD", "45,125", 45125],
  ["BHD", "1.250", 1250],
  ["BHD", "1,250.500", 1_250_500],
])("reads %s %j as %d minor units", (currency, text, amount) => {
  expect(parseOffer(text, getUnit(currency))).toEqual({ amount, error: null });
});

test.each<[Currency, string, string]>([
  ["USD", "", "empty"],
  ["USD", " $ ", "empty"],
  ["USD", "1,250", "ambiguous"],
  ["USD", "1.250", "ambiguous"],
  ["BHD", "1,250", "ambiguous"],
  ["USD", "-5", "negative"],
  ["USD", "−5", "negative"],
  ["USD", "-$5", "negative"],
  ["USD", "$-5", "negative"],
  ["USD", "100000.01", "too_large"],
  ["USD", "9".repeat(30), "too_large"],
  ["USD", "0.125", "too_many_decimals"],
  ["JPY", "18000.5", "too_many_decimals"],
  ["USD", "1$250", "malformed"],
  ["USD", "€120", "malformed"],
  ["USD", "12 50", "malformed"],
  ["USD", "1,250,00", "malformed"],
  ["USD", "1.2.3", "malformed"],
  ["USD", "1e3", "malformed"],
  ["USD", "100-120", "malformed"],
  ["USD", ".", "malformed"],
])("refuses %s %j as %s", (currency, text, error) => {
  expect(parseOffer(text, getUnit(currency))).toEqual({ amount: null, error });
});

test.each<Currency>(["BHD", "IQD"])("shows %s with the three decimals of ISO 4217", (currency) => {
  expect(formatMoney(45125, getUnit(currency), "en")).toBe(`${currency}\u00A045.125`);
});

test("uses the code of a currency that has no symbol", () => {
  expect([getCurrencySymbol("USD", "en"), getCurrencySymbol("BHD", "en")]).toEqual(["$", "BHD"]);
});

describe("properties", () => {
  const parameters = { seed: 1, numRuns: 500 };
  const unitArbitrary = fc.constantFrom<Currency>("USD", "EUR", "JPY", "VND", "BHD").map(getUnit);
  const amountArbitrary = fc.nat(MAX_OFFER_AMOUNT);

  function formatPlainAmount(amount: number, exponent: number, separator: string) {
    const digits = String(amount).padStart(exponent + 1, "0");
    return exponent === 0 ? digits : digits.slice(0, -exponent) + separator + digits.slice(-exponent);
  }

  test("reads every amount exactly in the digits of any script", () => {
    const zeroArbitrary = fc.constantFrom(0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10);
    const property = fc.property(amountArbitrary, unitArbitrary, zeroArbitrary, (amount, unit, zeroCodePoint) => {
      const text = formatPlainAmount(amount, unit.currencyExponent, ".").replace(/\d/g, (digit) =>
        String.fromCodePoint(zeroCodePoint + Number(digit)),
      );
      expect(parseOffer(text, unit).amount).toBe(amount);
    });
    return fc.assert(property, parameters);
  });

  test("reads a decimal comma like a decimal point", () => {
    const property = fc.property(amountArbitrary, (amount) => {
      expect(parseOffer(formatPlainAmount(amount, 2, ","), getUnit("EUR")).amount).toBe(amount);
    });
    return fc.assert(property, parameters);
  });

  test("reads a formatted amount of any region as itself, unless three decimals make it ambiguous", () => {
    const languageArbitrary = fc.constantFrom("en", "vi", "ja", "de", "de-CH", "en-IN", "es", "pt-BR");
    const property = fc.property(amountArbitrary, unitArbitrary, languageArbitrary, (amount, unit, language) => {
      const offer = parseOffer(formatMoney(amount, unit, language), unit);
      fc.pre(unit.currencyExponent !== 3 || offer.error !== "ambiguous");
      expect(offer).toEqual({ amount, error: null });
    });
    return fc.assert(property, parameters);
  });

  test("returns an error or an integer within the limit for any text", () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(..."0123456789.,' -$e٫\u200B") });
    const property = fc.property(textArbitrary, unitArbitrary, (text, unit) => {
      const { amount } = parseOffer(text, unit);
      return amount === null || (Number.isInteger(amount) && amount >= 0 && amount <= MAX_OFFER_AMOUNT);
    });
    return fc.assert(property, parameters);
  });
});
