import type { OpenAPIHono } from "@hono/zod-openapi";
import { requestId } from "hono/request-id";
import type { AppDependencies } from "./dependencies.ts";
import { createDeviceApi, DEVICE_PATHS } from "./deviceApi.ts";
import { limitBodySize } from "./http/bodyLimit.ts";
import { allowOrigins } from "./http/cors.ts";
import { ApiError } from "./http/errors.ts";
import { createErrorHandler, sendProblem } from "./http/problem.ts";
import { logRequests } from "./http/requestLog.ts";
import { createRouter } from "./http/router.ts";
import { createPortalApiRouter } from "./modules/portal/api.ts";

const PHOTO_UPLOAD_PATH_PATTERN = /^\/sessions\/[^/]+\/photos$/;
const MAX_JSON_BODY_BYTES = 256 * 1024;

export function createApp(dependencies: AppDependencies): OpenAPIHono {
  const { config, logger } = dependencies;
  const app = createRouter();

  app.onError(createErrorHandler(logger));
  app.notFound((context) => sendProblem(context, new ApiError("not_found")));
  app.use(requestId(), logRequests(logger));
  if (config.corsOrigins.length > 0) {
    for (const path of DEVICE_PATHS) app.use(path, allowOrigins(config.corsOrigins));
  }
  const limitJsonBody = limitBodySize(MAX_JSON_BODY_BYTES, "A JSON body is limited to 256 KB");
  // The photo route has its own limit. Hono's `except` would construct an Error, with its stack, for every request.
  app.use((context, next) =>
    PHOTO_UPLOAD_PATH_PATTERN.test(context.req.path) ? next() : limitJsonBody(context, next),
  );

  app.route("/", createDeviceApi(dependencies));
  app.route("/portal/api", createPortalApiRouter(dependencies));

  return app;
}
