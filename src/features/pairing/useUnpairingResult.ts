import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useActionRunner } from "../../shared/hooks/useActionRunner";
import { useRuntime } from "../../shared/hooks/useRuntime";
import type { Unpairing } from "../../store/pairingFlowStore";

interface UnpairingResult {
  unpairing: Unpairing | null;
  /** Deletes the tokens and files that a failed unpairing has left. */
  retryDeletion(): Promise<void>;
  dismissResult(): void;
}

export function useUnpairingResult(): UnpairingResult {
  const { t } = useTranslation();
  const { pairingFlowStore, pairingService } = useRuntime();
  const unpairing = useStore(pairingFlowStore, (state) => state.unpairing);
  const runAction = useActionRunner();

  return {
    unpairing,
    async retryDeletion() {
      if (unpairing !== null && (await runAction(pairingService.reconcilePairing, t("pairing.unpaired.failedTitle")))) {
        pairingFlowStore.setState({ unpairing: { ...unpairing, status: "succeeded" } });
      }
    },
    dismissResult: () => pairingFlowStore.setState({ unpairing: null }),
  };
}
