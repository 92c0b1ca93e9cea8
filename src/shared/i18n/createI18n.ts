import { createInstance, type i18n, type ParseKeys } from "i18next";
import { LANGUAGES, type Language } from "./languages";
import { en } from "./locales/en";
import { ja } from "./locales/ja";
import { vi } from "./locales/vi";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TranslationKey = ParseKeys;

/**
 * Returns an initialized instance. Hermes has no `Intl.PluralRules`, so on a phone i18next selects `_one` for
 * `count` 1 and `_other` otherwise, in every language. Each locale therefore defines both forms.
 */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With bundled resources and `initAsync: false`, initialization completes before `init` returns.
  void instance.init({
    lng: language,
    fallbackLng: "en",
    supportedLngs: LANGUAGES,
    resources: { en: { translation: en }, vi: { translation: vi }, ja: { translation: ja } },
    initAsync: false,
    // Translations are plain text. Code that builds HTML escapes the whole translated string.
    interpolation: { escapeValue: false },
  });
  return instance;
}
