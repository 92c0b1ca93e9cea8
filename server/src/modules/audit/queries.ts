import { and, desc, eq, gte, inArray, isNull, lt, or, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { auditEntries } from "../../db/schema/audit.ts";
import { storeAssignments } from "../../db/schema/staff.ts";
import type { AuditAction } from "../../domain/auditActions.ts";
import { getPermittedStoreIds, type Actor } from "../auth/actor.ts";
import { buildCursorCondition, buildPage, PAGE_SIZE, type Cursor } from "../portal/paging.ts";

interface AuditFilter {
  storeId?: string;
  actorUserId?: string;
  action?: AuditAction;
  startTime?: string;
  endTime?: string;
  cursor?: Cursor;
}

/**
 * Returns disjoint conditions that together select what `actor` may read. Each is one ordered index range;
 * their OR would scan the entries of the whole organization.
 */
function buildScopeConditions(database: Database, actor: Actor, storeId: string | undefined): (SQL | undefined)[] {
  if (actor.role === "owner" && !storeId) return [undefined];
  const storeIds = getPermittedStoreIds(actor, storeId);
  const assignedUserIds = database
    .select({ userId: storeAssignments.userId })
    .from(storeAssignments)
    .where(inArray(storeAssignments.storeId, storeIds));
  const isOwnEntry = storeId ? undefined : eq(auditEntries.actorUserId, actor.id);
  return [
    ...storeIds.map((id) => eq(auditEntries.storeId, id)),
    // An entry without a store is in scope when its subject is assigned to a store in scope, or `actor` wrote it.
    and(isNull(auditEntries.storeId), or(inArray(auditEntries.subjectId, assignedUserIds), isOwnEntry)),
  ];
}

/** Returns one page, newest first. */
export async function listAuditEntries(
  database: Database,
  actor: Actor,
  { storeId, actorUserId, action, startTime, endTime, cursor }: AuditFilter,
): Promise<{ items: (typeof auditEntries.$inferSelect)[]; nextCursor: string | null }> {
  const filterCondition = and(
    eq(auditEntries.organizationId, actor.organizationId),
    actorUserId ? eq(auditEntries.actorUserId, actorUserId) : undefined,
    action ? eq(auditEntries.action, action) : undefined,
    startTime ? gte(auditEntries.createdAt, new Date(startTime)) : undefined,
    endTime ? lt(auditEntries.createdAt, new Date(endTime)) : undefined,
    buildCursorCondition(auditEntries.createdAt, auditEntries.id, cursor),
  );
  const rowsByScope = await Promise.all(
    buildScopeConditions(database, actor, storeId).map((scopeCondition) =>
      database
        .select()
        .from(auditEntries, { ignoreIndex: scopeCondition && "audit_entries_organization" })
        .where(and(filterCondition, scopeCondition))
        .orderBy(desc(auditEntries.createdAt), desc(auditEntries.id))
        .limit(PAGE_SIZE + 1),
    ),
  );
  const rows = rowsByScope
    .flat()
    .sort((left, right) => right.createdAt.getTime() - left.createdAt.getTime() || right.id - left.id);
  return buildPage(rows, ({ createdAt, id }) => ({ time: createdAt, id }));
}
