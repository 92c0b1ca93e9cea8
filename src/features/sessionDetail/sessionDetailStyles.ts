import { createThemedStyles } from "../../shared/theme";

export const useSessionDetailStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  pillRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  pillRowText: { flexShrink: 1 },
  syncStatus: { gap: spacing.xs },
  cancelReason: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.inset,
  },
  compactShareButton: { paddingHorizontal: spacing.sm },
}));
