import { eq } from "drizzle-orm";
import type { Database } from "../src/db/database.ts";
import { users } from "../src/db/schema/staff.ts";
import { runTransaction } from "../src/db/transaction.ts";
import { ROLES, type Role } from "../src/domain/roles.ts";
import { createOperatorActor } from "../src/modules/audit/auditLog.ts";
import { setPassword } from "../src/modules/auth/passwords.ts";
import { inviteMember } from "../src/modules/staff/service.ts";
import { SAMPLE_ORGANIZATION_ID, SAMPLE_STORE_ID } from "./sampleStore.ts";

const USER_NAMES: Record<Role, string> = { owner: "Dana Whitfield", manager: "Priya Nair", technician: "Luis Ortega" };

export const TEST_LOGINS = ROLES.toReversed().map((role) => ({
  role,
  email: `${role}@example.com`,
  password: "gradebench-dev",
}));

/** Creates a user of the sample store for each role. Existing users keep the changes made in the portal. */
export async function seedTestLogins(database: Database, now: Date): Promise<void> {
  for (const { role, email, password } of TEST_LOGINS) {
    if ((await database.$count(users, eq(users.email, email))) > 0) continue;
    const invitation = { name: USER_NAMES[role], email, role, storeIds: [SAMPLE_STORE_ID] };
    await runTransaction(database, async (transaction) => {
      const { userId } = await inviteMember(transaction, createOperatorActor(SAMPLE_ORGANIZATION_ID), invitation, now);
      await setPassword(transaction, { userId, password }, now);
    });
  }
}
