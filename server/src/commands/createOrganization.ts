import { eq } from "drizzle-orm";
import { z } from "zod";
import { loadPublicUrl } from "../config.ts";
import { users } from "../db/schema/staff.ts";
import { runTransaction } from "../db/transaction.ts";
import { createOperatorActor } from "../modules/audit/auditLog.ts";
import { buildPasswordLinkUrl } from "../modules/auth/passwordLinks.ts";
import { currencySchema, nameSchema, timeZoneSchema } from "../modules/organizations/schemas.ts";
import { createOrganization } from "../modules/organizations/service.ts";
import { inviteMember } from "../modules/staff/service.ts";
import { OperatorError } from "../operatorError.ts";
import { emailOptionSchema, parseOptions, runWithMigratedDatabase } from "./command.ts";

const optionsSchema = z.object({
  name: nameSchema,
  "store-name": nameSchema,
  currency: currencySchema,
  "time-zone": timeZoneSchema,
  "owner-email": emailOptionSchema,
});

export function runCreateOrganization(
  args: string[],
): Promise<{ organizationId: string; storeId: string; invitationUrl: string }> {
  const options = parseOptions(args, optionsSchema);
  const publicUrl = loadPublicUrl(process.env);
  const store = { name: options["store-name"], currency: options.currency, timeZone: options["time-zone"] };
  const email = options["owner-email"];
  // The owner replaces this name when accepting the invitation.
  const owner = { name: email.replace(/@.*/, "").slice(0, 60), email, role: "owner" as const, storeIds: [] };

  return runWithMigratedDatabase((database) =>
    runTransaction(database, async (transaction) => {
      if ((await transaction.$count(users, eq(users.email, email))) > 0) {
        throw new OperatorError(`Invalid options: --owner-email "${email}" already has an account.`);
      }
      const now = new Date();
      const { organizationId, storeId } = await createOrganization(transaction, { name: options.name, store }, now);
      const link = await inviteMember(transaction, createOperatorActor(organizationId), owner, now);
      return { organizationId, storeId, invitationUrl: buildPasswordLinkUrl(publicUrl, link) };
    }),
  );
}
