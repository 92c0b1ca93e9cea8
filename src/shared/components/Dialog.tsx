import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import type { DialogOptions } from "../../store/dialogStore";
import { useCompactLayout } from "../hooks/useCompactLayout";
import { createThemedStyles, useTheme } from "../theme";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { CenteredMessage } from "./CenteredMessage";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { FadeInView } from "./FadeInView";
import { IconTile } from "./IconTile";

interface DialogProps extends DialogOptions {
  onClose: (value: string) => void;
}

export function Dialog({ tone, icon, title, message, actions, onClose }: DialogProps): ReactNode {
  const styles = useStyles();
  const { spacing } = useTheme();
  const { isNarrow } = useCompactLayout();
  return (
    <FadeInView initialOffsetY={spacing.md} style={styles.dialog}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, isNarrow && styles.narrowContent]}
      >
        <IconTile icon={icon} tone={tone} size="large" isRound />
        <CenteredMessage title={title} message={message} />
      </ScrollView>
      <View style={[styles.actions, isNarrow && styles.narrowActions]}>
        <DoubleTapGuard>
          <ButtonRow>
            {actions.map(({ value, label, variant }) => (
              <Button key={value} label={label} variant={variant} grow={1} onPress={() => onClose(value)} />
            ))}
          </ButtonRow>
        </DoubleTapGuard>
      </View>
    </FadeInView>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  dialog: {
    width: "90%",
    maxWidth: sizes.dialogMaxWidth,
    maxHeight: "85%",
    alignSelf: "center",
    marginVertical: "auto",
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  content: {
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  actions: { paddingHorizontal: spacing.xl, paddingTop: spacing.md, paddingBottom: spacing.xl },
  narrowContent: { paddingHorizontal: spacing.lg },
  narrowActions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
