import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { eq, sql } from "drizzle-orm";
import { expect, inject, onTestFinished, test } from "vitest";
import { expectProblem } from "../../test/support/problems.ts";
import { createTestStore } from "../../test/support/stores.ts";
import { createTestApp } from "../../test/support/testApp.ts";
import { createUnmigratedDatabase } from "../../test/support/unmigratedDatabase.ts";
import { connectDatabase } from "./database.ts";
import { isConnectionError } from "./errors.ts";
import { assertDatabaseMigrated, migrateDatabase } from "./migrate.ts";
import { stores } from "./schema/organizations.ts";
import { runTransaction } from "./transaction.ts";

/** Starts a server that closes every connection, and returns a DATABASE_URL for it. */
async function startUnavailableServer() {
  const server = createServer((socket) => socket.destroy()).listen(0, "127.0.0.1");
  onTestFinished(() => void server.close());
  await once(server, "listening");
  return `mysql://user:secret-password@127.0.0.1:${(server.address() as AddressInfo).port}/gradebench`;
}

test("reports an unreachable server by the setting's name, without the password", async () => {
  const message = await connectDatabase(await startUnavailableServer()).catch(String);

  expect(message).toMatch(/Cannot connect to MySQL .* DATABASE_URL/);
  expect(message).not.toContain("secret-password");
});

test("reports a refused login by the setting's name, without the password", async () => {
  const databaseUrl = Object.assign(new URL(inject("databaseUrl")), {
    username: "unknown_user",
    password: "secret-password",
  });

  const message = await connectDatabase(databaseUrl.href).catch(String);

  expect(message).toMatch(/refused the login of "unknown_user".* DATABASE_URL/);
  expect(message).not.toContain("secret-password");
});

test("reports a missing database by its name", async () => {
  const databaseUrl = new URL(inject("databaseUrl"));
  databaseUrl.pathname += "_missing";

  await expect(connectDatabase(databaseUrl.href)).rejects.toThrow(/has no database ".*_missing".* DATABASE_URL/);
});

test("answers 503, not revoked, while the database is unreachable", async () => {
  const { sendRequest } = createTestApp({ DATABASE_URL: await startUnavailableServer() });

  const response = await sendRequest("POST", "/auth/refresh", { json: { refreshToken: "token" } });

  await expectProblem(response, 503, "database_unavailable");
});

test("reports a transaction that loses its connection as a connection error", async () => {
  const result = runTransaction(createTestApp().database, async (transaction) => {
    await Promise.allSettled([transaction.execute(sql`KILL CONNECTION_ID()`)]);
    await transaction.execute(sql`SELECT 1`);
  });

  await expect(result).rejects.toSatisfy(isConnectionError);
});

test("applies each migration once when run concurrently", async () => {
  const { database } = createTestApp({ DATABASE_URL: await createUnmigratedDatabase() });

  const results = await Promise.all([migrateDatabase(database), migrateDatabase(database), migrateDatabase(database)]);

  expect(results.filter(({ appliedCount }) => appliedCount > 0)).toHaveLength(1);
  await expect(assertDatabaseMigrated(database)).resolves.toBeUndefined();
});

test("retries the transaction that MySQL rolls back after a deadlock", async () => {
  const testApp = createTestApp();
  const storeIds = [(await createTestStore(testApp)).storeId, (await createTestStore(testApp)).storeId];
  const barrier = Promise.withResolvers<void>();
  let lockCount = 0;
  let attemptCount = 0;
  function lockStores(orderedIds: string[]) {
    return runTransaction(testApp.database, async (transaction) => {
      attemptCount++;
      for (const storeId of orderedIds) {
        await transaction.select().from(stores).where(eq(stores.id, storeId)).for("update");
        if (++lockCount === 2) barrier.resolve();
        await barrier.promise;
      }
    });
  }

  await Promise.all([lockStores(storeIds), lockStores(storeIds.toReversed())]);

  expect(attemptCount).toBe(3);
});
