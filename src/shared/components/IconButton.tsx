import type { ReactNode } from "react";
import { useAsyncPress } from "../hooks/useAsyncPress";
import { createThemedStyles, type ForegroundColor, type Tone } from "../theme";
import type { ButtonAction } from "./Button";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type IconButtonVariant = "plain" | "header" | "overlay" | Tone;

export interface IconButtonProps extends Required<ButtonAction> {
  variant?: IconButtonVariant;
  isDisabled?: boolean;
}

function getIconColor(variant: IconButtonVariant): ForegroundColor {
  if (variant === "header" || variant === "overlay") {
    return "onHeader";
  }
  return variant === "plain" ? "textSecondary" : variant;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { handlePress } = useAsyncPress(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={getIconColor(variant)} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones, toolColors, opacities, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: opacities.disabled },
  plain: { backgroundColor: "transparent" },
  header: { backgroundColor: colors.headerControl },
  overlay: { backgroundColor: toolColors.overlay },
  success: { backgroundColor: tones.success.background },
  info: { backgroundColor: tones.info.background },
  warning: { backgroundColor: tones.warning.background },
  danger: { backgroundColor: tones.danger.background },
  neutral: { backgroundColor: tones.neutral.background },
}));
