import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, ErrorBoundary } from "../../shared/components";

function ToolErrorBanner({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="error-outline"
      title={t("tools.error.title")}
      message={t("tools.error.message")}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}

/** Replaces only the tool after an error, so that the note, the result and Next stay usable. */
export class ToolErrorBoundary extends ErrorBoundary {
  render(): ReactNode {
    return this.state.hasError ? (
      <ToolErrorBanner onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
