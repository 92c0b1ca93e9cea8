import type { Context, MiddlewareHandler } from "hono";
import { matchedRoutes, routePath } from "hono/route";
import type { Logger } from "pino";
import { ApiError } from "./errors.ts";

/** Prefers an exact pattern: the wildcard of the portal's pages also matches every portal API route, and comes last. */
function getRoutePattern(context: Context): string {
  return matchedRoutes(context).findLast(({ path }) => !path.endsWith("*"))?.path ?? routePath(context, -1);
}

/** Logs one line for each request, with the route's pattern: a URL can hold a token or a serial. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    logger.info(
      {
        requestId: context.get("requestId"),
        method: context.req.method,
        route: getRoutePattern(context),
        status: context.res.status,
        code: context.error instanceof ApiError ? context.error.code : undefined,
        durationMs: Math.round(performance.now() - startTime),
      },
      "request",
    );
  };
}
