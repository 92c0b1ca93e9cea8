import { createContext, use } from "react";
import { LIGHT_THEME, type Theme } from "./themes";

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}
