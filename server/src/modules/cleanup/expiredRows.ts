import { and, inArray, lt, sql, type SQL } from "drizzle-orm";
import type { MySqlColumn } from "drizzle-orm/mysql-core";
import { addMilliseconds, DAY_MS, MINUTE_MS } from "../../clock.ts";
import type { Database } from "../../db/database.ts";
import { authSessions } from "../../db/schema/auth.ts";
import { accessTokens, pairingCodes, pairings, refreshTokens } from "../../db/schema/pairings.ts";
import { rateLimits } from "../../db/schema/rateLimits.ts";
import { passwordLinks } from "../../db/schema/staff.ts";
import type { AppDependencies } from "../../dependencies.ts";

export const BATCH_SIZE = 1000;
/** Covers running requests and the differences between the instances' clocks. */
const GRACE_PERIOD_MS = 60 * MINUTE_MS;
/** A code answers code_expired instead of code_invalid only while its row exists. */
const CODE_RETENTION_MS = 30 * DAY_MS;

interface ExpiryRule {
  primaryKey: MySqlColumn;
  isExpired: SQL;
}

function buildExpiryRules(now: Date): ExpiryRule[] {
  const cutoffTime = addMilliseconds(now, -GRACE_PERIOD_MS);
  // A scalar subquery, because a join could scan `pairings`, whose rows are never deleted.
  const hasPairingEnded = sql`(
    SELECT ${lt(pairings.endedAt, cutoffTime)} OR ${lt(pairings.expiresAt, cutoffTime)}
    FROM ${pairings} WHERE ${pairings.id} = ${refreshTokens.pairingId})`;
  return [
    { primaryKey: pairingCodes.id, isExpired: lt(pairingCodes.expiresAt, addMilliseconds(now, -CODE_RETENTION_MS)) },
    { primaryKey: accessTokens.tokenHash, isExpired: lt(accessTokens.expiresAt, cutoffTime) },
    { primaryKey: refreshTokens.tokenHash, isExpired: hasPairingEnded },
    { primaryKey: authSessions.id, isExpired: lt(authSessions.expiresAt, cutoffTime) },
    { primaryKey: passwordLinks.userId, isExpired: lt(passwordLinks.expiresAt, cutoffTime) },
    { primaryKey: rateLimits.key, isExpired: lt(rateLimits.expire, cutoffTime.getTime()) },
  ];
}

async function deleteBatch(database: Database, { primaryKey, isExpired }: ExpiryRule): Promise<number> {
  // The search takes no lock. The DELETE repeats the condition, because a row may have been renewed since.
  const rows = await database.select({ key: primaryKey }).from(primaryKey.table).where(isExpired).limit(BATCH_SIZE);
  if (rows.length === 0) return 0;
  const keys = rows.map(({ key }) => key);
  const [result] = await database.delete(primaryKey.table).where(and(inArray(primaryKey, keys), isExpired));
  return result.affectedRows;
}

/** Deletes expired codes, tokens, sign-ins, password links and attempt counters. Returns the deleted row count. */
export async function deleteExpiredRows({ database, clock }: AppDependencies, signal?: AbortSignal): Promise<number> {
  let deletedRowCount = 0;
  for (const rule of buildExpiryRules(clock.getCurrentTime())) {
    while (!signal?.aborted) {
      const batchRowCount = await deleteBatch(database, rule);
      deletedRowCount += batchRowCount;
      // A short batch is the last one, or another instance is deleting the same rows.
      if (batchRowCount < BATCH_SIZE) break;
    }
  }
  return deletedRowCount;
}
