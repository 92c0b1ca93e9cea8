import { createThemedStyles } from "../../shared/theme";

export const useStepStyles = createThemedStyles(({ radii, sizes, spacing, toolColors }) => ({
  content: { gap: spacing.md },
  heading: { gap: spacing.xxs, paddingHorizontal: spacing.xs },
  note: { gap: spacing.sm },
  otherDeviceCard: { alignItems: "center", paddingVertical: spacing.xxl },
  rowButton: { marginBottom: spacing.md },
  subResultRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    rowGap: spacing.sm,
    columnGap: spacing.xs,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  // The label takes the free space from the growing control, which fills a line only after wrapping.
  subResultLabel: { flexGrow: 1000, flexShrink: 1, flexDirection: "row", alignItems: "center" },
  subResultLeading: { width: sizes.touchTarget + spacing.sm },
  subResultText: { flex: 1 },
  fullScreenTool: { flex: 1, alignItems: "center", justifyContent: "center" },
  fullScreenHint: {
    margin: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: toolColors.overlay,
  },
}));
