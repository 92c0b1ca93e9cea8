import { randomBytes } from "node:crypto";
import { getDevelopmentDatabaseUrl } from "../../dev/databaseServer.ts";
import { OperatorError } from "../../src/operatorError.ts";

const NAME_PREFIX = "gradebench_test_";

/** Returns the URL of a disposable database on the MySQL server of DATABASE_URL. Its name is random by default. */
export function createTestDatabaseUrl(databaseName = NAME_PREFIX + randomBytes(8).toString("hex")): string {
  if (!databaseName.startsWith(NAME_PREFIX)) {
    throw new OperatorError(`Test database name "${databaseName}" must start with "${NAME_PREFIX}": tests drop it.`);
  }
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}
