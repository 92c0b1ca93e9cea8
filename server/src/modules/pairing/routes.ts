import { createRoute, type OpenAPIHono } from "@hono/zod-openapi";
import type { AppDependencies } from "../../dependencies.ts";
import { describeProblems } from "../../http/problem.ts";
import { limitFailedAttempts } from "../../http/rateLimit.ts";
import { createRouter, describeJsonBody, describeJsonResponse } from "../../http/router.ts";
import { BEARER_ERROR_CODES, BEARER_SECURITY, type DeviceAuthentication, type DeviceEnv } from "./authentication.ts";
import { redeemPairingCode } from "./redeem.ts";
import { redeemRequestSchema, redeemResponseSchema, refreshRequestSchema, tokenSetSchema } from "./schemas.ts";
import { unpairDevice } from "./unpair.ts";

const redeemRoute = createRoute({
  method: "post",
  path: "/pairing/redeem",
  operationId: "redeemPairingCode",
  summary: "Pair a device with a store",
  tags: ["Device"],
  request: { body: describeJsonBody(redeemRequestSchema) },
  responses: {
    200: describeJsonResponse(redeemResponseSchema, "The store and the pairing's tokens."),
    ...describeProblems("validation_failed", "code_invalid", "code_expired", "rate_limited"),
  },
});

const refreshRoute = createRoute({
  method: "post",
  path: "/auth/refresh",
  operationId: "refreshAccessToken",
  summary: "Issue a new access token",
  tags: ["Device"],
  request: { body: describeJsonBody(refreshRequestSchema) },
  responses: {
    200: describeJsonResponse(tokenSetSchema, "A new access token and the unchanged refresh token."),
    ...describeProblems("validation_failed", "revoked", "rate_limited"),
  },
});

const unpairRoute = createRoute({
  method: "post",
  path: "/pairing/unpair",
  operationId: "unpairDevice",
  summary: "End this device's pairing",
  tags: ["Device"],
  security: BEARER_SECURITY,
  responses: {
    204: { description: "The pairing has ended. Its sessions stay on the server." },
    ...describeProblems(...BEARER_ERROR_CODES),
  },
});

export function createPairingRouter(
  dependencies: AppDependencies,
  authentication: DeviceAuthentication,
): OpenAPIHono<DeviceEnv> {
  const { database, clock } = dependencies;
  const router = createRouter<DeviceEnv>();

  router.post(redeemRoute.path, limitFailedAttempts(dependencies, "pairing-code"));
  router.openapi(redeemRoute, async (context) =>
    context.json(await redeemPairingCode(database, context.req.valid("json"), clock.getCurrentTime()), 200),
  );

  router.openapi(refreshRoute, async (context) =>
    context.json(await authentication.refreshAccessToken(context.req.valid("json").refreshToken), 200),
  );

  router.openapi(unpairRoute, async (context) => {
    await unpairDevice(database, context.get("pairing"), clock.getCurrentTime());
    return context.body(null, 204);
  });

  return router;
}
