import { createThemedStyles } from "../../shared/theme";

export const usePairingStyles = createThemedStyles(({ borderWidths, colors, radii, sizes, spacing, tones }) => ({
  backButton: { position: "absolute", top: spacing.sm, left: spacing.lg, zIndex: 1 },
  // Fills a phone, and is centered on a tablet.
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: sizes.pairingMaxWidth,
    alignSelf: "center",
    justifyContent: "center",
    gap: spacing.md,
  },
  brand: {
    flexGrow: 1,
    maxHeight: sizes.pairingBrandMaxHeight,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  shortBrand: { gap: spacing.md, paddingVertical: 0 },
  compactBrand: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  brandText: { gap: spacing.xs },
  card: { gap: spacing.lg, padding: spacing.lg + spacing.xs },
  compactCard: { gap: spacing.md, padding: spacing.lg },
  heading: { gap: spacing.xs },
  codeField: { gap: spacing.sm },
  codeCells: { flexDirection: "row", gap: spacing.sm },
  codeCell: {
    flex: 1,
    minHeight: sizes.codeCell,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    borderWidth: borderWidths.thin,
    borderColor: colors.outline,
  },
  narrowCodeCells: { gap: spacing.xs },
  narrowCodeCell: { minHeight: sizes.touchTarget, borderRadius: radii.tile },
  activeCodeCell: { borderWidth: borderWidths.thick, borderColor: colors.primary },
  invalidCodeCell: { borderColor: tones.danger.foreground },
  result: { marginVertical: "auto", gap: spacing.md },
  // Covers the cells and receives their taps. iOS sends no touch to a view whose opacity is below 0.01.
  // The minimal font size makes a tap on any cell put the hidden caret after the last character.
  codeInput: {
    position: "absolute",
    inset: 0,
    padding: 0,
    fontSize: 1,
    opacity: 0.02,
    color: "transparent",
    outlineWidth: 0,
  },
}));
