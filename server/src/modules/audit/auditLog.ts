import type { Transaction } from "../../db/database.ts";
import { auditEntries } from "../../db/schema/audit.ts";
import type { AuditAction } from "../../domain/auditActions.ts";

/** Who acted: a signed-in Actor, or a device or an operator command with a null `id`. */
export interface AuditActor {
  id: string | null;
  name: string;
  organizationId: string;
}

interface AuditEvent {
  action: AuditAction;
  storeId?: string;
  subjectId?: string;
  /** User-facing name of what changed, such as "No. 1042 · Pixel 8". */
  subjectLabel: string;
  /** User-facing details, such as "Role: Technician → Manager". */
  description?: string;
}

export function createOperatorActor(organizationId: string): AuditActor {
  return { id: null, name: "Server operator", organizationId };
}

/** Takes a Transaction so that an entry commits or rolls back with the write that it describes. */
export async function insertAuditEntry(
  transaction: Transaction,
  actor: AuditActor,
  event: AuditEvent,
  now: Date,
): Promise<void> {
  await transaction.insert(auditEntries).values({
    ...event,
    organizationId: actor.organizationId,
    actorUserId: actor.id,
    actorName: actor.name,
    createdAt: now,
  });
}

/** Lists the fields whose two values differ. Returns "" when none does. */
export function describeChanges(fields: Record<string, [previousValue: string, nextValue: string]>): string {
  return Object.entries(fields)
    .filter(([, [previousValue, nextValue]]) => previousValue !== nextValue)
    .map(([label, [previousValue, nextValue]]) => `${label}: ${previousValue} → ${nextValue}`)
    .join("; ");
}
