import { normalizeDigits } from "./digits.ts";

/** Upper limit of an offer or a payment, in minor units. */
export const MAX_AMOUNT = 10_000_000;

export interface CurrencyFormat {
  currency: string;
  /** The ISO 4217 exponent. `Intl` defaults differ from it for some currencies. */
  currencyExponent: number;
}

export type AmountError = "empty" | "negative" | "malformed" | "ambiguous" | "too_many_decimals" | "too_large";
export type ParsedAmount = { amount: number; error?: undefined } | { amount?: undefined; error: AmountError };

/** Groups of three digits, or Indian groups of two before the last, with one separator throughout. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(?:\d{3}\1)*\d{3}$|^[1-9]\d?,(?:\d{2},)+\d{3}$/;

/** Formats minor units as a plain decimal: 125000 with exponent 2 is "1250.00". */
export function formatDecimal(amount: number, currencyExponent: number): string {
  const digits = String(amount).padStart(currencyExponent + 1, "0");
  return currencyExponent === 0 ? digits : `${digits.slice(0, -currencyExponent)}.${digits.slice(-currencyExponent)}`;
}

/** Formats minor units for display: 125000 USD is "$1,250.00". */
export function formatMoney(amount: number, { currency, currencyExponent }: CurrencyFormat): string {
  return new Intl.NumberFormat("en-US", {
    style: "currency",
    currency,
    minimumFractionDigits: currencyExponent,
    maximumFractionDigits: currencyExponent,
  }).format(amount / 10 ** currencyExponent);
}

function normalizeAmountText(text: string): string {
  return normalizeDigits(text)
    .replaceAll("٫", ".")
    .replace(/[٬’]/g, "'")
    .replace(/^[\s\p{Sc}]+/u, "")
    .replace(/\p{Sc}\s*$/u, "")
    .trim();
}

/** Parses a typed amount to minor units by string operations, so no floating-point rounding occurs. */
export function parseAmount(text: string, currencyExponent: number): ParsedAmount {
  const normalizedText = normalizeAmountText(text);
  if (normalizedText === "") return { error: "empty" };
  if (/^[-−–]/.test(normalizedText)) return { error: "negative" };

  // "1,250" reads as a grouped integer or as three decimals; only exponents 0 and 3 decide between them.
  const hasTwoReadings = /^[1-9]\d{0,2}[.,]\d{3}$/.test(normalizedText);
  if (hasTwoReadings && currencyExponent !== 0 && currencyExponent !== 3) return { error: "ambiguous" };
  const isInteger = hasTwoReadings ? currencyExponent === 0 : GROUPED_INTEGER.test(normalizedText);

  const decimalMatch = isInteger ? null : /^(.*)([.,])(\d*)$/.exec(normalizedText);
  const [, integerText = normalizedText, decimalSeparator, fractionDigits = ""] = decimalMatch ?? [];
  const isValidInteger = /^\d*$/.test(integerText) || GROUPED_INTEGER.test(integerText);
  const repeatsDecimalSeparator = decimalSeparator !== undefined && integerText.includes(decimalSeparator);
  if (!isValidInteger || repeatsDecimalSeparator || !/\d/.test(normalizedText)) return { error: "malformed" };
  if (fractionDigits.length > currencyExponent) return { error: "too_many_decimals" };

  const amount = Number(integerText.replace(/\D/g, "") + fractionDigits.padEnd(currencyExponent, "0"));
  return amount > MAX_AMOUNT ? { error: "too_large" } : { amount };
}

/** Returns the text shown beside an amount field. */
export function describeAmountError(error: AmountError, format: CurrencyFormat): string {
  const { currency, currencyExponent } = format;
  const example = formatDecimal(1250 * 10 ** currencyExponent, currencyExponent);
  const messages: Record<AmountError, string> = {
    empty: "Enter an amount.",
    negative: "The amount can’t be negative.",
    malformed: `Enter a number, such as ${example}.`,
    ambiguous: `That could mean thousands or decimals. Write it like ${example}.`,
    too_many_decimals: `${currency} amounts have ${currencyExponent === 0 ? "no" : `at most ${currencyExponent}`} decimals.`,
    too_large: `The most you can enter is ${formatMoney(MAX_AMOUNT, format)}.`,
  };
  return messages[error];
}
