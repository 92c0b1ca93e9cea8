import { useStore } from "zustand";
import type { Preferences } from "../domain/preferences";
import type { Language } from "../i18n";
import { selectLanguage } from "../i18n/selectLanguage";
import { useActionRunner } from "./useActionRunner";
import { useRuntime } from "./useRuntime";

interface PreferenceControls {
  language: Language;
  areControlsAtTop: boolean;
  updatePreferences(values: Partial<Preferences>): void;
}

export function usePreferences(): PreferenceControls {
  const { device, preferencesService, preferencesStore } = useRuntime();
  const { language, areControlsAtTop } = useStore(preferencesStore);
  const runAction = useActionRunner();

  return {
    language: selectLanguage([language, ...device.systemInfo.languageCodes]),
    areControlsAtTop,
    updatePreferences(values) {
      preferencesStore.setState(values);
      void runAction(() => preferencesService.savePreferences(preferencesStore.getState()));
    },
  };
}
