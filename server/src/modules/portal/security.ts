import type { MiddlewareHandler } from "hono";
import { secureHeaders } from "hono/secure-headers";
import { ApiError } from "../../http/errors.ts";

export const setSecurityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    // Mantine writes its theme into style elements.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", "data:"],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
  xFrameOptions: "DENY",
  // The default includes subdomains, which this server does not control.
  strictTransportSecurity: "max-age=31536000",
});

/** Sets `Cache-Control` on responses whose handler set none. */
export function setDefaultCacheControl(value: string): MiddlewareHandler {
  return async (context, next) => {
    await next();
    if (!context.res.headers.has("Cache-Control")) context.header("Cache-Control", context.res.ok ? value : "no-store");
  };
}

/**
 * CSRF protection. Browsers send `Sec-Fetch-Site` or `Origin` with every write, so a request with neither is from
 * a client without ambient cookies. hono/csrf checks only form content types; this checks every write.
 */
export function refuseCrossOriginWrites(publicUrl: string): MiddlewareHandler {
  return async (context, next) => {
    const fetchSite = context.req.header("Sec-Fetch-Site");
    const origin = context.req.header("Origin") ?? publicUrl;
    const isSameOrigin = fetchSite === undefined ? origin === publicUrl : fetchSite === "same-origin";
    if (!isSameOrigin && !["GET", "HEAD"].includes(context.req.method)) {
      throw new ApiError("forbidden", "A write must come from the portal's own origin");
    }
    await next();
  };
}
