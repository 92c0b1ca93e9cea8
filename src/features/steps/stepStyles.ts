import { createThemedStyles } from "../../shared/theme";

export const useStepStyles = createThemedStyles(({ radii, spacing, toolColors }) => ({
  content: { gap: spacing.md },
  heading: { gap: spacing.xxs, paddingHorizontal: spacing.xs },
  note: { gap: spacing.sm },
  fullScreenTool: { flex: 1, alignItems: "center", justifyContent: "center" },
  fullScreenHint: {
    margin: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: toolColors.overlay,
  },
}));
