import { createThemedStyles } from "../../../shared/theme";

export const useTouchStyles = createThemedStyles(
  ({ borderWidths, colors, radii, sizes, spacing, tones, toolColors }) => ({
    card: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
    coverage: { flex: 1, gap: spacing.lg },
    target: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      overflow: "hidden",
      borderRadius: radii.control,
      borderWidth: borderWidths.thin,
      borderStyle: "dashed",
      borderColor: colors.outline,
    },
    handle: {
      width: sizes.gestureHandle,
      height: sizes.gestureHandle,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radii.full,
      backgroundColor: tones.success.background,
    },
    figures: { minWidth: sizes.tileLarge, maxWidth: "40%", gap: spacing.sm },
    figure: { flexDirection: "column-reverse", alignItems: "flex-start" },
    grid: { position: "absolute", inset: 0, backgroundColor: toolColors.gridLine, gap: spacing.xxs },
    gridRow: { flex: 1, flexDirection: "row", gap: spacing.xxs },
    cell: { flex: 1, borderRadius: radii.cell },
  }),
);
