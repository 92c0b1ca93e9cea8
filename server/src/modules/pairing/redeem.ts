import { randomUUID } from "node:crypto";
import { and, eq } from "drizzle-orm";
import type { Database, Transaction } from "../../db/database.ts";
import { stores } from "../../db/schema/organizations.ts";
import { pairingCodes, pairings } from "../../db/schema/pairings.ts";
import { runTransaction } from "../../db/transaction.ts";
import { ApiError } from "../../http/errors.ts";
import { insertPairingAuditEntry } from "../audit/pairingAudit.ts";
import { getCurrencyExponent } from "../organizations/currency.ts";
import { parsePairingCode } from "./codes.ts";
import { endPairing, getPairingExpiry, isPairingActive } from "./lifecycle.ts";
import type { RedeemRequest, RedeemResponse } from "./schemas.ts";
import { issueAccessToken, issueRefreshToken } from "./tokens.ts";

interface CodeWithStore {
  pairingCode: typeof pairingCodes.$inferSelect;
  store: typeof stores.$inferSelect;
}

/** Returns the id of the pairing that `pairingCode` grants to the device, creating it on the first redemption. */
async function resolvePairingId(
  transaction: Transaction,
  { pairingCode, store }: CodeWithStore,
  { deviceId, technicianName }: RedeemRequest,
  now: Date,
): Promise<string> {
  const { storeId, kind, issuedByUserId } = pairingCode;
  const devicePairings = await transaction
    .select()
    .from(pairings)
    .where(and(eq(pairings.storeId, storeId), eq(pairings.deviceId, deviceId)));
  const activePairing = devicePairings.find((pairing) => isPairingActive(pairing, now));

  if (pairingCode.pairingId !== null) {
    // Only the device that redeemed the code may repeat the call, which it does after a lost response.
    if (pairingCode.pairingId !== activePairing?.id) throw new ApiError("code_expired");
    return pairingCode.pairingId;
  }

  if (activePairing) await endPairing(transaction, activePairing.id, "replaced", now);
  const pairingId = randomUUID();
  await transaction.insert(pairings).values({
    id: pairingId,
    storeId,
    deviceId,
    kind,
    technicianName,
    issuedByUserId,
    pairedAt: now,
    firstPairedAt: devicePairings[0]?.firstPairedAt ?? now,
    lastContactAt: now,
    expiresAt: getPairingExpiry(kind, now),
  });
  await transaction.update(pairingCodes).set({ pairingId }).where(eq(pairingCodes.id, pairingCode.id));
  const actor = { id: null, name: technicianName, organizationId: store.organizationId };
  await insertPairingAuditEntry(transaction, actor, "pairing.created", { id: pairingId, storeId, deviceId, kind }, now);
  return pairingId;
}

export async function redeemPairingCode(
  database: Database,
  request: RedeemRequest,
  now: Date,
): Promise<RedeemResponse> {
  const code = parsePairingCode(request.code);
  if (code === null) throw new ApiError("code_invalid");

  return runTransaction(database, async (transaction) => {
    // The code's lock admits one device. The store's lock keeps a device that redeems two codes to one active pairing.
    const [row] = await transaction
      .select({ pairingCode: pairingCodes, store: stores })
      .from(pairingCodes)
      .innerJoin(stores, eq(stores.id, pairingCodes.storeId))
      .where(eq(pairingCodes.code, code))
      .for("update");
    if (!row) throw new ApiError("code_invalid");
    const { pairingCode, store } = row;
    if (pairingCode.expiresAt <= now) throw new ApiError("code_expired");

    const pairingId = await resolvePairingId(transaction, row, request, now);
    return {
      storeId: store.id,
      storeName: store.name,
      currency: store.currency,
      currencyExponent: getCurrencyExponent(store.currency),
      timeZone: store.timeZone,
      pairingKind: pairingCode.kind,
      refreshToken: await issueRefreshToken(transaction, pairingId),
      ...(await issueAccessToken(transaction, pairingId, now)),
    };
  });
}
