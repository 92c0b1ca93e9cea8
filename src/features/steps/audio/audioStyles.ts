import { createThemedStyles } from "../../../shared/theme";

export const useAudioStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  section: { gap: spacing.sm, paddingBottom: spacing.md },
  meter: {
    height: sizes.waveform,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  bar: {
    width: sizes.waveformBar,
    minHeight: sizes.waveformBar,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  recordedBar: { backgroundColor: colors.primary },
}));
