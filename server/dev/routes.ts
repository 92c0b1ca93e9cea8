import { createRoute, z, type OpenAPIHono } from "@hono/zod-openapi";
import { getConnInfo } from "@hono/node-server/conninfo";
import { ipRestriction } from "hono/ip-restriction";
import type { AppDependencies } from "../src/dependencies.ts";
import { PAIRING_KINDS } from "../src/domain/pairing.ts";
import { allowOrigins } from "../src/http/cors.ts";
import { createRouter, describeJsonBody } from "../src/http/router.ts";
import { idSchema } from "../src/http/schemas.ts";
import { issuePairingCode } from "../src/modules/pairing/codes.ts";
import { revokePairings } from "./revokePairings.ts";
import { SAMPLE_STORE_ID } from "./sampleStore.ts";
import { TEST_LOGINS } from "./testLogins.ts";

const LOOPBACK_RANGES = ["127.0.0.0/8", "::1"];

const issueCodeRoute = createRoute({
  method: "post",
  path: "/pairing-codes",
  request: { body: { ...describeJsonBody(z.object({ kind: z.enum(PAIRING_KINDS).optional() })), required: false } },
  responses: { 200: { description: "A pairing code for the sample store." } },
});

const revokeRoute = createRoute({
  method: "post",
  path: "/revoke-pairings",
  request: { body: describeJsonBody(z.object({ deviceId: idSchema })) },
  responses: { 200: { description: "The number of revoked pairings." } },
});

/** The routes behind the preview's panel. They need no sign-in, so only loopback clients reach them. */
export function createDevRouter(dependencies: AppDependencies): OpenAPIHono {
  const { config, database, clock } = dependencies;
  const router = createRouter();
  router.use(ipRestriction(getConnInfo, { allowList: LOOPBACK_RANGES }, (_remote, context) => context.notFound()));
  router.use(allowOrigins(config.corsOrigins));

  router.openapi(issueCodeRoute, async (context) => {
    const { kind } = context.req.valid("json");
    const now = clock.getCurrentTime();
    const { code, expiresAt } = await issuePairingCode(database, { storeId: SAMPLE_STORE_ID, kind }, now);
    return context.json({ code, expiresAt });
  });

  router.openapi(revokeRoute, async (context) => {
    const { deviceId } = context.req.valid("json");
    return context.json(await revokePairings(dependencies, { deviceId }));
  });

  router.get("/logins", (context) => context.json(TEST_LOGINS));

  return router;
}
