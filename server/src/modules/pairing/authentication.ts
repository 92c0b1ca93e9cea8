import { eq, sql } from "drizzle-orm";
import type { MiddlewareHandler } from "hono";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { createBatchLoader } from "../../db/batchLoader.ts";
import { stores } from "../../db/schema/organizations.ts";
import { accessTokens, pairings, refreshTokens } from "../../db/schema/pairings.ts";
import type { AppDependencies } from "../../dependencies.ts";
import { ApiError } from "../../http/errors.ts";
import { consumeRateLimit } from "../../http/rateLimit.ts";
import { isPairingActive, recordContact, type Pairing, type PairingState } from "./lifecycle.ts";
import type { TokenSet } from "./schemas.ts";
import { hashToken, issueAccessToken } from "./tokens.ts";

export interface AuthenticatedPairing extends Pick<
  Pairing,
  "id" | "storeId" | "deviceId" | "kind" | "technicianName" | "firstPairedAt"
> {
  organizationId: string;
  currency: string;
}

export interface DeviceEnv {
  Variables: { pairing: AuthenticatedPairing };
}

export interface DeviceAuthentication {
  /** Checks the bearer token and sets the `pairing` variable. */
  requirePairing: MiddlewareHandler<DeviceEnv>;
  refreshAccessToken(refreshToken: string): Promise<TokenSet>;
}

/** The OpenAPI `security` and the error codes of every route behind `requirePairing`. */
export const BEARER_SECURITY = [{ deviceToken: [] }];
export const BEARER_ERROR_CODES = ["unauthorized", "revoked", "rate_limited"] as const;

const MAX_REQUESTS_PER_MINUTE = 600;
const RATE_LIMIT_DETAIL = `A pairing is limited to ${MAX_REQUESTS_PER_MINUTE} requests a minute`;

const pairingStateColumns = {
  id: pairings.id,
  kind: pairings.kind,
  lastContactAt: pairings.lastContactAt,
  expiresAt: pairings.expiresAt,
  endedAt: pairings.endedAt,
};

export function createDeviceAuthentication({ database, clock }: AppDependencies): DeviceAuthentication {
  const requestLimiter = new RateLimiterMemory({ points: MAX_REQUESTS_PER_MINUTE, duration: 60 });
  // The result is never cached, so a revocation takes effect at once on every instance.
  const accessTokenQuery = database
    .select({
      ...pairingStateColumns,
      storeId: pairings.storeId,
      deviceId: pairings.deviceId,
      technicianName: pairings.technicianName,
      firstPairedAt: pairings.firstPairedAt,
      organizationId: stores.organizationId,
      currency: stores.currency,
      tokenHash: accessTokens.tokenHash,
      tokenExpiresAt: accessTokens.expiresAt,
    })
    .from(accessTokens)
    .innerJoin(pairings, eq(pairings.id, accessTokens.pairingId))
    .innerJoin(stores, eq(stores.id, pairings.storeId))
    .where(sql`${accessTokens.tokenHash} IN (${sql.placeholder("tokenHashes")})`)
    .prepare();
  const findPairingByTokenHash = createBatchLoader(async (tokenHashes: readonly string[]) => {
    const rows = await accessTokenQuery.execute({ tokenHashes });
    return tokenHashes.map((tokenHash) => rows.find((row) => row.tokenHash === tokenHash));
  });

  async function authorizeRequest(pairing: PairingState, now: Date): Promise<void> {
    if (!isPairingActive(pairing, now)) throw new ApiError("revoked");
    await consumeRateLimit(requestLimiter, pairing.id, RATE_LIMIT_DETAIL);
    await recordContact(database, pairing, now);
  }

  return {
    async requirePairing(context, next) {
      const now = clock.getCurrentTime();
      const accessToken = context.req.header("Authorization")?.match(/^Bearer +(\S+)$/i)?.[1];
      if (!accessToken) throw new ApiError("unauthorized");
      const pairing = await findPairingByTokenHash(hashToken(accessToken));
      if (!pairing || pairing.tokenExpiresAt <= now) throw new ApiError("unauthorized");
      await authorizeRequest(pairing, now);
      context.set("pairing", pairing);
      await next();
    },

    async refreshAccessToken(refreshToken) {
      const now = clock.getCurrentTime();
      const [pairing] = await database
        .select(pairingStateColumns)
        .from(refreshTokens)
        .innerJoin(pairings, eq(pairings.id, refreshTokens.pairingId))
        .where(eq(refreshTokens.tokenHash, hashToken(refreshToken)));
      if (!pairing) throw new ApiError("revoked");
      await authorizeRequest(pairing, now);
      // The refresh token does not rotate, so a lost response cannot lock the device out.
      return { ...(await issueAccessToken(database, pairing.id, now)), refreshToken };
    },
  };
}
