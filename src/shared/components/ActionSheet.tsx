import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { ActionSheetOptions } from "../../store/dialogStore";
import { createThemedStyles, useTheme } from "../theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { FadeInView } from "./FadeInView";
import { IconTile } from "./IconTile";
import { Touchable } from "./Touchable";

interface ActionSheetProps extends ActionSheetOptions {
  onClose: (value: string | null) => void;
}

/** Drops from the top edge, because it offers the remedy for a screen whose lower part ignores touches. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  const styles = useStyles();
  const { spacing } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <FadeInView initialOffsetY={-spacing.xxl} style={[styles.sheet, { marginTop: insets.top + spacing.sm }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {title ? (
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
        ) : null}
        {actions.map(({ value, label, icon, isDestructive }) => (
          <Touchable key={value} aria-label={label} onPress={() => onClose(value)} style={styles.action}>
            <IconTile icon={icon} tone={isDestructive ? "danger" : "neutral"} />
            <AppText variant="button" color={isDestructive ? "danger" : "text"} style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        ))}
        <Button
          label={t("common.close")}
          variant="secondary"
          onPress={() => onClose(null)}
          style={styles.closeButton}
        />
      </ScrollView>
    </FadeInView>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  sheet: {
    zIndex: 1,
    width: "92%",
    maxWidth: sizes.contentMaxWidth,
    maxHeight: "85%",
    alignSelf: "center",
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  content: { padding: spacing.lg },
  title: { paddingVertical: spacing.sm },
  action: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.sm },
  label: { flex: 1 },
  closeButton: { marginTop: spacing.md },
}));
