import type { TestProject } from "vitest/node";
import { dropDatabase, prepareDatabase } from "../../dev/databaseServer.ts";
import { closeDatabase } from "../../src/db/database.ts";
import { runEntryPoint } from "../../src/runEntryPoint.ts";
import { createTestDatabaseUrl } from "./testDatabase.ts";

declare module "vitest" {
  export interface ProvidedContext {
    databaseUrl: string;
  }
}

/** Creates one database for the run. Tests are isolated by creating their own organizations in it. */
export default async function setUpDatabase(project: TestProject): Promise<() => Promise<void>> {
  const databaseUrl = createTestDatabaseUrl();
  await runEntryPoint(async () => closeDatabase(await prepareDatabase(databaseUrl)));
  project.provide("databaseUrl", databaseUrl);
  return () => dropDatabase(databaseUrl);
}
