import { createThemedStyles } from "../../../shared/theme";

export const useMotionStyles = createThemedStyles(({ colors, opacities, radii, spacing }) => ({
  dial: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
  indicator: { position: "absolute", borderRadius: radii.full, backgroundColor: colors.primary },
  indicatorOutline: { inset: -spacing.sm, opacity: opacities.faded },
  hidden: { display: "none" },
  figures: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  figure: { flexGrow: 1 },
}));
