import { and, eq, ne } from "drizzle-orm";
import type { Executor, Transaction } from "../../db/database.ts";
import { stores } from "../../db/schema/organizations.ts";
import { pairings } from "../../db/schema/pairings.ts";
import { ApiError } from "../../http/errors.ts";
import { describeChanges, insertAuditEntry } from "../audit/auditLog.ts";
import type { Actor } from "../auth/actor.ts";
import { createStore, lockOrganization } from "../organizations/service.ts";

type StoreSettings = Pick<typeof stores.$inferSelect, "name" | "currency" | "timeZone">;

/** A paired device keeps the currency that it received, and its records use it. */
export async function isCurrencyLocked(executor: Executor, storeId: string): Promise<boolean> {
  const rows = await executor.select({ id: pairings.id }).from(pairings).where(eq(pairings.storeId, storeId)).limit(1);
  return rows.length > 0;
}

/** The portal identifies a store to people by its name alone. */
async function assertNameAvailable(transaction: Transaction, actor: Actor, name: string, storeId = ""): Promise<void> {
  const hasSameName = and(
    eq(stores.organizationId, actor.organizationId),
    eq(stores.name, name),
    ne(stores.id, storeId),
  );
  if ((await transaction.$count(stores, hasSameName)) > 0) throw new ApiError("store_name_taken");
}

export async function addStore(
  transaction: Transaction,
  actor: Actor,
  settings: StoreSettings,
  now: Date,
): Promise<string> {
  await lockOrganization(transaction, actor.organizationId);
  await assertNameAvailable(transaction, actor, settings.name);
  const storeId = await createStore(transaction, actor.organizationId, settings, now);
  const description = `${settings.currency}, ${settings.timeZone}`;
  await insertAuditEntry(
    transaction,
    actor,
    { action: "store.created", storeId, subjectLabel: settings.name, description },
    now,
  );
  return storeId;
}

export async function updateStore(
  transaction: Transaction,
  actor: Actor,
  storeId: string,
  settings: StoreSettings,
  now: Date,
): Promise<void> {
  await lockOrganization(transaction, actor.organizationId);
  // Redeeming a code locks the same row, so no device pairs between the check and the update.
  const [store] = await transaction.select().from(stores).where(eq(stores.id, storeId)).for("update");
  if (!store) throw new ApiError("not_found");
  if (settings.currency !== store.currency && (await isCurrencyLocked(transaction, storeId))) {
    throw new ApiError("currency_locked");
  }
  await assertNameAvailable(transaction, actor, settings.name, storeId);
  await transaction.update(stores).set(settings).where(eq(stores.id, storeId));
  const description = describeChanges({
    Name: [store.name, settings.name],
    Currency: [store.currency, settings.currency],
    "Time zone": [store.timeZone, settings.timeZone],
  });
  await insertAuditEntry(
    transaction,
    actor,
    { action: "store.updated", storeId, subjectLabel: settings.name, description },
    now,
  );
}
