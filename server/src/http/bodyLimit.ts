import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { ApiError } from "./errors.ts";

/** Refuses a body of more than `maxBytes` with 413 and `detail`, without reading past the limit. */
export function limitBodySize(maxBytes: number, detail: string): MiddlewareHandler {
  const enforceLimit = bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw new ApiError("payload_too_large", detail);
    },
  });
  return (context, next) => {
    // bodyLimit turns every body into a web stream, which bypasses the Node adapter's faster direct read.
    const isDeclaredWithinLimit =
      Number(context.req.header("Content-Length")) <= maxBytes && !context.req.header("Transfer-Encoding");
    return isDeclaredWithinLimit ? next() : enforceLimit(context, next);
  };
}
