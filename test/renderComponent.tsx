import { render } from "@testing-library/react-native";
import type { ReactElement, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { DialogStoreContext } from "../src/shared/hooks/useDialog";
import { HapticsContext } from "../src/shared/hooks/useHaptics";
import { createI18n } from "../src/shared/i18n";
import { createDialogStore } from "../src/store/dialogStore";

/** Renders `element` with only the providers that the base components need. */
export async function renderComponent(element: ReactElement) {
  const i18n = createI18n("en");
  const haptics = { playFeedback: jest.fn() };
  const dialogStore = createDialogStore();

  function Providers({ children }: { children: ReactNode }) {
    return (
      <GestureHandlerRootView>
        <I18nextProvider i18n={i18n}>
          <HapticsContext value={haptics}>
            <DialogStoreContext value={dialogStore}>{children}</DialogStoreContext>
          </HapticsContext>
        </I18nextProvider>
      </GestureHandlerRootView>
    );
  }

  await render(element, { wrapper: Providers });
  return { haptics, dialog: dialogStore.getState().actions };
}
