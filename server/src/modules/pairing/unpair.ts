import type { Database } from "../../db/database.ts";
import { runTransaction } from "../../db/transaction.ts";
import { insertPairingAuditEntry } from "../audit/pairingAudit.ts";
import type { AuthenticatedPairing } from "./authentication.ts";
import { endPairing } from "./lifecycle.ts";

export function unpairDevice(database: Database, pairing: AuthenticatedPairing, now: Date): Promise<void> {
  const actor = { id: null, name: pairing.technicianName, organizationId: pairing.organizationId };
  return runTransaction(database, async (transaction) => {
    const wasActive = await endPairing(transaction, pairing.id, "unpaired", now);
    if (wasActive) await insertPairingAuditEntry(transaction, actor, "pairing.unpaired", pairing, now);
  });
}
