import { createRoute } from "@hono/zod-openapi";
import type { AppDependencies } from "../../dependencies.ts";
import {
  commentInputSchema,
  outcomeInputSchema,
  photoRemovalInputSchema,
  serialCorrectionInputSchema,
} from "../../domain/annotationSchemas.ts";
import { describeProblems } from "../../http/problem.ts";
import { createRouter, describeJsonBody } from "../../http/router.ts";
import { idSchema } from "../../http/schemas.ts";
import { ACCESS_PROBLEMS, requireRole, type PortalEnv, type PortalRouter } from "../auth/access.ts";
import type { Actor } from "../auth/actor.ts";
import type { EvaluationRequest } from "../evaluations/access.ts";
import { evaluationParamsSchema } from "../evaluations/schemas.ts";
import { addComment } from "./comments.ts";
import { recordOutcome } from "./outcomes.ts";
import { removePhoto } from "./photoRemovals.ts";
import { correctSerial } from "./serialCorrections.ts";

const recordOutcomeRoute = createRoute({
  ...requireRole("technician"),
  method: "post",
  path: "/evaluations/{sessionId}/outcomes",
  operationId: "recordOutcome",
  summary: "Append an outcome, unless it equals the current one",
  request: { params: evaluationParamsSchema, body: describeJsonBody(outcomeInputSchema) },
  responses: {
    204: { description: "The outcome is the current one." },
    ...ACCESS_PROBLEMS,
    ...describeProblems("outcome_conflict"),
  },
});

const addCommentRoute = createRoute({
  ...requireRole("technician"),
  method: "post",
  path: "/evaluations/{sessionId}/comments",
  operationId: "addComment",
  summary: "Append a staff comment",
  request: { params: evaluationParamsSchema, body: describeJsonBody(commentInputSchema) },
  responses: { 204: { description: "The comment is stored." }, ...ACCESS_PROBLEMS },
});

const correctSerialRoute = createRoute({
  ...requireRole("manager"),
  method: "post",
  path: "/evaluations/{sessionId}/serial-corrections",
  operationId: "correctSerial",
  summary: "Correct or add a serial",
  request: { params: evaluationParamsSchema, body: describeJsonBody(serialCorrectionInputSchema) },
  responses: { 204: { description: "The serial is the current one." }, ...ACCESS_PROBLEMS },
});

const removePhotoRoute = createRoute({
  ...requireRole("manager"),
  method: "post",
  path: "/evaluations/{sessionId}/photos/{photoId}/remove",
  operationId: "removePhoto",
  summary: "Remove a received or missing photo",
  request: {
    params: evaluationParamsSchema.extend({ photoId: idSchema }),
    body: describeJsonBody(photoRemovalInputSchema),
  },
  responses: { 204: { description: "The photo was removed, now or earlier." }, ...ACCESS_PROBLEMS },
});

export function createAnnotationRouter(dependencies: AppDependencies): PortalRouter {
  const { database, clock } = dependencies;
  const router = createRouter<PortalEnv>();

  function buildRequest(actor: Actor, { sessionId }: { sessionId: string }): EvaluationRequest {
    return { actor, sessionId, now: clock.getCurrentTime() };
  }

  router.openapi(recordOutcomeRoute, async (context) => {
    const request = buildRequest(context.var.actor, context.req.valid("param"));
    await recordOutcome(database, request, context.req.valid("json"));
    return context.body(null, 204);
  });

  router.openapi(addCommentRoute, async (context) => {
    const request = buildRequest(context.var.actor, context.req.valid("param"));
    await addComment(database, request, context.req.valid("json").text);
    return context.body(null, 204);
  });

  router.openapi(correctSerialRoute, async (context) => {
    const request = buildRequest(context.var.actor, context.req.valid("param"));
    await correctSerial(database, request, context.req.valid("json"));
    return context.body(null, 204);
  });

  router.openapi(removePhotoRoute, async (context) => {
    const params = context.req.valid("param");
    const removal = { photoId: params.photoId, reason: context.req.valid("json").reason };
    await removePhoto(dependencies, buildRequest(context.var.actor, params), removal);
    return context.body(null, 204);
  });

  return router;
}
