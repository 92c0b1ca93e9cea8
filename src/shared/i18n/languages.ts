export const LANGUAGES = ["en", "vi", "ja"] as const;
export type Language = (typeof LANGUAGES)[number];

/** Never translated, so that a technician finds their language whichever one is active. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", vi: "Tiếng Việt", ja: "日本語" };
