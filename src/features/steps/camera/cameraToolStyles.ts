import { createThemedStyles } from "../../../shared/theme";

export const useCameraToolStyles = createThemedStyles(({ borderWidths, colors, radii, spacing }) => ({
  card: { flexDirection: "row" },
  column: { flex: 1, gap: spacing.sm },
  title: { flexGrow: 1 },
  button: { paddingHorizontal: spacing.sm },
  emptyFrame: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: borderWidths.thin,
    borderStyle: "dashed",
    borderColor: colors.outline,
  },
}));
