import { createRoute, z } from "@hono/zod-openapi";
import type { AppDependencies } from "../../dependencies.ts";
import { AUDIT_ACTIONS } from "../../domain/auditActions.ts";
import { createRouter, describeJsonResponse } from "../../http/router.ts";
import { idSchema } from "../../http/schemas.ts";
import { ACCESS_PROBLEMS, requireRole, type PortalEnv, type PortalRouter } from "../auth/access.ts";
import { cursorSchema } from "../portal/paging.ts";
import { listAuditEntries } from "./queries.ts";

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

export function createAuditRouter({ database }: AppDependencies): PortalRouter {
  const router = createRouter<PortalEnv>();

  router.openapi(listAuditEntriesRoute, async (context) =>
    context.json(await listAuditEntries(database, context.var.actor, context.req.valid("query")), 200),
  );

  return router;
}
