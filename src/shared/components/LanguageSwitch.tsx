import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LANGUAGE_NAMES, LANGUAGES, type Language } from "../i18n";
import { createThemedStyles } from "../theme";
import { AppText } from "./AppText";
import { RadioOption } from "./RadioOption";
import { SegmentedControl } from "./SegmentedControl";

const OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));

interface LanguageSwitchProps {
  value: Language;
  onChange: (language: Language) => void;
  /** The surface behind the control. */
  variant?: "gradient" | "card";
}

export function LanguageSwitch({ value, onChange, variant = "gradient" }: LanguageSwitchProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const group = { label: t("common.language"), options: OPTIONS, value, onChange };

  if (variant === "card") {
    return <SegmentedControl {...group} />;
  }
  return (
    <View role="radiogroup" aria-label={group.label} style={styles.track}>
      {OPTIONS.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioOption key={option.value} group={group} option={option} style={styles.option}>
            {isSelected && <View style={styles.selection} />}
            <AppText variant="controlLabel" color="onHeader" style={isSelected && styles.selectedLabel}>
              {option.label}
            </AppText>
          </RadioOption>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  track: {
    alignSelf: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    borderRadius: radii.header,
    backgroundColor: colors.headerControl,
  },
  option: { minHeight: sizes.touchTarget, justifyContent: "center", paddingHorizontal: spacing.lg + spacing.xs },
  selection: { position: "absolute", inset: spacing.xs, borderRadius: radii.full, backgroundColor: colors.onHeader },
  selectedLabel: { color: colors.gradientStart },
}));
