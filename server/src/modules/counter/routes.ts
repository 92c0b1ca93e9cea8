import { createRoute, z } from "@hono/zod-openapi";
import { and, eq, inArray } from "drizzle-orm";
import type { Executor, Transaction } from "../../db/database.ts";
import { pairings } from "../../db/schema/pairings.ts";
import type { SessionRow } from "../../db/schema/sessions.ts";
import { runSnapshotRead } from "../../db/transaction.ts";
import type { AppDependencies } from "../../dependencies.ts";
import { STEP_KEYS, STEP_RESULTS } from "../../domain/session.ts";
import { getStoreDay } from "../../domain/storeTime.ts";
import { createRouter, describeJsonResponse } from "../../http/router.ts";
import { idSchema, isSameId } from "../../http/schemas.ts";
import { ACCESS_PROBLEMS, requireRole, type PortalEnv, type PortalRouter } from "../auth/access.ts";
import { getPermittedStore, type Actor } from "../auth/actor.ts";
import { findPreviouslyEvaluatedIds } from "../evaluations/otherEvaluations.ts";
import { buildEvaluationQuery, listEvaluationPage } from "../evaluations/query.ts";
import { evaluationSummarySchema } from "../evaluations/schemas.ts";
import { buildEvaluationSummary } from "../evaluations/summaries.ts";
import { isPairingActive } from "../pairing/lifecycle.ts";
import { getPhotoState, listPhotos } from "../photos/declarations.ts";
import { cursorSchema } from "../portal/paging.ts";
import { listSteps } from "../sessions/readSessions.ts";

const counterEvaluationSchema = evaluationSummarySchema
  .extend({
    steps: z.array(z.object({ stepKey: z.enum(STEP_KEYS), result: z.enum(STEP_RESULTS).nullable() })),
    receivedPhotoCount: z.int(),
    expectedPhotoCount: z.int().openapi({ description: "Declared photos that were not removed." }),
    isFullySynced: z.boolean().openapi({ description: "The session is finished and no photo is missing." }),
    isPairingActive: z.boolean().openapi({ description: "The device is a customer's and is still paired." }),
    hasPreviousEvaluations: z.boolean(),
  })
  .openapi("CounterEvaluation");

const counterPageSchema = z.object({ items: z.array(counterEvaluationSchema), nextCursor: z.string().nullable() });
const counterQuerySchema = z.object({ storeId: idSchema, cursor: cursorSchema });

const listCounterRoute = createRoute({
  ...requireRole("technician"),
  method: "get",
  path: "/counter",
  operationId: "listCounterEvaluations",
  summary: "List a store's evaluations of today, without amounts, newest first",
  request: { query: counterQuerySchema },
  responses: { 200: describeJsonResponse(counterPageSchema, "One page."), ...ACCESS_PROBLEMS },
});

/** A store unit stays paired by design, so only customers' devices are returned. */
async function listPairedDeviceIds(
  executor: Executor,
  storeId: string,
  rows: SessionRow[],
  now: Date,
): Promise<string[]> {
  const deviceIds = rows.map(({ deviceId }) => deviceId);
  const devicePairings = await executor
    .select()
    .from(pairings, { forceIndex: "pairings_store_device" })
    .where(
      and(eq(pairings.storeId, storeId), inArray(pairings.deviceId, deviceIds), eq(pairings.kind, "customer_device")),
    );
  return devicePairings.filter((pairing) => isPairingActive(pairing, now)).map(({ deviceId }) => deviceId);
}

async function listCounterEvaluations(
  transaction: Transaction,
  actor: Actor,
  { storeId, cursor }: z.output<typeof counterQuerySchema>,
  now: Date,
): Promise<z.infer<typeof counterPageSchema>> {
  const today = getStoreDay(now, getPermittedStore(actor, storeId).timeZone);
  const query = await buildEvaluationQuery(transaction, actor, { storeId, from: today, to: today }, now);
  const { items: rows, nextCursor } = await listEvaluationPage(transaction, query, cursor);
  const sessionIds = rows.map(({ id }) => id);
  const stepRows = await listSteps(transaction, sessionIds);
  const photoRows = await listPhotos(transaction, sessionIds);
  const pairedDeviceIds = await listPairedDeviceIds(transaction, storeId, rows, now);
  const previouslyEvaluatedIds = await findPreviouslyEvaluatedIds(transaction, actor.organizationId, rows);

  const items = rows.map((session) => {
    const photoStates = photoRows.filter(({ sessionId }) => sessionId === session.id).map(getPhotoState);
    return {
      ...buildEvaluationSummary(session),
      steps: stepRows
        .filter(({ sessionId }) => sessionId === session.id)
        .map(({ stepKey, result }) => ({ stepKey, result })),
      receivedPhotoCount: photoStates.filter((state) => state === "received").length,
      expectedPhotoCount: photoStates.filter((state) => state !== "removed").length,
      isFullySynced: session.status !== "in_progress" && !photoStates.includes("missing"),
      isPairingActive: pairedDeviceIds.some((deviceId) => isSameId(deviceId, session.deviceId)),
      hasPreviousEvaluations: previouslyEvaluatedIds.has(session.id),
    };
  });
  return { items, nextCursor };
}

export function createCounterRouter({ database, clock }: AppDependencies): PortalRouter {
  const router = createRouter<PortalEnv>();

  router.openapi(listCounterRoute, async (context) => {
    const page = await runSnapshotRead(database, (transaction) =>
      listCounterEvaluations(transaction, context.var.actor, context.req.valid("query"), clock.getCurrentTime()),
    );
    return context.json(page, 200);
  });

  return router;
}
