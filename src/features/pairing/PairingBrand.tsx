import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Logo } from "../../shared/components";
import { useCompactLayout } from "../../shared/hooks/useCompactLayout";
import { useTheme } from "../../shared/theme";
import { usePairingStyles } from "./pairingStyles";

/** The logo, name and tagline. A short screen gets one line, so that the form fits without scrolling. */
export function PairingBrand(): ReactNode {
  const { t } = useTranslation();
  const styles = usePairingStyles();
  const { sizes } = useTheme();
  const { isShort } = useCompactLayout();

  if (isShort) {
    return (
      <View style={styles.compactBrand}>
        <Logo size={sizes.logoCompact} />
        <AppText variant="title" color="onHeader" maxFontSizeMultiplier={1}>
          {t("common.appName")}
        </AppText>
      </View>
    );
  }
  return (
    <>
      <Logo />
      <View style={styles.brandText}>
        <AppText variant="figure" color="onHeader" align="center">
          {t("common.appName")}
        </AppText>
        <AppText color="onHeader" align="center">
          {t("pairing.tagline")}
        </AppText>
      </View>
    </>
  );
}
