import { useTranslation } from "react-i18next";
import { useActionRunner } from "../../shared/hooks/useActionRunner";
import { useDevice } from "../../shared/hooks/useDevice";

/** Returns the handler of "Open Settings". It saves first, because iOS terminates the app when a permission changes. */
export function useSystemSettings(flushReadings: () => Promise<void>): () => Promise<void> {
  const { t } = useTranslation();
  const { systemSettings } = useDevice();
  const runAction = useActionRunner();

  return async function openSettings() {
    if (await runAction(flushReadings)) {
      await runAction(() => systemSettings.openAppSettings(), t("tools.settingsFailed"));
    }
  };
}
