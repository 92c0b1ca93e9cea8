import { createThemedStyles } from "../../../shared/theme";

export const useDisplayStyles = createThemedStyles(({ borderWidths, colors, radii, sizes, spacing }) => ({
  swatches: { flexDirection: "row", gap: spacing.sm },
  swatch: { flex: 1, overflow: "hidden", borderRadius: radii.tile },
  swatchOutline: { borderWidth: borderWidths.thin, borderColor: colors.divider },
  brightnessHeading: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  sliderRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginBottom: -spacing.sm },
  slider: { flex: 1, height: sizes.touchTarget },
}));
