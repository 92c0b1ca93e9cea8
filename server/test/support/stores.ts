import type { AppDependencies } from "../../src/dependencies.ts";
import { runTransaction } from "../../src/db/transaction.ts";
import { createOrganization } from "../../src/modules/organizations/service.ts";

/** Creates an organization with one store. */
export function createTestStore(
  { database, clock }: AppDependencies,
  { name = "Test Store", currency = "USD", timeZone = "America/Chicago" } = {},
) {
  return runTransaction(database, (transaction) =>
    createOrganization(transaction, { name, store: { name, currency, timeZone } }, clock.getCurrentTime()),
  );
}
