import { useFonts } from "expo-font";
import { useState, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { DialogHost } from "./src/shared/components";
import { DialogStoreContext } from "./src/shared/hooks/useDialog";
import { HapticsContext } from "./src/shared/hooks/useHaptics";
import { createI18n } from "./src/shared/i18n";
import { selectLanguage } from "./src/shared/i18n/selectLanguage";
import type { AppDependencies } from "./src/shared/services/appDependencies";
import { FONT_ASSETS } from "./src/shared/theme/fontAssets";
import { ThemeProvider } from "./src/shared/theme/ThemeProvider";
import { LaunchScreen } from "./src/startup/LaunchScreen";
import { StartupGate } from "./src/startup/StartupGate";
import { createDialogStore } from "./src/store/dialogStore";

export function App({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  const { haptics, systemInfo } = dependencies.device;
  const [i18n] = useState(() => createI18n(selectLanguage(systemInfo.languageCodes)));
  const [dialogStore] = useState(createDialogStore);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const canRenderText = areFontsLoaded || fontError !== null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <HapticsContext value={haptics}>
              <DialogStoreContext value={dialogStore}>
                <ThemeProvider>
                  {canRenderText ? <StartupGate dependencies={dependencies} /> : <LaunchScreen />}
                  <DialogHost />
                </ThemeProvider>
              </DialogStoreContext>
            </HapticsContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
