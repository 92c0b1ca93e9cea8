import { isIP } from "node:net";
import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context } from "hono";

/**
 * Returns the client's IP address. Each trusted proxy appends its peer to X-Forwarded-For, so only the last
 * `trustedProxyCount` entries are authentic; the client controls the earlier ones.
 */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  if (trustedProxyCount > 0) {
    const forwardedAddress = context.req.header("X-Forwarded-For")?.split(",").at(-trustedProxyCount)?.trim();
    if (forwardedAddress && isIP(forwardedAddress)) return forwardedAddress;
  }
  return getConnInfo(context).remote.address ?? "unknown";
}
