import { createRoute, z } from "@hono/zod-openapi";
import { and, desc, eq, gt, inArray, isNull } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { pairings } from "../../db/schema/pairings.ts";
import { sessions } from "../../db/schema/sessions.ts";
import { users } from "../../db/schema/staff.ts";
import { runTransaction } from "../../db/transaction.ts";
import type { AppDependencies } from "../../dependencies.ts";
import { PAIRING_KINDS } from "../../domain/pairing.ts";
import { ApiError } from "../../http/errors.ts";
import { createRouter, describeJsonResponse } from "../../http/router.ts";
import { idSchema, isSameId } from "../../http/schemas.ts";
import { insertPairingAuditEntry } from "../audit/pairingAudit.ts";
import { ACCESS_PROBLEMS, requireRole, type PortalEnv, type PortalRouter } from "../auth/access.ts";
import { getPermittedStore, getPermittedStoreIds } from "../auth/actor.ts";
import { revokePairing } from "../pairing/lifecycle.ts";
import { buildCursorCondition, buildPage, cursorSchema, PAGE_SIZE } from "../portal/paging.ts";

const pairingSchema = z
  .object({
    id: idSchema,
    deviceId: idSchema,
    kind: z.enum(PAIRING_KINDS),
    deviceLabel: z
      .string()
      .nullable()
      .openapi({ description: "The model in the device's latest evaluation of itself." }),
    recordNumber: z.int().nullable().openapi({ description: "The number of that evaluation." }),
    technicianName: z.string(),
    issuerName: z.string().nullable().openapi({ description: "Null for a code from the command line." }),
    pairedAt: z.iso.datetime(),
    lastContactAt: z.iso.datetime(),
    state: z.enum(["paired", "expired", ...pairings.endReason.enumValues]),
  })
  .openapi("StorePairing");

const listQuerySchema = z.object({
  storeId: idSchema,
  scope: z.enum(["active", "all"]).default("all"),
  cursor: cursorSchema,
});

const listPairingsRoute = createRoute({
  ...requireRole("manager"),
  method: "get",
  path: "/pairings",
  operationId: "listPairings",
  summary: "List a store's pairings, newest first",
  request: { query: listQuerySchema },
  responses: {
    200: describeJsonResponse(
      z.object({ items: z.array(pairingSchema), nextCursor: z.string().nullable() }),
      "One page.",
    ),
    ...ACCESS_PROBLEMS,
  },
});

const revokePairingRoute = createRoute({
  ...requireRole("manager"),
  method: "post",
  path: "/pairings/{pairingId}/revoke",
  operationId: "revokePairing",
  summary: "Revoke a pairing",
  request: { params: z.object({ pairingId: idSchema }) },
  responses: { 204: { description: "The pairing has ended, now or earlier." }, ...ACCESS_PROBLEMS },
});

/** Returns each device's evaluations of itself, newest first. */
function listHostSessions(database: Database, storeId: string, deviceIds: string[]) {
  const { deviceId, deviceLabel, recordNumber, evaluationTarget } = sessions;
  return database
    .select({ deviceId, deviceLabel, recordNumber })
    .from(sessions, { forceIndex: "sessions_store_device" })
    .where(and(eq(sessions.storeId, storeId), inArray(deviceId, deviceIds), eq(evaluationTarget, "host_device")))
    .orderBy(desc(recordNumber));
}

async function listPairings(
  database: Database,
  { storeId, scope, cursor }: z.output<typeof listQuerySchema>,
  now: Date,
) {
  const rows = await database
    .select({ pairing: pairings, issuerName: users.name })
    .from(pairings, { forceIndex: scope === "active" ? "pairings_store_active" : "pairings_store_paired_at" })
    .leftJoin(users, eq(users.id, pairings.issuedByUserId))
    .where(
      and(
        eq(pairings.storeId, storeId),
        scope === "active" ? and(isNull(pairings.endedAt), gt(pairings.expiresAt, now)) : undefined,
        buildCursorCondition(pairings.pairedAt, pairings.id, cursor),
      ),
    )
    .orderBy(desc(pairings.pairedAt), desc(pairings.id))
    .limit(PAGE_SIZE + 1);

  // A store unit has thousands of sessions, nearly all of other devices, so they are not searched.
  const customerDeviceIds = rows.flatMap(({ pairing }) => (pairing.kind === "customer_device" ? pairing.deviceId : []));
  const hostSessions = await listHostSessions(database, storeId, customerDeviceIds);

  const items = rows.map(({ pairing, issuerName }) => {
    const { id, deviceId, kind, technicianName, pairedAt, lastContactAt } = pairing;
    const latestSession = hostSessions.find((session) => isSameId(session.deviceId, deviceId));
    return {
      id,
      deviceId,
      kind,
      deviceLabel: latestSession?.deviceLabel ?? null,
      recordNumber: latestSession?.recordNumber ?? null,
      technicianName,
      issuerName,
      pairedAt,
      lastContactAt,
      state: pairing.endReason ?? (pairing.expiresAt > now ? "paired" : "expired"),
    } as const;
  });
  return buildPage(items, ({ pairedAt, id }) => ({ time: pairedAt, id }));
}

export function createDeviceRouter({ database, clock }: AppDependencies): PortalRouter {
  const router = createRouter<PortalEnv>();

  router.openapi(listPairingsRoute, async (context) => {
    const query = context.req.valid("query");
    const store = getPermittedStore(context.var.actor, query.storeId);
    return context.json(await listPairings(database, { ...query, storeId: store.id }, clock.getCurrentTime()), 200);
  });

  router.openapi(revokePairingRoute, async (context) => {
    const { actor } = context.var;
    const [pairing] = await database
      .select()
      .from(pairings)
      .where(
        and(
          eq(pairings.id, context.req.valid("param").pairingId),
          inArray(pairings.storeId, getPermittedStoreIds(actor)),
        ),
      );
    if (!pairing) throw new ApiError("not_found");
    const now = clock.getCurrentTime();
    await runTransaction(database, async (transaction) => {
      const wasActive = await revokePairing(transaction, pairing.id, now);
      if (wasActive) await insertPairingAuditEntry(transaction, actor, "pairing.revoked", pairing, now);
    });
    return context.body(null, 204);
  });

  return router;
}
