import { normalizeDigits } from "./digits.ts";

/** A normalized serial: 8 to 20 letters and digits, which includes a 15-digit IMEI. */
export const SERIAL_PATTERN = /^[A-Z0-9]{8,20}$/;

/** A caption that is pasted with a serial, such as "IMEI 2: " or "S/N ". */
const CAPTION_PATTERN = /^\s*(?:imei(?:\s?[12](?=\s?:)|[12](?=\s))?|serial(?:\snumber)?|s\/n)[\s:]+/i;

/** Converts a serial to its stored form. */
export function normalizeSerial(text: string): string {
  return normalizeDigits(text)
    .toUpperCase()
    .replace(/[\s\p{Pd}−/]/gu, "");
}

/** Normalizes a serial that staff type or paste in the portal, where it can include a caption or dots. */
export function normalizeSerialInput(text: string): string {
  return normalizeSerial(normalizeDigits(text).replace(CAPTION_PATTERN, "")).replaceAll(".", "");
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
