import type { TextStyle } from "react-native";

/** One family for each weight: Android does not apply `fontWeight` to a font that is loaded at runtime. */
export const FONT_FAMILIES = {
  regular: "Inter-Regular",
  medium: "Inter-Medium",
  semiBold: "Inter-SemiBold",
  bold: "Inter-Bold",
  mono: "JetBrainsMono-Medium",
};

const { regular, medium, semiBold, bold, mono } = FONT_FAMILIES;

/** Inter's tabular feature also widens hyphens and colons, so running text does not use it. */
export const TABULAR_FIGURES = { fontVariant: ["tabular-nums" as const] };

export const TEXT_STYLES = {
  display: { fontFamily: bold, fontSize: 44, lineHeight: 52, letterSpacing: -1, ...TABULAR_FIGURES },
  figure: { fontFamily: bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6, ...TABULAR_FIGURES },
  title: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  badge: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  input: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  controlLabel: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: mono, fontSize: 24, lineHeight: 32 },
  mono: { fontFamily: mono, fontSize: 15, lineHeight: 20 },
  monoCaption: { fontFamily: mono, fontSize: 13, lineHeight: 18 },
};

export type TextVariant = keyof typeof TEXT_STYLES;

/** Kana and kanji. */
const JAPANESE_PATTERN = /[\u3040-\u30ff\u4e00-\u9fff]/;

const INTER_WEIGHTS: Record<string, TextStyle["fontWeight"]> = {
  [regular]: "400",
  [medium]: "500",
  [semiBold]: "600",
  [bold]: "700",
};

/** Inter has no Japanese glyphs, and their fallback can ignore its weight, so Japanese `text` gets the system font. */
export function getTextStyle(variant: TextVariant, text: string): TextStyle {
  const style = TEXT_STYLES[variant];
  const fontWeight = INTER_WEIGHTS[style.fontFamily];
  return fontWeight !== undefined && JAPANESE_PATTERN.test(text)
    ? { ...style, fontFamily: undefined, fontWeight, letterSpacing: 0 }
    : style;
}

const MAX_SCALED_FONT_SIZE = 34;

/** Lets text up to the heading size double, while larger variants stop before a word outgrows a narrow screen. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.max(1, MAX_SCALED_FONT_SIZE / TEXT_STYLES[variant].fontSize);
}
