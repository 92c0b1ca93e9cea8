import { z } from "zod";
import { runTransaction } from "../db/transaction.ts";
import { currencySchema, nameSchema, timeZoneSchema } from "../modules/organizations/schemas.ts";
import { createOrganization } from "../modules/organizations/service.ts";
import { parseOptions, runWithMigratedDatabase } from "./command.ts";

const optionsSchema = z.object({
  name: nameSchema,
  "store-name": nameSchema,
  currency: currencySchema,
  "time-zone": timeZoneSchema,
});

export function runCreateOrganization(args: string[]): Promise<{ organizationId: string; storeId: string }> {
  const options = parseOptions(args, optionsSchema);
  const store = { name: options["store-name"], currency: options.currency, timeZone: options["time-zone"] };
  return runWithMigratedDatabase((database) =>
    runTransaction(database, (transaction) =>
      createOrganization(transaction, { name: options.name, store }, new Date()),
    ),
  );
}
