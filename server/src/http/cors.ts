import type { MiddlewareHandler } from "hono";
import { cors } from "hono/cors";

/** Allows browser clients from `origins`. `Date` is exposed because the app derives its clock offset from it. */
export function allowOrigins(origins: string[]): MiddlewareHandler {
  return cors({
    origin: origins,
    allowMethods: ["GET", "POST", "PUT"],
    exposeHeaders: ["Date", "Retry-After", "X-Request-Id"],
    maxAge: 600,
  });
}
