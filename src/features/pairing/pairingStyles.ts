import { createThemedStyles } from "../../shared/theme";

export const usePairingStyles = createThemedStyles(({ borderWidths, colors, radii, sizes, spacing, tones }) => ({
  backButton: { position: "absolute", top: spacing.sm, left: spacing.lg, zIndex: 1 },
  brand: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.lg, paddingVertical: spacing.sm },
  brandText: { gap: spacing.xs },
  card: { gap: spacing.lg, padding: spacing.lg + spacing.xs },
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
  activeCodeCell: { borderWidth: borderWidths.thick, borderColor: colors.primary },
  invalidCodeCell: { borderColor: tones.danger.foreground },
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
