import { useTranslation } from "react-i18next";
import { DEFAULT_PREFERENCES } from "../domain/preferences";
import { useActionRunner } from "./useActionRunner";
import { useDialog } from "./useDialog";
import { usePairing } from "./usePairing";
import { useRuntime } from "./useRuntime";

/** Returns the handler of "Unpair" and "Remove store data": the guards, the confirmation and the deletion. */
export function useUnpairing(): () => Promise<unknown> {
  const { t } = useTranslation();
  const { showDialog } = useDialog();
  const { pairingFlowStore, pairingService, preferencesStore } = useRuntime();
  const { pairingKind, storeName } = usePairing();
  const runAction = useActionRunner();

  async function confirmUnpairing(lossCount: number): Promise<boolean> {
    const cancelAction = { value: "cancel", label: t("sync.unpair.cancel"), variant: "secondary" } as const;
    const choice = await showDialog(
      lossCount === 0
        ? {
            tone: "warning",
            icon: "link-off",
            title: t(`sync.unpair.${pairingKind}.title`),
            message: t("sync.unpair.message", { storeName }),
            actions: [cancelAction, { value: "unpair", label: t(`sync.unpair.${pairingKind}.confirm`) }],
          }
        : {
            tone: "danger",
            icon: "delete-forever",
            title: t("sync.unpair.lossTitle", { count: lossCount }),
            message: t("sync.unpair.lossMessage"),
            actions: [cancelAction, { value: "unpair", label: t("sync.unpair.lossConfirm"), variant: "danger" }],
          },
    );
    return choice === "unpair";
  }

  async function unpairDevice(): Promise<void> {
    const lossCount = await pairingService.checkUnpairing();
    if (!(await confirmUnpairing(lossCount))) {
      return;
    }
    pairingFlowStore.setState({ unpairing: { status: "running", pairingKind } });
    try {
      await pairingService.unpairDevice(lossCount);
      preferencesStore.setState({ areControlsAtTop: DEFAULT_PREFERENCES.areControlsAtTop });
      pairingFlowStore.setState({ unpairing: { status: "succeeded", pairingKind } });
    } catch (error) {
      pairingFlowStore.setState({ unpairing: { status: "failed", pairingKind } });
      // Once the pairing is gone, the confirmation screen reports the failure and offers the retry.
      if ((await pairingService.getPairing()) !== null) {
        throw error;
      }
    }
  }

  return () => runAction(unpairDevice, t("sync.unpair.failedTitle"));
}
