import { onTestFinished } from "vitest";
import { createEmptyDatabase, dropDatabase } from "../../dev/databaseServer.ts";
import { createTestDatabaseUrl } from "./testDatabase.ts";

/** Creates a database without tables for the current test and returns its URL. */
export async function createUnmigratedDatabase() {
  const databaseUrl = createTestDatabaseUrl();
  await createEmptyDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}
