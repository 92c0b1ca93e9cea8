import { useTranslation } from "react-i18next";
import { QUERY_KEYS } from "./queryKeys";
import { useDialog } from "./useDialog";
import { useRuntime } from "./useRuntime";

/** Returns the handler of "Sync now" and of pull to refresh. */
export function useManualSync(): () => Promise<void> {
  const { t } = useTranslation();
  const { showDialog } = useDialog();
  const { queryClient, syncEngine } = useRuntime();

  return async function syncNow() {
    const errorCode = await syncEngine.syncNow();
    if (errorCode === null) {
      void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.remote });
    } else if (errorCode !== "revoked" && errorCode !== "cancelled") {
      // A revocation has its own banner.
      void showDialog({
        tone: "warning",
        icon: "cloud-off",
        title: t("sync.failedTitle"),
        message: t(`errors.code.${errorCode}`),
        actions: [{ value: "ok", label: t("common.ok") }],
      });
    }
  };
}
