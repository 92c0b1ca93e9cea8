import { useColorScheme } from "react-native";
import { DARK_THEME, LIGHT_THEME, type Theme } from "./themes";

/** Returns the theme for the system's color scheme. */
export function useTheme(): Theme {
  return useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
}
