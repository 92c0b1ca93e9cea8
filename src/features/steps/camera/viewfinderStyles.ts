import { createThemedStyles } from "../../../shared/theme";

export const useViewfinderStyles = createThemedStyles(({ opacities, radii, sizes, spacing, toolColors }) => ({
  screen: { flex: 1, backgroundColor: toolColors.backdrop },
  toolbar: { flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  title: { flex: 1, marginRight: sizes.touchTarget },
  body: { flex: 1 },
  reversed: { flexDirection: "column-reverse" },
  preview: {
    flex: 1,
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: toolColors.cellUntouched,
  },
  savedMessage: { position: "absolute", top: 0, left: 0, right: 0, alignItems: "center", padding: spacing.md },
  progress: { alignSelf: "center", flexDirection: "row", alignItems: "center", gap: spacing.md },
  progressText: { flexShrink: 1 },
  failure: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.lg, padding: spacing.xl },
  failureSection: { width: "100%", maxWidth: sizes.messageMaxWidth, gap: spacing.sm },
  controls: { flexDirection: "row", alignItems: "center", padding: spacing.lg },
  sideControl: { flex: 1, minHeight: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
  shutter: {
    width: sizes.shutter,
    height: sizes.shutter,
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: sizes.shutterRing,
    borderColor: toolColors.onOverlay,
  },
  shutterFill: { flex: 1, borderRadius: radii.full, backgroundColor: toolColors.onOverlay },
  disabled: { opacity: opacities.disabled },
}));
