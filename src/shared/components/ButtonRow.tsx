import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../theme";

/** Lays buttons out side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { alignSelf: "stretch", flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
}));
