export type Tone = "success" | "info" | "warning" | "danger" | "neutral";
export type Tones = Record<Tone, { foreground: string; background: string }>;

/** Identical in both color schemes. */
export const BRAND_COLORS = {
  gradientStart: "#08523F",
  gradientEnd: "#128062",
  glow: "#FFB061",
  accent: "#D9822B",
  logoTile: "#FFFFFF",
  logoOutline: "#11745A",
  onHeader: "#FFFFFF",
  headerControl: "#0000002B",
  headerOutline: "#FFFFFF52",
  headerTrack: "#FFFFFF4D",
};

export const LIGHT_COLORS = {
  ...BRAND_COLORS,
  page: "#F6F4F1",
  card: "#FFFFFF",
  inset: "#F1EFEB",
  text: "#14201C",
  textSecondary: "#59635F",
  textDisabled: "#868E8A",
  divider: "#E7E4DF",
  outline: "#868E8A",
  primary: "#11745A",
  onPrimary: "#FFFFFF",
  scrim: "#0A100E8C",
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  ...BRAND_COLORS,
  page: "#0F1513",
  card: "#1A2320",
  inset: "#242F2B",
  text: "#EEF2F0",
  textSecondary: "#A3B0AB",
  textDisabled: "#74837D",
  divider: "#2C3834",
  outline: "#74837D",
  primary: "#4CCB9E",
  onPrimary: "#06231A",
  scrim: "#000000A3",
};

export const LIGHT_TONES: Tones = {
  success: { foreground: "#065F46", background: "#DDF5EA" },
  info: { foreground: "#1B5A85", background: "#E1EFFA" },
  warning: { foreground: "#8A4A0B", background: "#FDF0DC" },
  danger: { foreground: "#A11D1D", background: "#FDE7E5" },
  neutral: { foreground: "#4A5551", background: "#ECEBE7" },
};

export const DARK_TONES: Tones = {
  success: { foreground: "#7FE3BC", background: "#12382B" },
  info: { foreground: "#9ACDF2", background: "#16324A" },
  warning: { foreground: "#F7C67E", background: "#3E2D12" },
  danger: { foreground: "#FFB0A8", background: "#47201D" },
  neutral: { foreground: "#C2CCC8", background: "#2C3834" },
};

/** Independent of the color scheme, so that a hardware check looks the same on every device. */
export const TOOL_COLORS = {
  testColors: { red: "#FF0000", green: "#00FF00", blue: "#0000FF", white: "#FFFFFF", black: "#000000" },
  testGradient: ["#000000", "#FFFFFF"],
  cellTouched: "#2FA37E",
  cellUntouched: "#252D2A",
  gridLine: "#0F1513",
  backdrop: "#000000",
  overlay: "#000000B8",
  onOverlay: "#FFFFFF",
} as const;
