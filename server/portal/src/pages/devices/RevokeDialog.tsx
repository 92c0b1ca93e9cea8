import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { api, getResponseData } from "../../api/client.ts";
import { ConfirmDialog } from "../../components/ConfirmDialog.tsx";
import { showSuccess } from "../../components/notifications.tsx";

interface RevokeDialogProps {
  pairingId: string;
  deviceName: string;
  onClose: () => void;
}

export function RevokeDialog({ pairingId, deviceName, onClose }: RevokeDialogProps): ReactNode {
  const revokePairing = useMutation({
    mutationFn: () =>
      getResponseData(api.POST("/portal/api/pairings/{pairingId}/revoke", { params: { path: { pairingId } } })),
    onSuccess: () => {
      showSuccess(`${deviceName} was revoked.`);
      onClose();
    },
  });
  return (
    <ConfirmDialog
      title={`Revoke ${deviceName}?`}
      submitLabel="Revoke"
      mutation={revokePairing}
      onSubmit={revokePairing.mutate}
      onClose={onClose}
    >
      It stops syncing and can’t start new evaluations. Records already received stay here. Anything it hasn’t sent yet
      stays on the device until it pairs again.
    </ConfirmDialog>
  );
}
