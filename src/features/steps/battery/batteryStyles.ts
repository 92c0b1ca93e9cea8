import { createThemedStyles } from "../../../shared/theme";

export const useBatteryStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { alignItems: "center", gap: spacing.lg, paddingVertical: spacing.xl },
  compactCard: { gap: spacing.sm, paddingVertical: spacing.md },
  gauge: { justifyContent: "center", padding: spacing.lg },
  ring: { position: "absolute", inset: 0, transform: [{ rotate: "-90deg" }] },
  barTrack: { alignSelf: "stretch", height: spacing.sm, borderRadius: radii.full, backgroundColor: colors.inset },
  barFill: { flex: 1, borderRadius: radii.full, backgroundColor: colors.primary },
}));
