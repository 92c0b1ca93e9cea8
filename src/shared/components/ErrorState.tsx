import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => unknown;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const displayedTitle = title ?? t("common.loadError.title");
  useAnnouncement(displayedTitle);

  return (
    <EmptyState
      illustration="error"
      title={displayedTitle}
      message={message ?? t("common.loadError.message")}
      action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}
