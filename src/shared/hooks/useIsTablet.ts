import { useWindowDimensions } from "react-native";
import { useTheme } from "../theme";

/** Returns whether the window's shorter side fits the full width of the content column. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  const { sizes } = useTheme();
  return Math.min(width, height) >= sizes.contentMaxWidth;
}
