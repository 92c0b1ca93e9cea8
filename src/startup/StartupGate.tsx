import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RootNavigator } from "../navigation/RootNavigator";
import { EmptyState, ErrorBoundary, ErrorState, Screen, ScreenHeader } from "../shared/components";
import { RuntimeContext } from "../shared/hooks/useRuntime";
import type { AppDependencies } from "../shared/services/appDependencies";
import { LaunchScreen } from "./LaunchScreen";
import { PreferencesProvider } from "./PreferencesProvider";
import { useStartup } from "./useStartup";

/** Shows the navigator once the database is open, or the reason why the app cannot start. */
export function StartupGate({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  const { t } = useTranslation();
  const { state, retryStartup } = useStartup(dependencies);
  const header = <ScreenHeader title={t("common.appName")} />;

  switch (state.status) {
    case "loading":
      return <LaunchScreen />;
    case "unconfigured":
      return (
        <Screen header={header}>
          <EmptyState
            illustration="error"
            title={t("errors.startup.unconfiguredTitle")}
            message={t("errors.startup.unconfiguredMessage")}
          />
        </Screen>
      );
    case "failed":
      return (
        <Screen header={header}>
          <ErrorState
            title={t("errors.startup.databaseTitle")}
            message={`${t(`errors.code.${state.errorCode}`)}\n\n${t("errors.startup.databaseMessage")}`}
            onRetry={retryStartup}
          />
        </Screen>
      );
    case "ready":
      return (
        <RuntimeContext value={state.runtime}>
          <QueryClientProvider client={state.runtime.queryClient}>
            <PreferencesProvider>
              {/* Inside the runtime, so that uploads continue behind the recovery screen. */}
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            </PreferencesProvider>
          </QueryClientProvider>
        </RuntimeContext>
      );
  }
}
