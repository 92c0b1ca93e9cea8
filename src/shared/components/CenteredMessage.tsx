import type { ReactNode } from "react";
import { View } from "react-native";
import { useCompactLayout } from "../hooks/useCompactLayout";
import { createThemedStyles } from "../theme";
import { AppText } from "./AppText";

/** Avoids a single word on the last line. */
const LINE_BREAK_PROPS = { textBreakStrategy: "balanced", lineBreakStrategyIOS: "push-out" } as const;

export function CenteredMessage({ title, message }: { title: string; message?: string }): ReactNode {
  const styles = useStyles();
  const { isNarrow } = useCompactLayout();
  return (
    <View style={styles.container}>
      <AppText {...LINE_BREAK_PROPS} role="heading" variant={isNarrow ? "heading" : "title"} align="center">
        {title}
      </AppText>
      {message ? (
        <AppText {...LINE_BREAK_PROPS} color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  container: { width: "100%", maxWidth: sizes.messageMaxWidth, gap: spacing.sm },
}));
