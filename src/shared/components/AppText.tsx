import { Children, createContext, use, type ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { useTheme, type ForegroundColor, type TextVariant } from "../theme";
import { getMaxFontScale, getTextStyle, TABULAR_FIGURES } from "../theme/textStyles";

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
  const { foregrounds } = useTheme();
  const maxFontScale = Math.min(use(MaxFontScaleContext), getMaxFontScale(variant));
  const text = Children.toArray(textProps.children)
    .filter((child) => typeof child === "string")
    .join("");
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        getTextStyle(variant, text),
        { color: foregrounds[color], textAlign: align },
        isTabular && TABULAR_FIGURES,
        style,
      ]}
    />
  );
}
