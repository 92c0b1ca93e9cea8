/**
 * Creates a disposable database without tables and prints its URL; `--drop <name>` drops it.
 * It is a script because Playwright compiles to CommonJS, which cannot load the server's database modules.
 */
import { parseArgs } from "node:util";
import { createEmptyDatabase, dropDatabase } from "../../dev/databaseServer.ts";
import { runEntryPoint } from "../../src/runEntryPoint.ts";
import { createTestDatabaseUrl } from "../support/testDatabase.ts";

await runEntryPoint(async () => {
  const { drop: databaseName } = parseArgs({ options: { drop: { type: "string" } } }).values;
  const databaseUrl = createTestDatabaseUrl(databaseName);
  if (databaseName) return dropDatabase(databaseUrl);
  await createEmptyDatabase(databaseUrl);
  console.log(databaseUrl);
});
