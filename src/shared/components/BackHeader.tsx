import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useGoBack } from "../hooks/useGoBack";
import { ScreenHeader } from "./ScreenHeader";

/** A `ScreenHeader` whose left button closes the screen. */
export function BackHeader({ title, variant = "back" }: { title: string; variant?: "back" | "close" }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const icon = variant === "back" ? "chevron-left" : "close";
  return <ScreenHeader title={title} leftAction={{ icon, label: t(`common.${variant}`), onPress: goBack }} />;
}
