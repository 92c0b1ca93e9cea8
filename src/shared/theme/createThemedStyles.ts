import type { ImageStyle, TextStyle, ViewStyle } from "react-native";
import { DARK_THEME, LIGHT_THEME, type Theme } from "./themes";
import { useTheme } from "./useTheme";

/** Returns a hook that selects the current theme's styles. `buildStyles` runs once for each theme. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = buildStyles(LIGHT_THEME);
  const darkStyles = buildStyles(DARK_THEME);

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
