import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { DARK_THEME, LIGHT_THEME } from "./themes";
import { ThemeContext } from "./useTheme";

/** Holds the only subscription to the system's color scheme, so that all components change theme in one render. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
