import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../theme";

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles(({ borderWidths, colors }) => ({
  divider: { height: borderWidths.thin, backgroundColor: colors.divider },
}));
