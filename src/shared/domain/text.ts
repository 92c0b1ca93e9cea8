// Zero-width characters and direction marks, which pasted text often carries.
const INVISIBLE_PATTERN = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
// Typographic dashes, the minus sign, and the long vowel mark that a Japanese keyboard types for "-".
const DASH_PATTERN = /[\u2010-\u2015\u2212\u30FC]/g;
const DECIMAL_DIGIT_PATTERN = /\p{Nd}/u;
// With the "u" flag the surrogate range matches unpaired surrogates only.
const UNSTORABLE_PATTERN = /[\0\uD800-\uDFFF]/gu;

/** Unicode encodes every script's digits as a contiguous run from 0 to 9, and some runs are adjacent. */
function getDigitValue(codePoint: number): number {
  let runStart = codePoint;
  while (DECIMAL_DIGIT_PATTERN.test(String.fromCodePoint(runStart - 1))) {
    runStart -= 1;
  }
  return (codePoint - runStart) % 10;
}

function convertToAsciiDigit(character: string): string {
  return DECIMAL_DIGIT_PATTERN.test(character) ? String(getDigitValue(character.codePointAt(0) ?? 0)) : character;
}

/** Maps what any keyboard types for a code or a number to its ASCII form. */
export function normalizeKeyboardInput(text: string): string {
  const normalizedText = text.normalize("NFKC").replace(INVISIBLE_PATTERN, "").replace(DASH_PATTERN, "-");
  return Array.from(normalizedText, convertToAsciiDigit).join("");
}

/** Removes NUL, which ends a SQLite string, and the half of an emoji that a length limit leaves. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_PATTERN, "");
}

export function isBlank(text: string): boolean {
  return text.replace(INVISIBLE_PATTERN, "").trim() === "";
}
