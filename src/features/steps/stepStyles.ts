import { createThemedStyles } from "../../shared/theme";

export const useStepStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.md },
  heading: { gap: spacing.xxs, paddingHorizontal: spacing.xs },
  note: { gap: spacing.sm },
}));
