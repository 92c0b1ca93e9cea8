import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { createTestApp } from "../../test/support/testApp.ts";
import { runTransactionWithLockTimeout } from "./transaction.ts";

async function getLockTimeout(executor) {
  const [rows] = await executor.execute(sql`SELECT @@innodb_lock_wait_timeout AS timeoutSeconds`);
  return rows[0].timeoutSeconds;
}

test("sets the lock timeout inside the transaction", async () => {
  const { database } = createTestApp();

  expect(await runTransactionWithLockTimeout(database, 7, getLockTimeout)).toBe(7);
});

test("restores the connection's lock timeout after a failure", async () => {
  const { database } = createTestApp();
  const defaultTimeoutSeconds = await getLockTimeout(database);

  await expect(runTransactionWithLockTimeout(database, 7, () => Promise.reject(new Error("failed")))).rejects.toThrow();

  expect(await getLockTimeout(database)).toBe(defaultTimeoutSeconds);
});
