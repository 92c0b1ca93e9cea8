import type { MiddlewareHandler } from "hono";
import { routePath } from "hono/route";
import type { Logger } from "pino";
import { ApiError } from "./errors.ts";

/** Logs one line for each request, with the route's pattern: a URL can hold a token or a serial. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    logger.info(
      {
        requestId: context.get("requestId"),
        method: context.req.method,
        route: routePath(context, -1),
        status: context.res.status,
        code: context.error instanceof ApiError ? context.error.code : undefined,
        durationMs: Math.round(performance.now() - startTime),
      },
      "request",
    );
  };
}
