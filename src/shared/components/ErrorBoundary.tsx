import { Component, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorState } from "./ErrorState";
import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";

interface ErrorBoundaryState {
  hasError: boolean;
}

function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t("common.appName")} />}>
      <ErrorState title={t("common.renderError.title")} message={t("common.renderError.message")} onRetry={onRetry} />
    </Screen>
  );
}

/** Replaces `children` with a recovery screen after a render error. A retry remounts them. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
