import { and, eq, type SQL } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { authAccounts } from "../../db/schema/auth.ts";
import { passwordLinks, storeAssignments, users } from "../../db/schema/staff.ts";
import type { StaffProfile } from "../../domain/staffSchemas.ts";

export const STAFF_STATUSES = ["active", "invited", "invitation_expired", "deactivated"] as const;

type StaffStatus = (typeof STAFF_STATUSES)[number];

export interface StaffMember extends StaffProfile {
  id: string;
  email: string;
  status: StaffStatus;
}

interface StaffRow {
  user: typeof users.$inferSelect;
  accountId: string | null;
  linkExpiresAt: Date | null;
}

function getStaffStatus({ user, accountId, linkExpiresAt }: StaffRow, now: Date): StaffStatus {
  if (user.deactivatedAt) return "deactivated";
  if (accountId) return "active";
  return linkExpiresAt && linkExpiresAt > now ? "invited" : "invitation_expired";
}

/** Lists the organization's users by name. `condition` filters on columns of `users`. */
export async function listStaffMembers(
  executor: Executor,
  organizationId: string,
  now: Date,
  condition?: SQL,
): Promise<StaffMember[]> {
  const userCondition = and(eq(users.organizationId, organizationId), condition);
  const rows = await executor
    .select({ user: users, accountId: authAccounts.id, linkExpiresAt: passwordLinks.expiresAt })
    .from(users)
    .leftJoin(authAccounts, eq(authAccounts.userId, users.id))
    .leftJoin(passwordLinks, eq(passwordLinks.userId, users.id))
    .where(userCondition)
    .orderBy(users.name, users.email);
  const assignments = await executor
    .select({ userId: storeAssignments.userId, storeId: storeAssignments.storeId })
    .from(storeAssignments)
    .innerJoin(users, eq(users.id, storeAssignments.userId))
    .where(userCondition);
  const assignmentsByUserId = Map.groupBy(assignments, ({ userId }) => userId);

  return rows.map((row) => {
    const { id, name, email, role } = row.user;
    const storeIds = assignmentsByUserId.get(id)?.map(({ storeId }) => storeId) ?? [];
    return { id, name, email, role, storeIds, status: getStaffStatus(row, now) };
  });
}
