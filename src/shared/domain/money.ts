import { normalizeKeyboardInput } from "./text";

export const MAX_OFFER_AMOUNT = 10_000_000;

export interface CurrencyUnit {
  /** ISO 4217 code. */
  currency: string;
  /** ISO 4217 number of decimals, which can differ from the `Intl` default. */
  currencyExponent: number;
}

export type OfferError = "empty" | "negative" | "malformed" | "ambiguous" | "too_many_decimals" | "too_large";
export type ParsedOffer = { amount: number; error: null } | { amount: null; error: OfferError };

// Groups of three digits, or of two as in India, with one kind of separator.
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., '])(?:\d{2,3}\1)*\d{3}$/;
const DECIMAL_PATTERN = /^(.*)([.,])(\d*)$/;
// What Japanese and Vietnamese keyboards type instead of the symbols that `Intl` knows.
const LOCAL_CURRENCY_AFFIXES: Partial<Record<string, string[]>> = { JPY: ["円"], VND: ["Đ", "VNĐ"] };

export function formatMoney(amount: number, unit: CurrencyUnit, language: string): string {
  return new Intl.NumberFormat(language, {
    style: "currency",
    currency: unit.currency,
    minimumFractionDigits: unit.currencyExponent,
    maximumFractionDigits: unit.currencyExponent,
  }).format(amount / 10 ** unit.currencyExponent);
}

/** Returns the symbol of `currency`, or its code when it has none in `language`. */
export function getCurrencySymbol(currency: string, language: string): string {
  return formatMoney(0, { currency, currencyExponent: 0 }, language).replace("0", "").trim();
}

/** Returns the upper-case ways to write `currency` beside an amount, longest first. */
function listCurrencyAffixes(currency: string): string[] {
  const symbol = normalizeKeyboardInput(getCurrencySymbol(currency, "en")).toUpperCase();
  // The symbol without and with its region, which is the start of the ISO 4217 code: "$" and "US$".
  const narrowSymbol = /\p{Sc}/u.exec(symbol)?.[0];
  const symbolVariants = narrowSymbol === undefined ? [] : [narrowSymbol, currency.slice(0, 2) + narrowSymbol];
  const affixes = [currency, symbol, ...symbolVariants, ...(LOCAL_CURRENCY_AFFIXES[currency] ?? [])];
  return affixes.sort((left, right) => right.length - left.length);
}

function removeCurrencyAffixes(text: string, currency: string): string {
  const affixes = listCurrencyAffixes(currency);
  const prefix = affixes.find((affix) => text.startsWith(affix)) ?? "";
  const suffix = affixes.find((affix) => text.endsWith(affix)) ?? "";
  return text.slice(prefix.length, text.length - suffix.length);
}

function normalizeAmountText(text: string, currency: string): string {
  return removeCurrencyAffixes(normalizeKeyboardInput(text).toUpperCase().trim(), currency)
    .replace(/[\u066B\u3002]/g, ".")
    .replace(/[\u060C\u3001]/g, ",")
    .replace(/[\u066C\u2019]/g, "'")
    .trim();
}

function refuseOffer(error: OfferError): ParsedOffer {
  return { amount: null, error };
}

function convertToMinorUnits(integerText: string, fractionDigits: string, exponent: number): ParsedOffer {
  if (fractionDigits.length > exponent) {
    return refuseOffer("too_many_decimals");
  }
  const amount = Number(integerText.replace(/\D/g, "") + fractionDigits.padEnd(exponent, "0"));
  return amount > MAX_OFFER_AMOUNT ? refuseOffer("too_large") : { amount, error: null };
}

/** Reads every separator in `text` as grouping. Returns null when `text` does not have that form. */
function parseAsInteger(text: string, exponent: number): ParsedOffer | null {
  const isInteger = /^\d+$/.test(text) || GROUPED_INTEGER_PATTERN.test(text);
  return isInteger ? convertToMinorUnits(text, "", exponent) : null;
}

/** Reads the last separator in `text` as the decimal separator. Returns null when `text` does not have that form. */
function parseAsDecimal(text: string, exponent: number): ParsedOffer | null {
  const [, integerText = "", separator, fractionDigits = ""] = DECIMAL_PATTERN.exec(text) ?? [];
  if (separator === undefined || text === separator || integerText.includes(separator)) {
    return null;
  }
  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText);
  return isIntegerValid ? convertToMinorUnits(integerText, fractionDigits, exponent) : null;
}

/** Converts a typed amount to minor units without floating point. */
export function parseOffer(typedText: string, { currency, currencyExponent }: CurrencyUnit): ParsedOffer {
  const text = normalizeAmountText(typedText, currency);
  if (text === "") {
    return refuseOffer("empty");
  }
  if (text.startsWith("-")) {
    return refuseOffer("negative");
  }
  const integerOffer = parseAsInteger(text, currencyExponent);
  const decimalOffer = parseAsDecimal(text, currencyExponent);
  if (integerOffer === null || decimalOffer === null) {
    return integerOffer ?? decimalOffer ?? refuseOffer("malformed");
  }

  // Both forms fit: `text` has one separator followed by three digits, such as "1,250".
  if (currencyExponent === 0) {
    return integerOffer;
  }
  const isClearlyDecimal = decimalOffer.error === null && (text.includes(".") || integerOffer.error !== null);
  return isClearlyDecimal ? decimalOffer : refuseOffer("ambiguous");
}
