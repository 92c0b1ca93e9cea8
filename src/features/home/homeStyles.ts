import { createThemedStyles } from "../../shared/theme";

export const useHomeStyles = createThemedStyles(({ borderWidths, radii, sizes, spacing, tones }) => ({
  fill: { flex: 1 },
  identity: { paddingLeft: spacing.xs },
  technician: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  counters: { flexDirection: "row", gap: spacing.md },
  counter: { flex: 1, flexDirection: "row", alignItems: "center", padding: spacing.md },
  narrowCounter: { gap: spacing.sm, paddingRight: spacing.xs },
  // The list extends behind the footer's rounded corners.
  list: { flex: 1, marginBottom: -radii.card },
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: radii.card + spacing.lg },
  emptyContent: { flexGrow: 1 },
  notices: { gap: spacing.md, paddingTop: spacing.md },
  sectionHeading: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center", paddingLeft: spacing.xs },
  searchBar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { marginBottom: spacing.sm + spacing.xxs },
  listFooter: { gap: spacing.sm, paddingTop: spacing.sm },
  openSessionCard: { borderWidth: borderWidths.thick, borderColor: tones.info.foreground },
}));
