import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { afterAll, beforeAll, expect, test } from "vitest";
import { prepareDatabase } from "../../../dev/databaseServer.ts";
import { closeDatabase } from "../../../src/db/database.ts";
import { createTestPortal } from "../../support/staff.ts";
import { createTestApp } from "../../support/testApp.ts";
import { createClusterClient, startInstance } from "./cluster.ts";
import { expectRecordsStored, startLoad } from "./load.ts";
import { createMysqlServer, type MysqlServer } from "./mysqlServer.ts";

const MYSQL_PORT = Number(process.env.DRILL_FIRST_PORT || 5410);
const [FIRST_INSTANCE_PORT, SECOND_INSTANCE_PORT] = [MYSQL_PORT + 1, MYSQL_PORT + 2];

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "gradebench-drill-"));
let mysql: MysqlServer;

beforeAll(async () => {
  mysql = await createMysqlServer(temporaryDirectory, MYSQL_PORT);
});

afterAll(async () => {
  await mysql?.stop("SIGKILL");
  await rm(temporaryDirectory, { recursive: true });
});

async function createDeployment(databaseName: string) {
  const databaseUrl = mysql.getDatabaseUrl(databaseName);
  await closeDatabase(await prepareDatabase(databaseUrl));
  return createTestApp({ DATABASE_URL: databaseUrl });
}

test("a backup taken under load restores every earlier record, photo and sign-in", async ({ signal }) => {
  const original = await createDeployment("original");
  const originalInstance = await startInstance(original, FIRST_INSTANCE_PORT);
  const client = createClusterClient(original, [originalInstance.url], signal);
  const portal = await createTestPortal(client);
  const manager = await portal.signInAs("manager");
  const load = await startLoad(portal);
  await load.waitForProgress();
  const { AUTH_SECRET } = original.environment;
  const restored = createTestApp({ DATABASE_URL: mysql.getDatabaseUrl("restored"), AUTH_SECRET });

  const earlierRecords = [...load.records];
  const dump = await mysql.runClient("mysqldump", ["--single-transaction", "--no-tablespaces", "original"]);
  await promisify(execFile)("cp", ["-a", `${original.config.photoDirectory}/.`, restored.config.photoDirectory]);
  await load.stop();
  await mysql.runClient("mysql", ["-e", "CREATE DATABASE restored CHARACTER SET utf8mb4"]);
  await mysql.runClient("mysql", ["restored"], dump);
  client.instanceUrls = [(await startInstance(restored, SECOND_INSTANCE_PORT)).url];

  await expectRecordsStored(earlierRecords);
  expect(await manager.getJson("/me")).toMatchObject({ id: manager.id });
  expect(client.failureCounts).toEqual({});
  console.log(`Compared ${earlierRecords.length} restored records and their photos.`);
});

test("no acknowledged write is lost when an instance and then MySQL are killed", async ({ signal }) => {
  const deployment = await createDeployment("failover");
  const [killedInstance, remainingInstance] = await Promise.all([
    startInstance(deployment, FIRST_INSTANCE_PORT),
    startInstance(deployment, SECOND_INSTANCE_PORT),
  ]);
  const client = createClusterClient(deployment, [killedInstance.url, remainingInstance.url], signal);
  const portal = await createTestPortal(client);
  const manager = await portal.signInAs("manager");
  const load = await startLoad(portal);
  await load.waitForProgress();

  killedInstance.child.kill("SIGKILL");
  await load.waitForProgress();
  for (const stopSignal of ["SIGKILL", "SIGTERM", "SIGKILL"] as const) {
    await mysql.stop(stopSignal);
    expect((await fetch(`${remainingInstance.url}/health`)).status).toBe(503);
    await mysql.start();
    expect((await fetch(`${remainingInstance.url}/health`)).status).toBe(200);
    await load.waitForProgress();
  }
  await load.stop();

  await expectRecordsStored(load.records);
  const recordNumbers = load.records.map(({ session }) => session.recordNumber);
  expect(recordNumbers.toSorted((left, right) => left - right)).toEqual(recordNumbers.map((_, index) => index + 1));
  expect(await manager.getJson("/me")).toMatchObject({ id: manager.id });
  console.log(`Compared ${recordNumbers.length} records and their photos. Retried failures:`, client.failureCounts);
  expect(Object.keys(client.failureCounts)).toEqual(["503", "connection"]);
  remainingInstance.child.kill("SIGTERM");
  expect((await remainingInstance.waitForExit()).exitCode).toBe(0);
});
