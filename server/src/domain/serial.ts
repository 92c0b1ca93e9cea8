import { normalizeDigits } from "./digits.ts";

/** A normalized serial: 8 to 20 letters and digits, which includes a 15-digit IMEI. */
export const SERIAL_PATTERN = /^[A-Z0-9]{8,20}$/;

/** Converts a typed or pasted serial to its stored form. */
export function normalizeSerial(text: string): string {
  return normalizeDigits(text)
    .toUpperCase()
    .replace(/[\s\p{Pd}−/]/gu, "");
}

function hasValidLuhnDigit(digits: string): boolean {
  const checksum = Array.from(digits, Number)
    .reverse()
    .map((digit, index) => (index % 2 === 0 ? digit : digit * 2))
    .reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0);
  return checksum % 10 === 0;
}

/** Reports whether a normalized `serial` resembles a mistyped IMEI. Such a serial is still valid. */
export function isSuspectImei(serial: string): boolean {
  return /^\d{14,16}$/.test(serial) && (serial.length !== 15 || !hasValidLuhnDigit(serial));
}
