import type { Database } from "../src/db/database.ts";
import { organizations, stores } from "../src/db/schema/organizations.ts";

// Fixed ids make seeding idempotent, also after the store is renamed in the portal.
export const SAMPLE_ORGANIZATION_ID = "00000000-0000-4000-8000-000000000001";
export const SAMPLE_STORE_ID = "00000000-0000-4000-8000-000000000002";

/** Creates the sample organization and its store, unless they exist. */
export async function seedSampleStore(database: Database, createdAt: Date): Promise<void> {
  await database
    .insert(organizations)
    .ignore()
    .values({ id: SAMPLE_ORGANIZATION_ID, name: "Harbor Buyback", createdAt });
  await database.insert(stores).ignore().values({
    id: SAMPLE_STORE_ID,
    organizationId: SAMPLE_ORGANIZATION_ID,
    name: "Harbor Street Buyback",
    currency: "USD",
    timeZone: "America/Chicago",
    createdAt,
  });
}
