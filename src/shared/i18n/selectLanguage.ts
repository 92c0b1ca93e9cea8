import { LANGUAGES, type Language } from "./languages";

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the first supported language in `preferredCodes`, or English. */
export function selectLanguage(preferredCodes: (string | null)[]): Language {
  return preferredCodes.find(isLanguage) ?? "en";
}
