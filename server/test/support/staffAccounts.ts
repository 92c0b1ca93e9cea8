import { randomUUID } from "node:crypto";
import { runTransaction } from "../../src/db/transaction.ts";
import type { AppDependencies } from "../../src/dependencies.ts";
import { ROLE_LABELS, type Role } from "../../src/domain/roles.ts";
import { createOperatorActor } from "../../src/modules/audit/auditLog.ts";
import { setPassword } from "../../src/modules/auth/passwords.ts";
import { inviteMember } from "../../src/modules/staff/service.ts";

export interface StaffOptions {
  organizationId: string;
  role: Role;
  /** Required unless `role` is "owner". */
  storeIds?: string[];
  name?: string;
}

/** Creates an active staff member with a random email address and password. */
export function createStaffAccount({ database, clock }: AppDependencies, options: StaffOptions) {
  const { organizationId, role, storeIds = [], name = `Test ${ROLE_LABELS[role]}` } = options;
  const email = `${role}-${randomUUID().slice(-12)}@example.com`;
  const password = randomUUID();
  const now = clock.getCurrentTime();
  return runTransaction(database, async (transaction) => {
    const { userId } = await inviteMember(
      transaction,
      createOperatorActor(organizationId),
      { name, email, role, storeIds },
      now,
    );
    await setPassword(transaction, { userId, password }, now);
    return { id: userId, name, email, password };
  });
}
