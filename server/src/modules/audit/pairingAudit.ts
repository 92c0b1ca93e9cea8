import type { Transaction } from "../../db/database.ts";
import { formatDeviceName, PAIRING_KIND_LABELS } from "../../domain/pairingLabels.ts";
import { insertAuditEntry, type AuditActor } from "./auditLog.ts";
import type { Pairing } from "../pairing/lifecycle.ts";

export function insertPairingAuditEntry(
  transaction: Transaction,
  actor: AuditActor,
  action: "pairing.created" | "pairing.unpaired" | "pairing.revoked",
  { id, storeId, deviceId, kind }: Pick<Pairing, "id" | "storeId" | "deviceId" | "kind">,
  now: Date,
): Promise<void> {
  const subject = { subjectId: id, subjectLabel: formatDeviceName(deviceId) };
  return insertAuditEntry(
    transaction,
    actor,
    { action, storeId, ...subject, description: PAIRING_KIND_LABELS[kind] },
    now,
  );
}
