import { createThemedStyles } from "../../shared/theme";

export const useSummaryStyles = createThemedStyles(({ spacing }) => ({
  heading: { gap: spacing.xs },
}));
