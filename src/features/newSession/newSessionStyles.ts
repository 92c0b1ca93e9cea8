import { createThemedStyles } from "../../shared/theme";

export const useNewSessionStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.lg },
  group: { gap: spacing.sm },
  suggestion: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  addSerialButton: { alignSelf: "flex-start", marginVertical: -spacing.md },
}));
