import { randomUUID } from "node:crypto";
import { and, eq, gt, isNull, ne } from "drizzle-orm";
import type { Transaction } from "../../db/database.ts";
import { isDuplicateKeyError } from "../../db/errors.ts";
import { pairingCodes } from "../../db/schema/pairings.ts";
import { passwordLinks, storeAssignments, users } from "../../db/schema/staff.ts";
import { hasMinimumRole, ROLE_LABELS } from "../../domain/roles.ts";
import type { Invitation, StaffProfile } from "../../domain/staffSchemas.ts";
import { ApiError } from "../../http/errors.ts";
import { describeChanges, insertAuditEntry, type AuditActor } from "../audit/auditLog.ts";
import type { Actor } from "../auth/actor.ts";
import { replacePasswordLink, type PasswordLink } from "../auth/passwordLinks.ts";
import { deleteCredentials } from "../auth/passwords.ts";
import { assertNotLastOwner } from "./permissions.ts";
import type { StaffMember } from "./queries.ts";

function getAuditSubject({ id, name }: { id: string; name: string }) {
  return { subjectId: id, subjectLabel: name };
}

function describeStores(actor: Actor, { role, storeIds }: StaffProfile): string {
  const assignedStores = actor.stores.filter(({ id }) => storeIds.includes(id));
  return role === "owner" ? "All stores" : assignedStores.map(({ name }) => name).join(", ");
}

/** Reports whether `profile` allows everything that `otherProfile` allows. */
function includesAccess(profile: StaffProfile, otherProfile: StaffProfile): boolean {
  const includesStores = otherProfile.storeIds.every((storeId) => profile.storeIds.includes(storeId));
  return profile.role === "owner" || (hasMinimumRole(profile.role, otherProfile.role) && includesStores);
}

async function replaceStoreAssignments(transaction: Transaction, userId: string, profile: StaffProfile): Promise<void> {
  await transaction.delete(storeAssignments).where(eq(storeAssignments.userId, userId));
  if (profile.role === "owner") return;
  await transaction
    .insert(storeAssignments)
    .values([...new Set(profile.storeIds)].map((storeId) => ({ userId, storeId })));
}

/** Invalidates the unused pairing codes and password links that the user issued, since they carry the user's access. */
async function invalidateIssuedSecrets(transaction: Transaction, userId: string, now: Date): Promise<void> {
  await transaction.delete(passwordLinks).where(eq(passwordLinks.issuedByUserId, userId));
  await transaction
    .update(pairingCodes)
    .set({ expiresAt: now })
    .where(
      and(gt(pairingCodes.expiresAt, now), eq(pairingCodes.issuedByUserId, userId), isNull(pairingCodes.pairingId)),
    );
}

export async function inviteMember(
  transaction: Transaction,
  actor: AuditActor,
  invitation: Invitation,
  now: Date,
): Promise<PasswordLink> {
  const { name, email, role } = invitation;
  const user = { id: randomUUID(), organizationId: actor.organizationId, name, email, role };
  try {
    await transaction.insert(users).values({ ...user, createdAt: now, updatedAt: now });
  } catch (error) {
    throw isDuplicateKeyError(error) ? new ApiError("email_taken") : error;
  }
  await replaceStoreAssignments(transaction, user.id, invitation);
  const description = `${ROLE_LABELS[role]}, ${email}`;
  await insertAuditEntry(transaction, actor, { action: "staff.invited", ...getAuditSubject(user), description }, now);
  return replacePasswordLink(transaction, { userId: user.id, issuedByUserId: actor.id }, now);
}

export async function updateMember(
  transaction: Transaction,
  actor: Actor,
  member: StaffMember,
  profile: StaffProfile,
  now: Date,
): Promise<void> {
  if (!includesAccess(profile, member)) {
    await assertNotLastOwner(transaction, actor, member, now);
    await invalidateIssuedSecrets(transaction, member.id, now);
  }
  if (!includesAccess(member, profile)) {
    // Whoever else issued the member's pending link could use it to obtain the added access.
    await transaction
      .delete(passwordLinks)
      .where(and(eq(passwordLinks.userId, member.id), ne(passwordLinks.issuedByUserId, actor.id)));
  }
  await transaction
    .update(users)
    .set({ name: profile.name, role: profile.role, updatedAt: now })
    .where(eq(users.id, member.id));
  await replaceStoreAssignments(transaction, member.id, profile);

  const description = describeChanges({
    Name: [member.name, profile.name],
    Role: [ROLE_LABELS[member.role], ROLE_LABELS[profile.role]],
    Stores: [describeStores(actor, member), describeStores(actor, profile)],
  });
  await insertAuditEntry(transaction, actor, { action: "staff.updated", ...getAuditSubject(member), description }, now);
}

export async function issueMemberLink(
  transaction: Transaction,
  actor: AuditActor,
  member: StaffMember,
  now: Date,
): Promise<PasswordLink> {
  if (member.status === "deactivated") throw new ApiError("staff_conflict", 'status is "deactivated"');
  // Changing one's own password requires the current one.
  if (member.id === actor.id) throw new ApiError("forbidden", "userId must not be the signed-in user");
  await insertAuditEntry(transaction, actor, { action: "staff.link_issued", ...getAuditSubject(member) }, now);
  return replacePasswordLink(transaction, { userId: member.id, issuedByUserId: actor.id }, now);
}

export async function deactivateMember(
  transaction: Transaction,
  actor: Actor,
  member: StaffMember,
  now: Date,
): Promise<void> {
  if (member.status === "deactivated") return;
  await assertNotLastOwner(transaction, actor, member, now);
  await transaction.update(users).set({ deactivatedAt: now, updatedAt: now }).where(eq(users.id, member.id));
  await deleteCredentials(transaction, member.id);
  await invalidateIssuedSecrets(transaction, member.id, now);
  await insertAuditEntry(transaction, actor, { action: "staff.deactivated", ...getAuditSubject(member) }, now);
}

/** Returns a new invitation, because deactivation deleted the password. */
export async function reactivateMember(
  transaction: Transaction,
  actor: Actor,
  member: StaffMember,
  now: Date,
): Promise<PasswordLink> {
  if (member.status !== "deactivated") {
    throw new ApiError("staff_conflict", `status is "${member.status}", expected "deactivated"`);
  }
  await transaction.update(users).set({ deactivatedAt: null, updatedAt: now }).where(eq(users.id, member.id));
  await insertAuditEntry(transaction, actor, { action: "staff.reactivated", ...getAuditSubject(member) }, now);
  return replacePasswordLink(transaction, { userId: member.id, issuedByUserId: actor.id }, now);
}
