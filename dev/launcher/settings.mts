import { once } from "node:events";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";

export const LOOPBACK_ADDRESS = "127.0.0.1";
const WILDCARD_ADDRESS = "0.0.0.0";
const MAX_PORT = 65_535;

export interface LauncherSettings {
  /** The address that the server listens on. */
  host: string;
  /** The address at which a phone reaches this computer. */
  lanAddress: string;
  serverPort: number;
  metroPort: number;
  previewPort: number;
}

function readHost(): string {
  const host = process.env.HOST?.trim() || WILDCARD_ADDRESS;
  if (host === "localhost") return LOOPBACK_ADDRESS;
  // The server's /dev routes answer loopback clients only, so it must listen on an address that includes loopback.
  if (host !== WILDCARD_ADDRESS && host !== LOOPBACK_ADDRESS) {
    throw new Error(`HOST is "${host}", expected ${WILDCARD_ADDRESS} (reachable from a phone) or ${LOOPBACK_ADDRESS}.`);
  }
  return host;
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((assignments) => assignments ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
  // Wi-Fi routers usually assign these ranges, while container bridges use 172.16.0.0/12.
  return addresses.find((address) => /^(192\.168|10)\./.test(address)) ?? addresses[0] ?? LOOPBACK_ADDRESS;
}

async function isPortFree(port: number, host: string): Promise<boolean> {
  const server = createServer();
  try {
    await once(server.listen(port, host), "listening");
  } catch {
    return false;
  }
  await once(server.close(), "close");
  return true;
}

async function readFreePort(settingName: string, defaultPort: number, host: string): Promise<number> {
  const value = process.env[settingName];
  const port = Number(value?.trim() || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(`${settingName} is "${value}", expected an integer from 1 to ${MAX_PORT}.`);
  }
  if (!(await isPortFree(port, host))) {
    throw new Error(`Port ${port} is in use or reserved. Stop its process, or set ${settingName} to a free port.`);
  }
  return port;
}

/** Reads the environment. Throws an error that names the first invalid setting or unavailable port. */
export async function loadSettings(): Promise<LauncherSettings> {
  const host = readHost();
  const serverPort = await readFreePort("PORT", 3000, host);
  const metroPort = await readFreePort("METRO_PORT", 8081, host);
  const previewPort = await readFreePort("PREVIEW_PORT", 8082, LOOPBACK_ADDRESS);
  const ports = [serverPort, metroPort, previewPort];
  if (new Set(ports).size < ports.length) {
    throw new Error(`PORT, METRO_PORT and PREVIEW_PORT are ${ports.join(", ")}, expected three different ports.`);
  }
  const lanAddress = host === LOOPBACK_ADDRESS ? host : process.env.LAN_ADDRESS?.trim() || findLanAddress();
  return { host, lanAddress, serverPort, metroPort, previewPort };
}
