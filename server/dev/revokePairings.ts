import { and, eq } from "drizzle-orm";
import { pairings } from "../src/db/schema/pairings.ts";
import type { AppDependencies } from "../src/dependencies.ts";
import { revokePairing } from "../src/modules/pairing/lifecycle.ts";

/** Revokes the active pairings that match every given filter. */
export async function revokePairings(
  { database, clock }: AppDependencies,
  { storeId, deviceId }: { storeId?: string; deviceId?: string },
): Promise<{ revokedCount: number }> {
  const rows = await database
    .select({ id: pairings.id })
    .from(pairings)
    .where(
      and(storeId ? eq(pairings.storeId, storeId) : undefined, deviceId ? eq(pairings.deviceId, deviceId) : undefined),
    );
  const results = await Promise.all(rows.map(({ id }) => revokePairing(database, id, clock.getCurrentTime())));
  return { revokedCount: results.filter(Boolean).length };
}
