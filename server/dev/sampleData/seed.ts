import { randomUUID } from "node:crypto";
import { faker } from "@faker-js/faker/locale/base";
import { eq } from "drizzle-orm";
import { addMilliseconds, DAY_MS } from "../../src/clock.ts";
import type { Database, Transaction } from "../../src/db/database.ts";
import { stores } from "../../src/db/schema/organizations.ts";
import type { AppDependencies } from "../../src/dependencies.ts";
import { createOperatorActor } from "../../src/modules/audit/auditLog.ts";
import { findActor, type Actor } from "../../src/modules/auth/actor.ts";
import { setPassword } from "../../src/modules/auth/passwords.ts";
import { inviteMember } from "../../src/modules/staff/service.ts";
import { SAMPLE_STORE_ID } from "../sampleStore.ts";
import { generateHistory, type StoreProfile } from "./history.ts";
import { saveEvaluation } from "./saveEvaluation.ts";

const RANDOM_SEED = 1;

const FIRST_STORE: StoreProfile = {
  id: SAMPLE_STORE_ID,
  timeZone: "America/Chicago",
  technicianNames: ["Mai Tran", "Marcus Bell", "Hana Sato", "Owen Price"],
  meanDailyCount: 9,
};

const SECOND_STORE: StoreProfile = {
  id: "00000000-0000-4000-8000-000000000003",
  timeZone: "America/New_York",
  technicianNames: ["Amara Okafor", "Theo Lindqvist"],
  meanDailyCount: 3,
};

/** Returns a Database on which every service's own transaction joins `transaction`, without a savepoint's round trips. */
function bindDatabase({ $client }: Database, transaction: Transaction): Database {
  const joinTransaction: Database["transaction"] = (operation) => operation(transaction);
  return Object.assign(transaction, { $client, transaction: joinTransaction });
}

/** Returns false if the store exists, which marks the sample data as seeded. */
async function insertSecondStore(transaction: Transaction, organizationId: string, createdAt: Date): Promise<boolean> {
  const { id, timeZone } = SECOND_STORE;
  const [result] = await transaction
    .insert(stores)
    .ignore()
    .values({ id, organizationId, name: "Union Square Kiosk", currency: "USD", timeZone, createdAt });
  return result.affectedRows === 1;
}

async function createTechnician(
  transaction: Transaction,
  { organizationId, storeId, name }: Record<"organizationId" | "storeId" | "name", string>,
  createdAt: Date,
): Promise<Actor | undefined> {
  const email = `${name.toLowerCase().replace(" ", ".")}@example.com`;
  const operator = createOperatorActor(organizationId);
  const { userId } = await inviteMember(
    transaction,
    operator,
    { name, email, role: "technician", storeIds: [storeId] },
    createdAt,
  );
  await setPassword(transaction, { userId, password: randomUUID() }, createdAt);
  return findActor(transaction, userId);
}

/**
 * Adds a second store, technicians and `dayCount` days of evaluations to the sample organization, once.
 * It is one transaction, so an interrupted run leaves no row and the next start repeats it.
 */
export function seedSampleData(dependencies: AppDependencies, dayCount = 60): Promise<void> {
  const now = dependencies.clock.getCurrentTime();
  const historyStart = addMilliseconds(now, -dayCount * DAY_MS);

  return dependencies.database.transaction(async (transaction) => {
    const [firstStore] = await transaction.select().from(stores).where(eq(stores.id, SAMPLE_STORE_ID));
    if (!firstStore) throw new Error(`Store ${SAMPLE_STORE_ID} does not exist: call seedSampleStore first`);
    const { organizationId } = firstStore;
    if (!(await insertSecondStore(transaction, organizationId, now))) return;
    console.log(`Adding ${dayCount} days of sample evaluations (first start only)…`);
    faker.seed(RANDOM_SEED);
    const database = bindDatabase(dependencies.database, transaction);

    for (const store of [FIRST_STORE, SECOND_STORE]) {
      const technicians = new Map<string, Actor | undefined>();
      for (const name of store.technicianNames) {
        technicians.set(
          name,
          await createTechnician(transaction, { organizationId, storeId: store.id, name }, historyStart),
        );
      }
      for (const evaluation of generateHistory(store, dayCount, now)) {
        const { technicianName } = evaluation.document;
        const technician = technicians.get(technicianName);
        if (!technician) throw new Error(`technicianName "${technicianName}" matches no active user`);
        await saveEvaluation({ ...dependencies, database }, technician, evaluation);
      }
    }
  });
}
