import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import axios from "axios";
import { createHttpSyncApi } from "../../src/shared/api/httpSyncApi";
import type { StoredSession } from "../../src/shared/api/syncApi";
import { createFakeDevice } from "../fakes/device/fakeDevice";
import { createNodeSqlConnection } from "../nodeSqlConnection";
import { launchServices } from "../testPhone";

const ENTRY_PATH = path.join(__dirname, "../../server/test/serve.ts");

interface ServerAddresses {
  url: string;
  databaseName: string;
  photoDirectory: string;
}

async function startProcess(settings: Record<string, string>) {
  const child = spawn(process.execPath, [ENTRY_PATH], { env: { ...process.env, ...settings } });
  let errorOutput = "";
  child.stderr.on("data", (chunk) => (errorOutput += chunk));
  const exit = once(child, "close");
  const earlyExit = exit.then(() => Promise.reject(new Error(`The server exited before it was ready: ${errorOutput}`)));
  const [firstLine] = await Promise.race([once(createInterface(child.stdout), "line"), earlyExit]);
  const addresses: ServerAddresses = JSON.parse(firstLine);
  return {
    ...addresses,
    async stopProcess(signal: NodeJS.Signals) {
      child.kill(signal);
      await exit;
    },
  };
}

/** Runs the real server on a MySQL database of its own for the current test file. Mirrors `FakeServer`'s controls. */
export function setUpRealServer() {
  let serverProcess: Awaited<ReturnType<typeof startProcess>>;

  beforeAll(async () => {
    serverProcess = await startProcess({ PORT: process.env.TEST_SERVER_PORT ?? "0", TEST_DATABASE_NAME: "" });
  });
  afterAll(() => serverProcess?.stopProcess("SIGTERM"));

  async function sendControlRequest<Body>(method: "GET" | "POST", url: string, data?: object) {
    return (await axios.request<Body>({ baseURL: `${serverProcess.url}/test`, method, url, data })).data;
  }

  return {
    createSyncApi: () => createHttpSyncApi({ baseUrl: serverProcess.url }),
    createStore: (values: { currency?: string } = {}) =>
      sendControlRequest<{ storeId: string }>("POST", "/stores", values),
    async issueCode({ storeId }: { storeId: string }, { isExpired = false } = {}) {
      return (await sendControlRequest<{ code: string }>("POST", "/pairing-codes", { storeId, isExpired })).code;
    },
    revokePairings: (storeId: string) => sendControlRequest("POST", "/revoke-pairings", { storeId }),
    expireAccessTokens: (storeId: string) => sendControlRequest("POST", "/expire-access-tokens", { storeId }),
    listStoredSessions: (storeId: string) => sendControlRequest<StoredSession[]>("GET", `/stores/${storeId}/sessions`),

    /** Sends SIGKILL, then starts a new process on the same port, database and photo directory. */
    async killAndRestart() {
      const { url, databaseName, photoDirectory } = serverProcess;
      await serverProcess.stopProcess("SIGKILL");
      serverProcess = await startProcess({
        PORT: new URL(url).port,
        TEST_DATABASE_NAME: databaseName,
        PHOTO_DIRECTORY: photoDirectory,
      });
    },
  };
}

/** Returns the real services of a new phone, paired with `store` over HTTP. */
export async function launchPairedPhone(server: ReturnType<typeof setUpRealServer>, store: { storeId: string }) {
  const phone = await launchServices({
    device: createFakeDevice(),
    connection: createNodeSqlConnection(),
    syncApi: server.createSyncApi(),
  });
  await phone.pairingService.pairDevice({ code: await server.issueCode(store), technicianName: "Technician 07" });
  await phone.syncEngine.syncNow();
  return phone;
}
