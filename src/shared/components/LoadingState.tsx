import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { createThemedStyles, useTheme } from "../theme";
import { AppText } from "./AppText";
import { FadeInView } from "./FadeInView";

/** Appears after a delay, so that a fast local query does not flash it. */
export function LoadingState({ label }: { label?: string }): ReactNode {
  const styles = useStyles();
  const { colors, durations } = useTheme();
  const { t } = useTranslation();
  const displayedLabel = label ?? t("common.loading");

  return (
    <FadeInView
      accessible
      role="progressbar"
      aria-label={displayedLabel}
      delayMs={durations.short}
      style={styles.container}
    >
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <AppText color="textSecondary" align="center">
        {displayedLabel}
      </AppText>
    </FadeInView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.md, padding: spacing.xl },
}));
