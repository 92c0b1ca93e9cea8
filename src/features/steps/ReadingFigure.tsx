import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewProps } from "react-native";
import { AppText } from "../../shared/components";

interface ReadingFigureProps extends Pick<ViewProps, "style"> {
  label: string;
  /** Undefined until there is a reading. */
  value: number | undefined;
  unit?: string;
  variant?: "title" | "display";
}

export function ReadingFigure({ label, value, unit = "", variant = "title", style }: ReadingFigureProps): ReactNode {
  const { t } = useTranslation();
  const text = value === undefined ? undefined : `${value}${unit}`;
  return (
    <View
      accessible
      role="group"
      aria-label={t("record.labelledValue", { label, value: text ?? t("tools.unknown") })}
      style={style}
    >
      <AppText isTabular variant={variant} color={text === undefined ? "textSecondary" : "text"} align="center">
        {text ?? "–"}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {label}
      </AppText>
    </View>
  );
}
