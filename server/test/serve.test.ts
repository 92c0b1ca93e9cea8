import { existsSync } from "node:fs";
import { expect, test } from "vitest";
import { getDevelopmentDatabaseUrl } from "../dev/databaseServer.ts";
import { connectDatabase } from "../src/db/database.ts";
import { startProcess } from "./support/processes.ts";
import { createTestDatabaseUrl } from "./support/testDatabase.ts";

function startServer(settings = {}) {
  return startProcess(["test/serve.ts"], { DATABASE_URL: getDevelopmentDatabaseUrl(), ...settings });
}

test("keeps its data across SIGKILL and deletes it on SIGTERM", async () => {
  const killedServer = startServer();
  const { url, databaseName, photoDirectory } = await killedServer.readFirstJsonLine();
  const storeJson = await (await fetch(`${url}/test/stores`, { method: "POST" })).text();
  killedServer.child.kill("SIGKILL");

  const server = startServer({ TEST_DATABASE_NAME: databaseName, PHOTO_DIRECTORY: photoDirectory });
  const { url: restartedUrl } = await server.readFirstJsonLine();
  const codeResponse = await fetch(`${restartedUrl}/test/pairing-codes`, { method: "POST", body: storeJson });
  server.child.kill("SIGTERM");
  await server.waitForExit();

  expect(codeResponse.status).toBe(200);
  expect(existsSync(photoDirectory)).toBe(false);
  await expect(connectDatabase(createTestDatabaseUrl(databaseName))).rejects.toThrow("has no database");
});

test("builds the portal on the first page request", async () => {
  const { url } = await startServer().readFirstJsonLine();

  expect(await (await fetch(url)).text()).toMatch(/<script type="module"[^>]* src="\/portal\/assets\//);
});
