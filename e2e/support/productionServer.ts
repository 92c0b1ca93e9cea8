import { execFile, spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { test as baseTest } from "./fixtures";

const SERVER_DIRECTORY = path.resolve(__dirname, "../../server");
const DATABASE_SCRIPT_PATH = "test/operations/emptyDatabase.ts";

interface ProductionServer {
  url: string;
  /** The owner's link, as `create-organization` printed it. */
  invitationUrl: string;
}

async function runProgram(programPath: string, args: string[], env = process.env): Promise<string> {
  const { stdout } = await promisify(execFile)(programPath, args, { cwd: SERVER_DIRECTORY, env });
  return stdout.trim();
}

async function findFreePort(): Promise<number> {
  await using server = createServer();
  await once(server.listen(0, "127.0.0.1"), "listening");
  // address() returns a string only for a pipe or a Unix socket.
  return (server.address() as AddressInfo).port;
}

/** Runs the operator's installation commands on an empty database. */
async function installServer(resources: AsyncDisposableStack): Promise<ProductionServer> {
  const databaseUrl = await runProgram(process.execPath, [DATABASE_SCRIPT_PATH]);
  resources.defer(async () => {
    await runProgram(process.execPath, [DATABASE_SCRIPT_PATH, "--drop", new URL(databaseUrl).pathname.slice(1)]);
  });
  const photoDirectory = await mkdtemp(path.join(tmpdir(), "gradebench-photos-"));
  resources.defer(() => rm(photoDirectory, { recursive: true }));
  await runProgram("npm", ["run", "build"]);

  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    DATABASE_URL: databaseUrl,
    PHOTO_DIRECTORY: photoDirectory,
    AUTH_SECRET: randomBytes(32).toString("hex"),
    PUBLIC_URL: url,
    PORT: String(port),
    CORS_ORIGINS: process.env.PREVIEW_URL,
  };
  async function runCommand(commandLine: string) {
    return JSON.parse(await runProgram(process.execPath, ["src/cli.ts", ...commandLine.split(" ")], env));
  }
  await runCommand("migrate");
  const { invitationUrl } = await runCommand(
    "create-organization --name Harbor --store-name Downtown --currency USD --time-zone America/Chicago " +
      "--owner-email owner@example.com",
  );

  const child = spawn(process.execPath, ["src/main.ts"], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exitEvent = once(child, "exit");
  resources.defer(async () => {
    child.kill();
    await exitEvent;
  });
  // The first log line is "listening".
  await Promise.race([once(child.stdout, "data"), exitEvent]);
  if (child.exitCode !== null) throw new Error(`src/main.ts exited with status ${child.exitCode} before listening`);
  child.stdout.resume();
  return { url, invitationUrl };
}

export const test = baseTest.extend<{ productionServer: ProductionServer }>({
  productionServer: [
    async ({}, provide) => {
      await using resources = new AsyncDisposableStack();
      await provide(await installServer(resources));
    },
    { timeout: 180_000 },
  ],
});
