import { createThemedStyles } from "../../theme";

export const useRecordStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  identityText: { flex: 1 },
  counts: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  count: {
    flexGrow: 1,
    minWidth: "27%",
    alignItems: "center",
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.control,
  },
  equalWidth: { flexBasis: 0 },
  media: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.md },
  mediaItem: { gap: spacing.xs, alignItems: "center" },
  photoItem: { flex: 1, maxWidth: "50%", gap: spacing.xs },
  halfWidth: { minWidth: "40%" },
  photo: { height: sizes.recordPhoto },
  thumbnail: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    overflow: "hidden",
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  thumbnailImage: { position: "absolute", inset: 0 },
  uploadStatus: { gap: spacing.xxs },
  progressTrack: {
    height: sizes.progressBar,
    marginTop: spacing.xs,
    overflow: "hidden",
    borderRadius: radii.full,
    backgroundColor: colors.divider,
  },
  progressFill: { height: "100%", borderRadius: radii.full, backgroundColor: colors.primary },
}));
