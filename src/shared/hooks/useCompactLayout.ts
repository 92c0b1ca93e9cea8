import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 700;
const MIN_REGULAR_WIDTH = 360;

/** Classifies the window relative to the text size, since large text leaves as little room as a small screen. */
export function useCompactLayout(): { isShort: boolean; isNarrow: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  return { isShort: height / fontScale < MIN_REGULAR_HEIGHT, isNarrow: width / fontScale < MIN_REGULAR_WIDTH };
}
