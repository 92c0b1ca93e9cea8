import { and, eq, gt, isNull } from "drizzle-orm";
import { addMilliseconds, DAY_MS, MINUTE_MS } from "../../clock.ts";
import type { Executor } from "../../db/database.ts";
import { pairings } from "../../db/schema/pairings.ts";
import type { PairingKind } from "../../domain/pairing.ts";

export type Pairing = typeof pairings.$inferSelect;
export type PairingState = Pick<Pairing, "id" | "kind" | "lastContactAt" | "expiresAt" | "endedAt">;

const PAIRING_LIFETIME_MS: Record<PairingKind, number> = { customer_device: DAY_MS, store_unit: 90 * DAY_MS };
const CONTACT_WRITE_INTERVAL_MS = MINUTE_MS;

export function getPairingExpiry(kind: PairingKind, now: Date): Date {
  return addMilliseconds(now, PAIRING_LIFETIME_MS[kind]);
}

export function isPairingActive(pairing: Pick<Pairing, "expiresAt" | "endedAt">, now: Date): boolean {
  return pairing.endedAt === null && pairing.expiresAt > now;
}

/** Updates `lastContactAt`, at most once a minute. Contact extends a store_unit pairing, not a customer_device one. */
export async function recordContact(executor: Executor, pairing: PairingState, now: Date): Promise<void> {
  if (now < addMilliseconds(pairing.lastContactAt, CONTACT_WRITE_INTERVAL_MS)) return;
  const expiresAt = pairing.kind === "store_unit" ? getPairingExpiry(pairing.kind, now) : pairing.expiresAt;
  await executor.update(pairings).set({ lastContactAt: now, expiresAt }).where(eq(pairings.id, pairing.id));
}

/** Ends an active pairing. Returns false, and changes nothing, if it has already ended or expired. */
export async function endPairing(
  executor: Executor,
  pairingId: string,
  endReason: NonNullable<Pairing["endReason"]>,
  now: Date,
): Promise<boolean> {
  const [result] = await executor
    .update(pairings)
    .set({ endedAt: now, endReason })
    .where(and(eq(pairings.id, pairingId), isNull(pairings.endedAt), gt(pairings.expiresAt, now)));
  return result.affectedRows === 1;
}

/** Ends a pairing on the store's behalf. The device's next request gets 403 revoked, on every instance. */
export function revokePairing(executor: Executor, pairingId: string, now: Date): Promise<boolean> {
  return endPairing(executor, pairingId, "revoked", now);
}
