import { createRoute, z, type OpenAPIHono } from "@hono/zod-openapi";
import type { AppDependencies } from "../../dependencies.ts";
import { describeProblems } from "../../http/problem.ts";
import { createRouter, describeJsonBody, describeJsonResponse, parseJsonBody } from "../../http/router.ts";
import { idSchema } from "../../http/schemas.ts";
import { BEARER_ERROR_CODES, BEARER_SECURITY, type DeviceEnv } from "../pairing/authentication.ts";
import { deletePhotoFiles } from "../photos/storage.ts";
import { registerReadingsSchemas } from "./readings.ts";
import { listDeviceSessions } from "./readSessions.ts";
import { assertDocumentRules } from "./rules.ts";
import { createSessionSaver } from "./saveSession.ts";
import { pageQuerySchema, sessionDocumentSchema, sessionPageSchema, sessionReceiptSchema } from "./schemas.ts";

const compiledDocumentSchema = z.compile(sessionDocumentSchema, { strict: true });

const putSessionRoute = createRoute({
  method: "put",
  path: "/sessions/{id}",
  operationId: "putSession",
  summary: "Store a revision of a session",
  tags: ["Device"],
  security: BEARER_SECURITY,
  request: { params: z.object({ id: idSchema }), body: describeJsonBody(sessionDocumentSchema) },
  responses: {
    200: describeJsonResponse(sessionReceiptSchema, "The stored state. A repeat or a lower revision changes nothing."),
    ...describeProblems(
      ...BEARER_ERROR_CODES,
      "validation_failed",
      "not_found",
      "session_conflict",
      "payload_too_large",
    ),
  },
});

const listSessionsRoute = createRoute({
  method: "get",
  path: "/sessions",
  operationId: "listSessions",
  summary: "List this device's sessions in the paired store",
  tags: ["Device"],
  security: BEARER_SECURITY,
  request: { query: pageQuerySchema },
  responses: {
    200: describeJsonResponse(sessionPageSchema, "Whole documents, the highest record number first."),
    ...describeProblems(...BEARER_ERROR_CODES, "validation_failed"),
  },
});

export function createSessionsRouter({ config, database, logger, clock }: AppDependencies): OpenAPIHono<DeviceEnv> {
  const router = createRouter<DeviceEnv>();
  const saveSession = createSessionSaver(database);
  registerReadingsSchemas(router.openAPIRegistry);

  // This is the busiest route, so it validates with a compiled schema instead of through `router.openapi`.
  router.openAPIRegistry.registerPath(putSessionRoute);
  router.put("/sessions/:id", async (context) => {
    const pairing = context.get("pairing");
    const document = await parseJsonBody(context.req, compiledDocumentSchema);
    assertDocumentRules(document, context.req.param("id"), pairing);

    const receivedAt = clock.getCurrentTime();
    const { receipt, undeclaredPhotoIds } = await saveSession({ document, pairing, receivedAt });
    for (const photoId of undeclaredPhotoIds) {
      try {
        await deletePhotoFiles(config.photoDirectory, { storeId: pairing.storeId, sessionId: receipt.id, photoId });
      } catch (error) {
        // The revision is committed, so a leftover file must not fail the request.
        logger.error({ err: error, sessionId: receipt.id, photoId }, "photo deletion failed");
      }
    }
    return context.json(receipt, 200);
  });

  router.openapi(listSessionsRoute, async (context) =>
    context.json(await listDeviceSessions(database, context.get("pairing"), context.req.valid("query")), 200),
  );

  return router;
}
