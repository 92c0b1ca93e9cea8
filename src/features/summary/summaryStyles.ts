import { createThemedStyles } from "../../shared/theme";

export const useSummaryStyles = createThemedStyles(({ sizes, spacing }) => ({
  heading: { gap: spacing.xs },
  offerHeading: { marginTop: spacing.xs },
  conditionControl: { flexGrow: 1, minWidth: sizes.conditionControlMinWidth, maxWidth: "100%" },
}));
