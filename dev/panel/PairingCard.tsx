import { useMutation } from "@tanstack/react-query";
import dayjs from "dayjs";
import type { ReactElement } from "react";
import type { PairingKind } from "../../src/shared/domain/enums";
import { simulatedHardware } from "../hardware/simulatedHardware";
import { Card } from "./controls";
import { issuePairingCode, revokePairings } from "./devApi";
import { RequestError } from "./RequestError";

const KIND_LABELS: Record<PairingKind, string> = { customer_device: "Customer’s phone", store_unit: "Store unit" };

export function PairingCard(): ReactElement {
  const revocation = useMutation({ mutationFn: revokePairings });
  const codeRequest = useMutation({ mutationFn: issuePairingCode, onMutate: () => revocation.reset() });
  const code = codeRequest.data?.code;

  function getStatusText(): string {
    if (revocation.isSuccess) {
      return revocation.data.revokedCount > 0
        ? "Revoked. The app notices at its next sync."
        : "This device is not paired.";
    }
    if (codeRequest.isSuccess) {
      return `${KIND_LABELS[codeRequest.variables]}. Works once, until ${dayjs(codeRequest.data.expiresAt).format("HH:mm")}.`;
    }
    return "Get a code for the sample store.";
  }

  return (
    <Card title="Pairing" icon="link">
      <div className="pairing-code">
        <output aria-label="Issued code">{code}</output>
        <button
          className="button primary"
          disabled={!code}
          onClick={() => simulatedHardware.openUrl(`gradebench://pair?code=${code}`)}
        >
          Send to the app
        </button>
      </div>
      <p aria-live="polite">{getStatusText()}</p>
      <RequestError error={codeRequest.error ?? revocation.error} />
      <div className="actions">
        <button className="button tonal" onClick={() => codeRequest.mutate("customer_device")}>
          New customer code
        </button>
        <button className="button tonal" onClick={() => codeRequest.mutate("store_unit")}>
          New store unit code
        </button>
        <button className="button danger" onClick={() => revocation.mutate(simulatedHardware.getState().deviceId)}>
          Revoke this device
        </button>
      </div>
    </Card>
  );
}
