import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "./Pill";
import { getStatusAppearance, type Status } from "./statusAppearance";

export function StatusPill(status: Status): ReactNode {
  const { t } = useTranslation();
  return <Pill {...getStatusAppearance(status, t)} />;
}
