import { and, eq, inArray, isNull } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { organizations, stores } from "../../db/schema/organizations.ts";
import { storeAssignments, users } from "../../db/schema/staff.ts";
import { hasMinimumRole, type Role } from "../../domain/roles.ts";
import { ApiError } from "../../http/errors.ts";
import { getCurrencyExponent } from "../organizations/currency.ts";

export interface PermittedStore {
  id: string;
  name: string;
  currency: string;
  currencyExponent: number;
  timeZone: string;
}

/** The signed-in user of a request. It is loaded for each request, so a change of access applies at once. */
export interface Actor {
  id: string;
  name: string;
  email: string;
  role: Role;
  organizationId: string;
  organizationName: string;
  /** In order of creation. */
  stores: PermittedStore[];
}

/** Returns undefined for a deactivated user. */
export async function findActor(executor: Executor, userId: string): Promise<Actor | undefined> {
  const [user] = await executor
    .select({
      id: users.id,
      name: users.name,
      email: users.email,
      role: users.role,
      organizationId: users.organizationId,
      organizationName: organizations.name,
    })
    .from(users)
    .innerJoin(organizations, eq(organizations.id, users.organizationId))
    .where(and(eq(users.id, userId), isNull(users.deactivatedAt)));
  if (!user) return undefined;

  const assignedStoreIds = executor
    .select({ storeId: storeAssignments.storeId })
    .from(storeAssignments)
    .where(eq(storeAssignments.userId, userId));
  const isAssigned = user.role === "owner" ? undefined : inArray(stores.id, assignedStoreIds);
  const storeRows = await executor
    .select({ id: stores.id, name: stores.name, currency: stores.currency, timeZone: stores.timeZone })
    .from(stores)
    .where(and(eq(stores.organizationId, user.organizationId), isAssigned))
    .orderBy(stores.createdAt, stores.name);
  return {
    ...user,
    stores: storeRows.map((store) => ({ ...store, currencyExponent: getCurrencyExponent(store.currency) })),
  };
}

export function assertMinimumRole({ role }: Actor, minimumRole: Role): void {
  if (!hasMinimumRole(role, minimumRole)) {
    throw new ApiError("forbidden", `role is "${role}", expected at least "${minimumRole}"`);
  }
}

/** Throws not_found unless `actor` has access to `storeId`, so a response never confirms that a foreign id exists. */
export function getPermittedStore(actor: Actor, storeId: string): PermittedStore {
  const store = actor.stores.find(({ id }) => id === storeId);
  if (!store) throw new ApiError("not_found");
  return store;
}

/** Returns the scope of a list: `storeId` when given and permitted, otherwise every permitted store. */
export function getPermittedStoreIds(actor: Actor, storeId?: string): string[] {
  return storeId === undefined ? actor.stores.map(({ id }) => id) : [getPermittedStore(actor, storeId).id];
}
