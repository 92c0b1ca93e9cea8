import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScreenHeader } from "./ScreenHeader";

/** A `ScreenHeader` whose left button closes the screen. */
export function BackHeader({ title, variant = "back" }: { title: string; variant?: "back" | "close" }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function closeScreen(): void {
    // The second tap of a double tap arrives during the transition, when this screen is no longer focused.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const icon = variant === "back" ? "chevron-left" : "close";
  return <ScreenHeader title={title} leftAction={{ icon, label: t(`common.${variant}`), onPress: closeScreen }} />;
}
