import { createThemedStyles } from "../../shared/theme";

export const useHomeStyles = createThemedStyles(({ borderWidths, colors, radii, sizes, spacing, tones }) => ({
  fill: { flex: 1 },
  identity: { paddingLeft: spacing.xs },
  technician: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  counters: { flexDirection: "row", gap: spacing.md, paddingBottom: spacing.sm },
  counter: { flex: 1, flexDirection: "row", alignItems: "center", padding: spacing.md },
  narrowCounter: { flex: 1, gap: 0, paddingVertical: spacing.sm },
  narrowCount: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  // The list extends behind the footer's rounded corners.
  list: { flex: 1, marginBottom: -radii.card },
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: radii.card + spacing.lg },
  emptyContent: { flexGrow: 1 },
  notices: { gap: spacing.md, paddingTop: spacing.xs },
  sectionHeading: {
    marginTop: spacing.xs,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.xs,
  },
  searchBar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { marginBottom: spacing.sm + spacing.xxs },
  listFooter: { gap: spacing.sm, paddingTop: spacing.sm },
  openSessionCard: { borderWidth: borderWidths.thin, borderColor: tones.info.foreground },
  stepSegments: { flexDirection: "row", gap: spacing.xs, marginVertical: spacing.xs, paddingTop: spacing.xs },
  stepSegment: { flex: 1, height: sizes.progressBar, borderRadius: radii.full, backgroundColor: colors.divider },
  recordedStepSegment: { backgroundColor: tones.info.foreground },
}));
