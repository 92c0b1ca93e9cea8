import { useIsTablet } from "../../shared/hooks/useIsTablet";

const TABLET_SCALE = 1.6;

/** Returns the factor for the size of a tool's graphic, which grows with the wider column of a tablet. */
export function useToolScale(): number {
  return useIsTablet() ? TABLET_SCALE : 1;
}
