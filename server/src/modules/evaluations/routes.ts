import { createRoute, z } from "@hono/zod-openapi";
import { inArray } from "drizzle-orm";
import { sessions } from "../../db/schema/sessions.ts";
import { runSnapshotRead } from "../../db/transaction.ts";
import type { AppDependencies } from "../../dependencies.ts";
import { evaluationFilterSchema } from "../../domain/evaluationFilter.ts";
import { ApiError } from "../../http/errors.ts";
import { createRouter, describeJsonResponse, PHOTO_RESPONSE } from "../../http/router.ts";
import { idSchema } from "../../http/schemas.ts";
import { ACCESS_PROBLEMS, requireRole, type PortalEnv, type PortalRouter } from "../auth/access.ts";
import { getPermittedStore, getPermittedStoreIds } from "../auth/actor.ts";
import { getPhoto, getPhotoState } from "../photos/declarations.ts";
import { PHOTO_VARIANTS, readPhotoFile } from "../photos/storage.ts";
import { cursorSchema } from "../portal/paging.ts";
import { getPermittedEvaluation } from "./access.ts";
import { findPreviouslyEvaluatedIds } from "./otherEvaluations.ts";
import { buildEvaluationQuery, countEvaluations, listEvaluationPage } from "./query.ts";
import { readEvaluation } from "./readEvaluation.ts";
import { evaluationListItemSchema, evaluationParamsSchema, evaluationSchema } from "./schemas.ts";
import { buildStaffSummary } from "./summaries.ts";

const evaluationPageSchema = z
  .object({
    items: z.array(evaluationListItemSchema),
    nextCursor: z.string().nullable(),
    totalCount: z.int(),
    isCountCapped: z.boolean().openapi({ description: "More than `totalCount` match. Never set with `from`." }),
  })
  .openapi("EvaluationPage");

const listEvaluationsRoute = createRoute({
  ...requireRole("manager"),
  method: "get",
  path: "/evaluations",
  operationId: "listEvaluations",
  summary: "Search and filter evaluations, newest first",
  request: { query: evaluationFilterSchema.extend({ cursor: cursorSchema }) },
  responses: { 200: describeJsonResponse(evaluationPageSchema, "One page."), ...ACCESS_PROBLEMS },
});

const listTechnicianNamesRoute = createRoute({
  ...requireRole("manager"),
  method: "get",
  path: "/technician-names",
  operationId: "listTechnicianNames",
  summary: "List the technician names in the evaluations of one store or all permitted stores",
  request: { query: z.object({ storeId: idSchema.optional() }) },
  responses: { 200: describeJsonResponse(z.array(z.string()), "The names, sorted."), ...ACCESS_PROBLEMS },
});

const getEvaluationRoute = createRoute({
  ...requireRole("technician"),
  method: "get",
  path: "/evaluations/{sessionId}",
  operationId: "getEvaluation",
  summary: "Get a record; a technician is limited to today's",
  request: { params: evaluationParamsSchema },
  responses: { 200: describeJsonResponse(evaluationSchema, "The record."), ...ACCESS_PROBLEMS },
});

const getPhotoRoute = createRoute({
  ...requireRole("technician"),
  method: "get",
  path: "/evaluations/{sessionId}/photos/{photoId}/{variant}",
  operationId: "getEvaluationPhoto",
  summary: "Download a photo of a record",
  request: { params: evaluationParamsSchema.extend({ photoId: idSchema, variant: z.enum(PHOTO_VARIANTS) }) },
  responses: {
    200: PHOTO_RESPONSE,
    ...ACCESS_PROBLEMS,
  },
});

export function createEvaluationRouter(dependencies: AppDependencies): PortalRouter {
  const { config, database, clock } = dependencies;
  const router = createRouter<PortalEnv>();

  router.openapi(listEvaluationsRoute, async (context) => {
    const { actor } = context.var;
    const { cursor, ...filter } = context.req.valid("query");
    const query = await buildEvaluationQuery(database, actor, filter, clock.getCurrentTime());
    const [page, count] = await Promise.all([
      runSnapshotRead(database, (transaction) => listEvaluationPage(transaction, query, cursor)),
      countEvaluations(database, query),
    ]);
    const previouslyEvaluatedIds = await findPreviouslyEvaluatedIds(database, actor.organizationId, page.items);
    const items = page.items.map((session) => ({
      ...buildStaffSummary(session, getPermittedStore(actor, session.storeId)),
      hasMissingPhotos: session.hasMissingPhotos,
      hasPreviousEvaluations: previouslyEvaluatedIds.has(session.id),
    }));
    return context.json({ ...page, ...count, items }, 200);
  });

  router.openapi(listTechnicianNamesRoute, async (context) => {
    // Grouping by the index prefix reads one entry for each store and name.
    const namesByStore = database
      .select({ name: sessions.technicianName })
      .from(sessions, { forceIndex: "sessions_store_technician" })
      .where(inArray(sessions.storeId, getPermittedStoreIds(context.var.actor, context.req.valid("query").storeId)))
      .groupBy(sessions.storeId, sessions.technicianName)
      .as("names_by_store");
    const rows = await database.selectDistinct().from(namesByStore).orderBy(namesByStore.name);
    return context.json(
      rows.map(({ name }) => name),
      200,
    );
  });

  router.openapi(getEvaluationRoute, async (context) => {
    const request = { ...context.req.valid("param"), actor: context.var.actor, now: clock.getCurrentTime() };
    return context.json(await readEvaluation(dependencies, request), 200);
  });

  router.openapi(getPhotoRoute, async (context) => {
    const { sessionId, photoId, variant } = context.req.valid("param");
    const { store } = await getPermittedEvaluation(database, {
      sessionId,
      actor: context.var.actor,
      now: clock.getCurrentTime(),
    });
    if (getPhotoState(await getPhoto(database, sessionId, photoId)) !== "received") throw new ApiError("not_found");
    const image = await readPhotoFile(config.photoDirectory, { storeId: store.id, sessionId, photoId }, variant);
    return context.body(image, 200, { "Content-Type": "image/jpeg" });
  });

  return router;
}
