import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../i18n/errorMessages";
import { useDialog } from "./useDialog";
import { useHaptics } from "./useHaptics";

/** Resolves to whether `action` succeeded. A failure is shown in a dialog, titled "Not saved" unless given a title. */
export type ActionRunner = (action: () => Promise<unknown>, failureTitle?: string) => Promise<boolean>;

export function useActionRunner(): ActionRunner {
  const { t } = useTranslation();
  const { showDialog } = useDialog();
  const haptics = useHaptics();

  return useCallback(
    async (action, failureTitle = t("errors.notSaved")) => {
      try {
        await action();
        return true;
      } catch (error) {
        haptics.playFeedback("warning");
        void showDialog({
          tone: "danger",
          icon: "error-outline",
          title: failureTitle,
          message: getErrorMessage(error, t),
          actions: [{ value: "ok", label: t("common.ok") }],
        });
        return false;
      }
    },
    [haptics, showDialog, t],
  );
}
