import type { Colors, Tone, Tones } from "./colors";
import { DARK_COLORS, DARK_TONES, LIGHT_COLORS, LIGHT_TONES, TOOL_COLORS } from "./colors";
import { BORDER_WIDTHS, DURATIONS_MS, OPACITIES, RADII, SHADOWS, SIZES, SPACING } from "./metrics";
import { TEXT_STYLES } from "./textStyles";

/** The colors that text and icons may use. */
export type ForegroundColor = Tone | "text" | "textSecondary" | "textDisabled" | "primary" | "onPrimary" | "onHeader";

const COMMON_TOKENS = {
  toolColors: TOOL_COLORS,
  spacing: SPACING,
  radii: RADII,
  borderWidths: BORDER_WIDTHS,
  opacities: OPACITIES,
  durations: DURATIONS_MS,
  shadows: SHADOWS,
  sizes: SIZES,
  textStyles: TEXT_STYLES,
};

export type Theme = typeof COMMON_TOKENS & {
  isDark: boolean;
  colors: Colors;
  tones: Tones;
  foregrounds: Record<ForegroundColor, string>;
};

function createTheme(scheme: Pick<Theme, "isDark" | "colors" | "tones">): Theme {
  const { colors, tones } = scheme;
  return {
    ...COMMON_TOKENS,
    ...scheme,
    foregrounds: {
      ...colors,
      success: tones.success.foreground,
      info: tones.info.foreground,
      warning: tones.warning.foreground,
      danger: tones.danger.foreground,
      neutral: tones.neutral.foreground,
    },
  };
}

export const LIGHT_THEME = createTheme({ isDark: false, colors: LIGHT_COLORS, tones: LIGHT_TONES });
export const DARK_THEME = createTheme({ isDark: true, colors: DARK_COLORS, tones: DARK_TONES });
