import type { ReactNode } from "react";
import { ActivityIndicator, type ViewProps } from "react-native";
import { useAsyncPress } from "../hooks/useAsyncPress";
import { useCompactLayout } from "../hooks/useCompactLayout";
import { useActiveDialogRequest } from "../hooks/useDialog";
import { createThemedStyles, useTheme, type ForegroundColor } from "../theme";
import { AppText } from "./AppText";
import { FadeInView } from "./FadeInView";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const LABEL_COLORS = {
  primary: "onPrimary",
  secondary: "text",
  tonal: "success",
  danger: "onPrimary",
  surface: "text",
  text: "primary",
  dangerText: "danger",
} satisfies Record<string, ForegroundColor>;

export type ButtonVariant = keyof typeof LABEL_COLORS;

export interface ButtonAction {
  label: string;
  /** If it returns a promise, the button shows progress and ignores presses until the promise settles. */
  onPress: () => unknown;
  icon?: IconName;
}

interface ButtonProps extends ButtonAction, Pick<ViewProps, "accessibilityLabel" | "accessibilityHint" | "style"> {
  variant?: ButtonVariant;
  iconPosition?: "start" | "end";
  isLoading?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  /** The button's share of the free space in a `ButtonRow`. */
  grow?: number;
}

function BusyOverlay({ color, style }: { color: ForegroundColor } & Pick<ViewProps, "style">): ReactNode {
  const styles = useStyles();
  const { durations, foregrounds } = useTheme();
  // An action that waits for the answer to a dialog makes no progress.
  if (useActiveDialogRequest() !== undefined) {
    return null;
  }
  return (
    // The delay prevents a flash of the indicator during a fast local write.
    <FadeInView aria-hidden delayMs={durations.short} style={[styles.progress, style]}>
      <ActivityIndicator testID="button-progress" color={foregrounds[color]} />
    </FadeInView>
  );
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  iconPosition = "start",
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  grow,
  accessibilityLabel = label,
  accessibilityHint,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { sizes } = useTheme();
  const { isShort } = useCompactLayout();
  const { isPending, handlePress } = useAsyncPress(onPress);
  const isBusy = isLoading || isPending;
  const isFilled = variant !== "text" && variant !== "dangerText";
  const color = isDisabled ? "textDisabled" : LABEL_COLORS[variant];

  return (
    <Touchable
      // Without a label, Android replaces the text of a busy button with "busy".
      aria-label={accessibilityLabel ?? (isBusy ? label : undefined)}
      aria-busy={isBusy}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        styles[variant],
        !isFilled && styles.unfilled,
        (isCompact || isShort) && styles.compact,
        isDisabled && isFilled && styles.disabled,
        { flexGrow: grow },
        iconPosition === "end" && styles.reversed,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={sizes.iconMedium} color={color} />}
      <AppText
        variant={isCompact || !isFilled ? "bodyStrong" : "button"}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {isBusy && <BusyOverlay color={color} style={[styles[variant], isDisabled && styles.disabled]} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones, radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget },
  reversed: { flexDirection: "row-reverse" },
  unfilled: { minHeight: sizes.touchTarget, paddingHorizontal: 0, backgroundColor: "transparent" },
  label: { flexShrink: 1 },
  progress: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.inset },
  tonal: { backgroundColor: tones.success.background },
  danger: { backgroundColor: tones.danger.foreground },
  surface: { backgroundColor: colors.card },
  // The text variants show their background only behind the progress indicator.
  text: { backgroundColor: tones.success.background },
  dangerText: { backgroundColor: tones.danger.background },
  disabled: { backgroundColor: tones.neutral.background },
}));
