import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import type { Executor, Transaction } from "../../db/database.ts";
import { organizations, stores } from "../../db/schema/organizations.ts";

interface NewStore {
  name: string;
  currency: string;
  timeZone: string;
}

/** Adds a store to an organization and returns its id. */
export async function createStore(
  executor: Executor,
  organizationId: string,
  store: NewStore,
  now: Date,
): Promise<string> {
  const storeId = randomUUID();
  await executor.insert(stores).values({ ...store, id: storeId, organizationId, createdAt: now });
  return storeId;
}

/** Creates an organization with its first store. */
export async function createOrganization(
  transaction: Transaction,
  { name, store }: { name: string; store: NewStore },
  now: Date,
): Promise<{ organizationId: string; storeId: string }> {
  const organizationId = randomUUID();
  await transaction.insert(organizations).values({ id: organizationId, name, createdAt: now });
  return { organizationId, storeId: await createStore(transaction, organizationId, store, now) };
}

/** Serializes the changes to an organization's staff and stores. The lock is held until `transaction` ends. */
export async function lockOrganization(transaction: Transaction, organizationId: string): Promise<void> {
  await transaction.select().from(organizations).where(eq(organizations.id, organizationId)).for("update");
}
