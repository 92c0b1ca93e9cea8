import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { createThemedStyles } from "../theme";

interface CardProps extends ViewProps {
  /** `rows` holds `ListRow`s separated by `Divider`s; `listItem` holds one `ListRow` of a list. */
  variant?: "regular" | "rows" | "listItem";
}

export function Card({ variant = "regular", style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles[variant], style]} />;
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  card: { backgroundColor: colors.card, borderRadius: radii.card, boxShadow: shadows.card },
  regular: { padding: spacing.lg, gap: spacing.md },
  rows: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  listItem: { paddingHorizontal: spacing.md, paddingVertical: spacing.xxs, borderRadius: radii.listCard },
}));
