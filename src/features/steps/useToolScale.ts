import { useWindowDimensions } from "react-native";
import { useTheme } from "../../shared/theme";

const TABLET_SCALE = 1.6;

/** Returns the factor for the size of a tool's graphic, which grows with the wider column of a tablet. */
export function useToolScale(): number {
  const { width, height } = useWindowDimensions();
  const { sizes } = useTheme();
  return Math.min(width, height) >= sizes.contentMaxWidth ? TABLET_SCALE : 1;
}
