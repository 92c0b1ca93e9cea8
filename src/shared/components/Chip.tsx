import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, useTheme } from "../theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  accessibilityLabel?: string;
}

/** A one-tap suggestion. Its touch target is taller than its outline. */
export function Chip({ label, onPress, icon, accessibilityLabel = label }: ChipProps): ReactNode {
  const styles = useStyles();
  const { sizes } = useTheme();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.target}>
      <View style={styles.chip}>
        {icon && <Icon name={icon} size={sizes.iconSmall} color="primary" />}
        <AppText variant="chip" style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ borderWidths, colors, isDark, radii, sizes, spacing }) => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, maxWidth: "100%", justifyContent: "center" },
  chip: {
    minHeight: sizes.chip,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: borderWidths.thin,
    borderColor: isDark ? colors.outline : colors.divider,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
}));
