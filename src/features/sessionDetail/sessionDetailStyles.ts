import { createThemedStyles } from "../../shared/theme";

export const useSessionDetailStyles = createThemedStyles(({ spacing }) => ({
  byline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  bylineText: { flexShrink: 1 },
}));
