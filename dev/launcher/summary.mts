import { setTimeout } from "node:timers/promises";
import { styleText } from "node:util";
import axios from "axios";
import { LOOPBACK_ADDRESS, type LauncherSettings } from "./settings.mts";

const POLL_INTERVAL_MS = 500;

interface TestLogin {
  role: string;
  email: string;
  password: string;
}

// A proxy from HTTP_PROXY cannot reach this computer's loopback address.
const httpClient = axios.create({ proxy: false });

async function waitForUrl(url: string): Promise<void> {
  while (!(await httpClient.get(url).catch(() => null))) await setTimeout(POLL_INTERVAL_MS);
}

/** Waits until the three processes answer, then prints their URLs, the test logins and a new pairing code. */
export async function printSummary({
  lanAddress,
  serverPort,
  metroPort,
  previewPort,
}: LauncherSettings): Promise<void> {
  const serverUrl = `http://${LOOPBACK_ADDRESS}:${serverPort}`;
  await waitForUrl(`${serverUrl}/health`);
  await waitForUrl(`http://${LOOPBACK_ADDRESS}:${metroPort}/status`);
  await waitForUrl(`http://${LOOPBACK_ADDRESS}:${previewPort}/status`);

  const { data: logins } = await httpClient.get<TestLogin[]>(`${serverUrl}/dev/logins`);
  const { data: pairingCode } = await httpClient.post<{ code: string }>(`${serverUrl}/dev/pairing-codes`, {});
  const loginLines = logins.map(({ role, email, password }) => `    ${role.padEnd(12)}${email} / ${password}`);

  console.log(`
${styleText("bold", "Gradebench is running.")} Ctrl-C stops it.

  Phone build   Metro at http://${lanAddress}:${metroPort}, server at http://${lanAddress}:${serverPort}

  Portal        http://localhost:${serverPort}/portal/
${loginLines.join("\n")}

  Preview       ${styleText("bold", `http://localhost:${previewPort}`)}
  Pairing code  ${styleText("bold", pairingCode.code)} (single use; the preview's panel issues more)
`);
}
