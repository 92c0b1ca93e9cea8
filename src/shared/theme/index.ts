export type { Tone } from "./colors";
export { createThemedStyles } from "./createThemedStyles";
export type { TextVariant } from "./textStyles";
export type { ForegroundColor } from "./themes";
export { useTheme } from "./useTheme";
