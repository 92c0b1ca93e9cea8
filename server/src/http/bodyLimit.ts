import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { ApiError } from "./errors.ts";

/** Refuses a body of more than `maxBytes` with 413 and `detail`, without reading past the limit. */
export function limitBodySize(maxBytes: number, detail: string): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw new ApiError("payload_too_large", detail);
    },
  });
}
