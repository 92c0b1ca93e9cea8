import { normalizeText } from "./text.ts";

const DECIMAL_DIGIT = /\p{Nd}/u;

/** Unicode encodes decimal digits in contiguous runs of 0 to 9, and some runs are adjacent. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

/** Applies `normalizeText` and converts digits of any script to ASCII. */
export function normalizeDigits(text: string): string {
  return normalizeText(text).replace(/\p{Nd}/gu, (digit) => String(getDigitValue(digit)));
}
