import { createThemedStyles } from "../../shared/theme";

export const useMenuStyles = createThemedStyles(({ spacing }) => ({
  profile: { flexDirection: "row", alignItems: "center" },
  profileText: { flex: 1, alignItems: "flex-start", gap: spacing.xs },
  preferences: { gap: spacing.lg },
  field: { gap: spacing.sm },
}));
