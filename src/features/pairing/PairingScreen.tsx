import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ScreenProps } from "../../navigation/routes";
import { IconButton, LanguageSwitch, Screen } from "../../shared/components";
import { useCompactLayout } from "../../shared/hooks/useCompactLayout";
import { useGoBack } from "../../shared/hooks/useGoBack";
import { usePreferences } from "../../shared/hooks/usePreferences";
import { useTheme } from "../../shared/theme";
import { PairingBrand } from "./PairingBrand";
import { PairingCard } from "./PairingCard";
import { usePairingStyles } from "./pairingStyles";

/** The first screen of an unpaired device. After a revocation, Home opens it as "PairingRenewal". */
export function PairingScreen({ navigation, route }: ScreenProps<"Pairing" | "PairingRenewal">): ReactNode {
  const { t } = useTranslation();
  const styles = usePairingStyles();
  const { sizes, spacing } = useTheme();
  const goBack = useGoBack();
  const { isShort } = useCompactLayout();
  const { language, updatePreferences } = usePreferences();
  const isRenewal = route.name === "PairingRenewal";

  function handlePaired(): void {
    // The first pairing needs no navigation: the navigator replaces its routes.
    if (isRenewal) {
      navigation.popToTop();
    }
  }

  return (
    // The margin keeps the submit button, which follows the last field, above the keyboard.
    <Screen background="gradient" extraKeyboardMargin={sizes.control + spacing.lg}>
      {isRenewal && (
        <View style={styles.backButton}>
          <IconButton variant="header" icon="chevron-left" label={t("common.back")} onPress={goBack} />
        </View>
      )}
      <View style={styles.content}>
        <View style={[styles.brand, isShort && styles.shortBrand]}>
          <PairingBrand />
          <LanguageSwitch
            value={language}
            onChange={(selectedLanguage) => updatePreferences({ language: selectedLanguage })}
          />
        </View>
        <PairingCard
          title={t(isRenewal ? "pairing.renewalTitle" : "pairing.title")}
          message={t(isRenewal ? "pairing.renewalMessage" : "pairing.message")}
          onPaired={handlePaired}
        />
      </View>
    </Screen>
  );
}
