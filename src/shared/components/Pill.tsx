import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, useTheme, type Tone } from "../theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  size?: "regular" | "large";
}

export function Pill({ label, tone, icon, size = "regular" }: PillProps): ReactNode {
  const styles = useStyles();
  const { sizes, tones } = useTheme();
  const isLarge = size === "large";
  return (
    <View style={[styles.pill, styles[size], { backgroundColor: tones[tone].background }]}>
      {icon && <Icon name={icon} color={tone} size={isLarge ? sizes.iconMedium : sizes.iconSmall} />}
      <AppText variant={isLarge ? "bodyStrong" : "pill"} color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  pill: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.xs, borderRadius: radii.full },
  regular: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  large: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  label: { flexShrink: 1 },
}));
