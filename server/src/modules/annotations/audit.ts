import type { Transaction } from "../../db/database.ts";
import type { SessionRow } from "../../db/schema/sessions.ts";
import type { AuditAction } from "../../domain/auditActions.ts";
import { insertAuditEntry } from "../audit/auditLog.ts";
import type { EvaluationRequest } from "../evaluations/access.ts";

export function insertSessionAuditEntry(
  transaction: Transaction,
  { actor, now }: EvaluationRequest,
  { id, storeId, recordNumber, deviceLabel }: SessionRow,
  event: { action: AuditAction; description: string },
): Promise<void> {
  const subjectLabel = `No. ${recordNumber} · ${deviceLabel}`;
  return insertAuditEntry(transaction, actor, { ...event, storeId, subjectId: id, subjectLabel }, now);
}
