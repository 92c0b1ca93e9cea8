import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { createThemedStyles } from "../theme";

/** Centers its children and caps their width on a tablet. */
export function ContentColumn({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.column, style]} />;
}

const useStyles = createThemedStyles(({ sizes }) => ({
  column: { width: "100%", maxWidth: sizes.contentMaxWidth, alignSelf: "center" },
}));
