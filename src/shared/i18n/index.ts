export { createI18n, type TranslationKey } from "./createI18n";
export { LANGUAGE_NAMES, LANGUAGES, type Language } from "./languages";
