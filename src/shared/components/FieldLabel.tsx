import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "./AppText";

export function FieldLabel({ label, isOptional = false }: { label: string; isOptional?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="bodyStrong">
      {label}
      {isOptional && <AppText color="textSecondary"> {t("common.optional")}</AppText>}
    </AppText>
  );
}
