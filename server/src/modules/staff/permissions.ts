import { eq } from "drizzle-orm";
import type { Transaction } from "../../db/database.ts";
import { users } from "../../db/schema/staff.ts";
import type { StaffProfile } from "../../domain/staffSchemas.ts";
import { ApiError } from "../../http/errors.ts";
import { assertMinimumRole, findActor, getPermittedStore, getPermittedStoreIds, type Actor } from "../auth/actor.ts";
import { lockOrganization } from "../organizations/service.ts";
import { listStaffMembers, type StaffMember } from "./queries.ts";

export function canViewMember(actor: Actor, member: StaffMember): boolean {
  return actor.role === "owner" || actor.stores.some(({ id }) => member.storeIds.includes(id));
}

/** A manager needs all of a technician's stores: a reset link would otherwise give access to the other stores. */
export function canManageProfile(actor: Actor, { role, storeIds }: StaffProfile): boolean {
  const permittedStoreIds = getPermittedStoreIds(actor);
  return actor.role === "owner" || (role === "technician" && storeIds.every((id) => permittedStoreIds.includes(id)));
}

export function assertCanAssignProfile(actor: Actor, profile: StaffProfile): void {
  for (const storeId of profile.storeIds) getPermittedStore(actor, storeId);
  if (!canManageProfile(actor, profile)) {
    throw new ApiError("forbidden", `Only an owner assigns role "${profile.role}"`);
  }
}

/** Locks the organization and reloads `actor`, who may have lost access since the request was authorized. */
export async function lockManagingActor(transaction: Transaction, actor: Actor): Promise<Actor> {
  await lockOrganization(transaction, actor.organizationId);
  const currentActor = await findActor(transaction, actor.id);
  if (!currentActor) throw new ApiError("unauthorized");
  assertMinimumRole(currentActor, "manager");
  return currentActor;
}

/** Throws not_found unless `actor` may view the member, and forbidden unless `actor` may change the member. */
export async function getManagedMember(
  transaction: Transaction,
  actor: Actor,
  userId: string,
  now: Date,
): Promise<StaffMember> {
  const [member] = await listStaffMembers(transaction, actor.organizationId, now, eq(users.id, userId));
  if (!member || !canViewMember(actor, member)) throw new ApiError("not_found");
  if (!canManageProfile(actor, member)) {
    throw new ApiError("forbidden", "A manager changes only technicians whose stores are all assigned to the manager");
  }
  return member;
}

/** Throws last_owner when `member` is an owner and no other owner can sign in. */
export async function assertNotLastOwner(
  transaction: Transaction,
  actor: Actor,
  member: StaffMember,
  now: Date,
): Promise<void> {
  if (member.role !== "owner") return;
  const owners = await listStaffMembers(transaction, actor.organizationId, now, eq(users.role, "owner"));
  if (!owners.some(({ id, status }) => id !== member.id && status === "active")) throw new ApiError("last_owner");
}
