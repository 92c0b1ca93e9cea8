import { createThemedStyles } from "../../shared/theme";

export const useMenuStyles = createThemedStyles(({ spacing }) => ({
  profile: { alignItems: "center", paddingVertical: spacing.xl },
}));
