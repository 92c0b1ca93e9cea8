import { createRoute, z } from "@hono/zod-openapi";
import { and, eq, inArray } from "drizzle-orm";
import { pairingCodes } from "../../db/schema/pairings.ts";
import { runTransaction } from "../../db/transaction.ts";
import type { AppDependencies } from "../../dependencies.ts";
import { PAIRING_KINDS } from "../../domain/pairing.ts";
import { PAIRING_KIND_LABELS } from "../../domain/pairingLabels.ts";
import { buildPairingPageUrl } from "../../domain/pairingLink.ts";
import { ApiError } from "../../http/errors.ts";
import { createRouter, describeJsonBody, describeJsonResponse } from "../../http/router.ts";
import { idSchema } from "../../http/schemas.ts";
import { insertAuditEntry } from "../audit/auditLog.ts";
import { ACCESS_PROBLEMS, requireRole, type PortalEnv, type PortalRouter } from "../auth/access.ts";
import { getPermittedStore, getPermittedStoreIds } from "../auth/actor.ts";
import { issuePairingCode } from "../pairing/codes.ts";

const remainingMsSchema = z
  .int()
  .openapi({ description: "Time until expiry, for a countdown that ignores the client's clock." });

const pairingCodeSchema = z
  .object({
    id: idSchema,
    code: z.string(),
    kind: z.enum(PAIRING_KINDS),
    url: z.url().openapi({ description: "The content of the QR code." }),
    expiresAt: z.iso.datetime(),
    remainingMs: remainingMsSchema,
  })
  .openapi("PairingCode");

const codeStateSchema = z
  .object({ state: z.enum(["unused", "used", "expired"]), remainingMs: remainingMsSchema })
  .openapi("PairingCodeState");

const issueCodeRoute = createRoute({
  ...requireRole("technician"),
  method: "post",
  path: "/pairing-codes",
  operationId: "issuePairingCode",
  summary: "Issue a pairing code; kind store_unit needs a manager",
  request: {
    body: describeJsonBody(z.object({ storeId: idSchema, kind: z.enum(PAIRING_KINDS).default("customer_device") })),
  },
  responses: { 201: describeJsonResponse(pairingCodeSchema, "The code."), ...ACCESS_PROBLEMS },
});

const getCodeStateRoute = createRoute({
  ...requireRole("technician"),
  method: "get",
  path: "/pairing-codes/{codeId}",
  operationId: "getPairingCodeState",
  summary: "Report whether a pairing code is used or expired",
  request: { params: z.object({ codeId: idSchema }) },
  responses: { 200: describeJsonResponse(codeStateSchema, "The state."), ...ACCESS_PROBLEMS },
});

export function createPairingCodeRouter({ config, database, clock }: AppDependencies): PortalRouter {
  const router = createRouter<PortalEnv>();

  router.openapi(issueCodeRoute, async (context) => {
    const { actor } = context.var;
    const { storeId, kind } = context.req.valid("json");
    if (actor.role === "technician" && kind !== "customer_device") {
      throw new ApiError("forbidden", `kind is "${kind}", expected "customer_device" from a technician`);
    }
    const store = getPermittedStore(actor, storeId);
    const now = clock.getCurrentTime();
    const issuedCode = await runTransaction(database, async (transaction) => {
      const subjectLabel = PAIRING_KIND_LABELS[kind];
      await insertAuditEntry(transaction, actor, { action: "pairing.code_issued", storeId, subjectLabel }, now);
      return issuePairingCode(transaction, { storeId: store.id, kind, issuedByUserId: actor.id }, now);
    });
    const url = buildPairingPageUrl(config.publicUrl, issuedCode.code, actor.name);
    return context.json({ ...issuedCode, kind, url, remainingMs: issuedCode.expiresAt.getTime() - now.getTime() }, 201);
  });

  router.openapi(getCodeStateRoute, async (context) => {
    const storeIds = getPermittedStoreIds(context.var.actor);
    const [pairingCode] = await database
      .select()
      .from(pairingCodes)
      .where(and(eq(pairingCodes.id, context.req.valid("param").codeId), inArray(pairingCodes.storeId, storeIds)));
    if (!pairingCode) throw new ApiError("not_found");
    if (pairingCode.pairingId !== null) return context.json({ state: "used", remainingMs: 0 } as const, 200);
    const remainingMs = Math.max(0, pairingCode.expiresAt.getTime() - clock.getCurrentTime().getTime());
    return context.json({ state: remainingMs > 0 ? "unused" : "expired", remainingMs } as const, 200);
  });

  return router;
}
