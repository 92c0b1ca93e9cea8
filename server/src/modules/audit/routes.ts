import { createRoute, z } from "@hono/zod-openapi";
import { and, desc, eq, gte, inArray, isNull, lt, or, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { auditEntries } from "../../db/schema/audit.ts";
import { storeAssignments } from "../../db/schema/staff.ts";
import type { AppDependencies } from "../../dependencies.ts";
import { AUDIT_ACTIONS } from "../../domain/auditActions.ts";
import { createRouter, describeJsonResponse } from "../../http/router.ts";
import { idSchema } from "../../http/schemas.ts";
import { ACCESS_PROBLEMS, requireRole, type PortalEnv, type PortalRouter } from "../auth/access.ts";
import { getPermittedStoreIds, type Actor } from "../auth/actor.ts";
import { buildCursorCondition, buildPage, cursorSchema, PAGE_SIZE } from "../portal/paging.ts";

const auditEntrySchema = z
  .object({
    id: z.int(),
    storeId: idSchema.nullable(),
    actorUserId: idSchema.nullable(),
    actorName: z.string(),
    action: z.enum(AUDIT_ACTIONS),
    subjectId: idSchema.nullable(),
    subjectLabel: z.string(),
    description: z.string().nullable(),
    createdAt: z.iso.datetime(),
  })
  .openapi("AuditEntry");

const listAuditEntriesRoute = createRoute({
  ...requireRole("manager"),
  method: "get",
  path: "/audit-entries",
  operationId: "listAuditEntries",
  summary: "List audit entries, newest first",
  request: {
    query: z.object({
      storeId: idSchema.optional(),
      actorUserId: idSchema.optional(),
      action: z.enum(AUDIT_ACTIONS).optional(),
      startTime: z.iso.datetime().optional(),
      endTime: z.iso.datetime().optional().openapi({ description: "Exclusive." }),
      cursor: cursorSchema,
    }),
  },
  responses: {
    200: describeJsonResponse(
      z.object({ items: z.array(auditEntrySchema), nextCursor: z.string().nullable() }),
      "One page.",
    ),
    ...ACCESS_PROBLEMS,
  },
});

/** An entry without a store is in scope when its subject is assigned to a store in scope, or `actor` wrote it. */
function buildScopeCondition(database: Database, actor: Actor, storeId: string | undefined): SQL | undefined {
  if (actor.role === "owner" && !storeId) return undefined;
  const storeIds = getPermittedStoreIds(actor, storeId);
  const assignedUserIds = database
    .select({ userId: storeAssignments.userId })
    .from(storeAssignments)
    .where(inArray(storeAssignments.storeId, storeIds));
  const isOwnEntry = storeId ? undefined : eq(auditEntries.actorUserId, actor.id);
  return or(
    inArray(auditEntries.storeId, storeIds),
    and(isNull(auditEntries.storeId), or(inArray(auditEntries.subjectId, assignedUserIds), isOwnEntry)),
  );
}

export function createAuditRouter({ database }: AppDependencies): PortalRouter {
  const router = createRouter<PortalEnv>();

  router.openapi(listAuditEntriesRoute, async (context) => {
    const { actor } = context.var;
    const { storeId, actorUserId, action, startTime, endTime, cursor } = context.req.valid("query");
    const rows = await database
      .select()
      .from(auditEntries)
      .where(
        and(
          eq(auditEntries.organizationId, actor.organizationId),
          buildScopeCondition(database, actor, storeId),
          actorUserId ? eq(auditEntries.actorUserId, actorUserId) : undefined,
          action ? eq(auditEntries.action, action) : undefined,
          startTime ? gte(auditEntries.createdAt, new Date(startTime)) : undefined,
          endTime ? lt(auditEntries.createdAt, new Date(endTime)) : undefined,
          buildCursorCondition(auditEntries.createdAt, auditEntries.id, cursor),
        ),
      )
      .orderBy(desc(auditEntries.createdAt), desc(auditEntries.id))
      .limit(PAGE_SIZE + 1);
    const page = buildPage(rows, ({ createdAt, id }) => ({ time: createdAt, id }));
    return context.json(page, 200);
  });

  return router;
}
