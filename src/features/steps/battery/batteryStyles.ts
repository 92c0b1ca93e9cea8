import { createThemedStyles } from "../../../shared/theme";

export const useBatteryStyles = createThemedStyles(({ sizes, spacing }) => ({
  card: { alignItems: "center", gap: spacing.lg, paddingVertical: spacing.xl },
  compactCard: { gap: spacing.sm, paddingVertical: spacing.md },
  gauge: { width: sizes.gauge, height: sizes.gauge, justifyContent: "center", padding: spacing.lg },
  ring: { position: "absolute", inset: 0, transform: [{ rotate: "-90deg" }] },
}));
