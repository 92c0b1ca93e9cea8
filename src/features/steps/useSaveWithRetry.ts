import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useDialog } from "../../shared/hooks/useDialog";
import { getErrorMessage } from "../../shared/i18n/errorMessages";

/**
 * Returns a function that calls `saveReadings` until it succeeds or the technician chooses Discard. The dialog outlives
 * the calling screen, so the readings of a closed tool can still be saved.
 */
export function useSaveWithRetry(saveReadings: () => Promise<void>, onDiscard: () => void): () => Promise<void> {
  const { t } = useTranslation();
  const { showDialog } = useDialog();
  const isDialogOpen = useRef(false);

  return async function saveWithRetry(): Promise<void> {
    try {
      await saveReadings();
    } catch (error) {
      if (isDialogOpen.current) {
        return;
      }
      isDialogOpen.current = true;
      const choice = await showDialog({
        tone: "danger",
        icon: "error-outline",
        title: t("steps.readingsNotSaved"),
        message: getErrorMessage(error, t),
        actions: [
          { value: "discard", label: t("common.discard"), variant: "secondary" },
          { value: "retry", label: t("common.retry") },
        ],
      });
      isDialogOpen.current = false;
      return choice === "discard" ? onDiscard() : saveWithRetry();
    }
  };
}
