import { createContext, use, type ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { useTheme, type ForegroundColor, type TextVariant } from "../theme";
import { getMaxFontScale, TABULAR_FIGURES } from "../theme/textStyles";

/** Lowers the text scaling limit within an area that does not scroll. */
export const MaxFontScaleContext = createContext(Infinity);

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: "left" | "center" | "right";
  /** Gives digits equal widths, for a value that changes. The `display` and `figure` variants always do. */
  isTabular?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { textStyles, foregrounds } = useTheme();
  const maxFontScale = Math.min(use(MaxFontScaleContext), getMaxFontScale(variant));
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        textStyles[variant],
        { color: foregrounds[color], textAlign: align },
        isTabular && TABULAR_FIGURES,
        style,
      ]}
    />
  );
}
