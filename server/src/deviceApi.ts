import type { OpenAPIHono } from "@hono/zod-openapi";
import type { MiddlewareHandler } from "hono";
import type { AppDependencies } from "./dependencies.ts";
import { createRouter } from "./http/router.ts";
import { createHealthRouter } from "./modules/health/routes.ts";
import { createDeviceAuthentication, type DeviceEnv } from "./modules/pairing/authentication.ts";
import { createPairingRouter } from "./modules/pairing/routes.ts";
import { createPhotosRouter } from "./modules/photos/routes.ts";
import { createSessionsRouter } from "./modules/sessions/routes.ts";

export const DEVICE_PATHS = ["/health", "/pairing/*", "/auth/*", "/sessions/*"];
const BEARER_PATHS = ["/pairing/unpair", "/sessions/*"];

/** The client is usually a customer's phone, whose HTTP cache must not keep tokens, records or photos. */
const disableCaching: MiddlewareHandler = (context, next) => {
  context.header("Cache-Control", "no-store");
  return next();
};

export function createDeviceApi(dependencies: AppDependencies): OpenAPIHono<DeviceEnv> {
  const router = createRouter<DeviceEnv>();
  const authentication = createDeviceAuthentication(dependencies);
  router.openAPIRegistry.registerComponent("securitySchemes", "deviceToken", { type: "http", scheme: "bearer" });

  for (const path of DEVICE_PATHS) router.use(path, disableCaching);
  for (const path of BEARER_PATHS) router.use(path, authentication.requirePairing);
  router.route("/", createHealthRouter(dependencies));
  router.route("/", createPairingRouter(dependencies, authentication));
  router.route("/", createSessionsRouter(dependencies));
  router.route("/", createPhotosRouter(dependencies));

  return router;
}
