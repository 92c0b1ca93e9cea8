import { getTableName } from "drizzle-orm";
import type { MiddlewareHandler } from "hono";
import { RateLimiterMySQL, RateLimiterRes, type RateLimiterAbstract } from "rate-limiter-flexible";
import { getDatabaseName } from "../db/database.ts";
import { rateLimits } from "../db/schema/rateLimits.ts";
import type { AppDependencies } from "../dependencies.ts";
import { getClientAddress } from "./clientAddress.ts";
import { ApiError } from "./errors.ts";
import { createKeyedQueue } from "./keyedQueue.ts";

const MAX_FAILED_ATTEMPT_COUNT = 20;
const ATTEMPT_WINDOW_MINUTES = 10;

function createRateLimitError(state: RateLimiterRes, detail: string): ApiError {
  return new ApiError("rate_limited", detail, { retryAfterSeconds: Math.ceil(state.msBeforeNext / 1000) });
}

/** Counts one request for `key`. Past the limit, throws 429 rate_limited with `detail`. */
export async function consumeRateLimit(limiter: RateLimiterAbstract, key: string, detail: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw createRateLimitError(rejection, detail);
  }
}

/**
 * Limits the attempts of one client address that end in a 4xx. Each `keyPrefix` has its own count, kept in MySQL.
 * An address's attempts run sequentially; otherwise concurrent guesses would all pass before the first is counted.
 */
export function limitFailedAttempts({ config, database }: AppDependencies, keyPrefix: string): MiddlewareHandler {
  const limiter = new RateLimiterMySQL({
    storeClient: database.$client.pool,
    storeType: "pool",
    dbName: getDatabaseName(config.databaseUrl),
    tableName: getTableName(rateLimits),
    tableCreated: true,
    // The periodic clean-up deletes expired counters, in bounded batches.
    clearExpiredByTimeout: false,
    keyPrefix,
    points: MAX_FAILED_ATTEMPT_COUNT,
    duration: ATTEMPT_WINDOW_MINUTES * 60,
  });
  const detail = `A client address is limited to ${MAX_FAILED_ATTEMPT_COUNT} failed attempts in ${ATTEMPT_WINDOW_MINUTES} minutes`;

  const enqueueAttempt = createKeyedQueue();

  return async (context, next) => {
    const clientAddress = getClientAddress(context, config.trustedProxyCount);
    // The body is received before queueing, so that a stalled upload does not block the address's other clients.
    await context.req.raw.clone().arrayBuffer();

    await enqueueAttempt(clientAddress, async () => {
      const state = await limiter.get(clientAddress);
      if (state?.remainingPoints === 0) throw createRateLimitError(state, detail);
      await next();
      if (context.res.status >= 400 && context.res.status < 500) await limiter.penalty(clientAddress);
    });
  };
}
