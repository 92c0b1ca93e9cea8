import { eq } from "drizzle-orm";
import { z } from "zod";
import { loadPublicUrl } from "../config.ts";
import { users } from "../db/schema/staff.ts";
import { runTransaction } from "../db/transaction.ts";
import { createOperatorActor } from "../modules/audit/auditLog.ts";
import { buildPasswordLinkUrl } from "../modules/auth/passwordLinks.ts";
import { listStaffMembers } from "../modules/staff/queries.ts";
import { issueMemberLink } from "../modules/staff/service.ts";
import { OperatorError } from "../operatorError.ts";
import { emailOptionSchema, parseOptions, runWithMigratedDatabase } from "./command.ts";

export function runResetPassword(args: string[]): Promise<{ resetUrl: string }> {
  const { email } = parseOptions(args, z.object({ email: emailOptionSchema }));
  const publicUrl = loadPublicUrl(process.env);
  return runWithMigratedDatabase((database) =>
    runTransaction(database, async (transaction) => {
      const now = new Date();
      const [user] = await transaction.select().from(users).where(eq(users.email, email));
      const [member] = user ? await listStaffMembers(transaction, user.organizationId, now, eq(users.id, user.id)) : [];
      if (!user || !member) throw new OperatorError(`Invalid options: --email "${email}" matches no user.`);
      if (member.status === "deactivated") {
        throw new OperatorError(`User "${email}" is deactivated. Reactivate the user on the Staff page.`);
      }
      const link = await issueMemberLink(transaction, createOperatorActor(user.organizationId), member, now);
      return { resetUrl: buildPasswordLinkUrl(publicUrl, link) };
    }),
  );
}
