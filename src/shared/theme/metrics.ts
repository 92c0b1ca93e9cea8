export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { header: 32, card: 20, listCard: 16, control: 14, tile: 12, cell: 3, full: 999 };

export const BORDER_WIDTHS = { thin: 1, thick: 2 };

export const OPACITIES = { pressed: 0.7, disabled: 0.4, faded: 0.2 };

export const DURATIONS_MS = { short: 150, medium: 200, long: 250 };

export const SHADOWS = {
  card: "0 2px 10px rgba(15, 21, 19, 0.06)",
  footer: "0 0 16px rgba(15, 21, 19, 0.1)",
  footerDark: "0 0 16px rgba(0, 0, 0, 0.7)",
};

export const SIZES = {
  touchTarget: 48,
  control: 52,
  chip: 40,
  tile: 40,
  tileLarge: 64,
  iconSmall: 15,
  iconMedium: 20,
  icon: 24,
  iconLarge: 32,
  logo: 92,
  logoCompact: 32,
  illustration: 168,
  illustrationCompact: 112,
  contentMaxWidth: 600,
  pairingMaxWidth: 420,
  pairingBrandMaxHeight: 400,
  dialogMaxWidth: 340,
  messageMaxWidth: 300,
  rowTextMinWidth: 88,
  conditionControlMinWidth: 136,
  multilineMaxHeight: 176,
  headerOverlap: 36,
  progressBar: 5,
  codeCell: 56,
  swatch: 92,
  touchMap: 94,
  gestureTarget: 130,
  gestureHandle: 84,
  gauge: 174,
  gaugeStroke: 14,
  tiltDial: 204,
  tiltBubble: 40,
  waveform: 72,
  waveformBar: 4,
  shutter: 72,
  shutterRing: 4,
  lensPhoto: 180,
  thumbnail: 76,
  recordPhoto: 114,
};
