import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getStatusAppearance, Pill } from "..";
import type { Result } from "../../domain/enums";

interface ResultPillProps {
  /** Null when nothing is recorded. */
  result: Result | null;
  /** Replaces the result's own word. */
  label?: string;
}

export function ResultPill({ result, label }: ResultPillProps): ReactNode {
  const { t } = useTranslation();
  const appearance =
    result === null
      ? ({ tone: "neutral", icon: "radio-button-unchecked", label: t("record.noResult") } as const)
      : getStatusAppearance({ kind: "result", value: result }, t);
  return <Pill {...appearance} label={label ?? appearance.label} />;
}
