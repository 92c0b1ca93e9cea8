import type { ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { createThemedStyles, useTheme, type Tone } from "../theme";
import { AppText } from "./AppText";
import { Button, type ButtonAction } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { Icon, type IconName } from "./Icon";

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
  /** Rendered only together with `action`. */
  secondaryAction?: ButtonAction;
}

export function Banner({ tone, icon, title, message, action, secondaryAction }: BannerProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  useAnnouncement(message ? `${title}\n${message}` : title);

  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.body}>
        <View accessible role="alert" style={styles.text}>
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="caption" color={tone}>
              {message}
            </AppText>
          ) : null}
        </View>
        {action && (
          <ButtonRow>
            <Button {...action} isCompact variant={tone === "danger" ? "danger" : "primary"} />
            {secondaryAction && <Button {...secondaryAction} isCompact variant="surface" />}
          </ButtonRow>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  banner: {
    flexDirection: "row",
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
  },
  body: { flex: 1, gap: spacing.sm, paddingVertical: spacing.xxs },
  text: { gap: spacing.xxs },
}));
