import type { ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { createThemedStyles, useTheme } from "../theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function FieldMessage({ tone, message }: { tone: "danger" | "warning"; message: string }): ReactNode {
  const styles = useStyles();
  const { textStyles } = useTheme();
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={styles.row}>
      <Icon
        name={tone === "danger" ? "error-outline" : "warning-amber"}
        size={textStyles.caption.lineHeight}
        color={tone}
      />
      <AppText variant="caption" color={tone} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: "row", gap: spacing.xs },
  message: { flex: 1 },
}));
