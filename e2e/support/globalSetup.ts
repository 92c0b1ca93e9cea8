import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import sirv from "sirv";
import { EXPO_ENVIRONMENT } from "../../scripts/expoEnvironment.mts";
import { exitIfChromiumMissing } from "./chromium";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const EXPO_CLI_PATH = require.resolve("expo/bin/cli");

/** Exports the preview to a temporary directory, serves it on a free port and returns its URL. */
async function startPreview(resources: AsyncDisposableStack): Promise<string> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "gradebench-preview-"));
  resources.defer(() => rm(outputDirectory, { recursive: true, force: true }));
  console.log("Exporting the preview…");
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, "export", "--platform", "web", "--no-minify", "--output-dir", outputDirectory],
    { cwd: path.join(ROOT_DIRECTORY, "dev"), env: { ...process.env, ...EXPO_ENVIRONMENT } },
  );

  const server = resources.use(createServer(sirv(outputDirectory)));
  await once(server.listen(0, "127.0.0.1"), "listening");
  // address() returns a string only for a pipe or a Unix socket.
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Starts the real server on a free port with a disposable database, and returns its URL. */
async function startServer(resources: AsyncDisposableStack, previewOrigin: string): Promise<string> {
  const serverProcess = spawn(process.execPath, ["server/test/serve.ts"], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, PORT: "0", CORS_ORIGINS: previewOrigin },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exitEvent = once(serverProcess, "exit");
  resources.defer(async () => {
    serverProcess.kill();
    await exitEvent;
  });

  for await (const line of createInterface(serverProcess.stdout)) return JSON.parse(line).url;
  throw new Error("server/test/serve.ts exited before printing its URL");
}

export default async function startServers(): Promise<() => Promise<void>> {
  exitIfChromiumMissing();
  const resources = new AsyncDisposableStack();
  try {
    const previewOrigin = new URL(process.env.PREVIEW_URL || (await startPreview(resources))).origin;
    process.env.PREVIEW_URL = previewOrigin;
    process.env.E2E_SERVER_URL = await startServer(resources, previewOrigin);
  } catch (error) {
    await resources.disposeAsync();
    throw error;
  }
  return () => resources.disposeAsync();
}
