import { normalizeKeyboardInput } from "./text";

const IMEI_LENGTH = 15;
// A caption that is pasted with a serial, such as "IMEI 2: " or "S/N ".
const CAPTION_PATTERN = /^\s*(?:imei(?:\s?[12](?=\s?:)|[12](?=\s))?|serial(?:\snumber)?|s\/n)[\s:]+/i;

/** 8 to 20 letters and digits, which includes a 15-digit IMEI. */
export const SERIAL_PATTERN = /^[A-Z0-9]{8,20}$/;

export type SerialWarning = "check_digit" | "length";

export function normalizeSerial(text: string): string {
  return normalizeKeyboardInput(text)
    .replace(CAPTION_PATTERN, "")
    .replace(/[\s/-]/g, "")
    .toUpperCase();
}

function hasValidLuhnDigit(digits: string): boolean {
  const digitSum = [...digits].reverse().reduce((sum, digit, index) => {
    const product = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return sum + (product > 9 ? product - 9 : product);
  }, 0);
  return digitSum % 10 === 0;
}

/** Returns why `text` looks like a mistyped IMEI. A warning never blocks saving. */
export function getSerialWarning(text: string): SerialWarning | null {
  const serial = normalizeSerial(text);
  if (!/^\d{14,16}$/.test(serial)) {
    return null;
  }
  if (serial.length !== IMEI_LENGTH) {
    return "length";
  }
  return hasValidLuhnDigit(serial) ? null : "check_digit";
}
