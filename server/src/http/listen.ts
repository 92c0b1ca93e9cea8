import { once } from "node:events";
import { createServer } from "node:http";
import { isIPv6, type AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";
import type { Config } from "../config.ts";
import { OperatorError } from "../operatorError.ts";

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

interface HttpServer {
  url: string;
  /** Stops accepting connections and waits for running requests, at most SHUTDOWN_TIMEOUT_MS. */
  close(): Promise<void>;
}

export async function startHttpServer(
  fetchHandler: Parameters<typeof getRequestListener>[0],
  { host, port }: Config,
): Promise<HttpServer> {
  const handleRequest = getRequestListener(fetchHandler);
  const server = createServer((request, response) => void handleRequest(request, response));
  try {
    await once(server.listen(port, host), "listening");
  } catch (error) {
    throw new OperatorError(`Cannot listen on HOST ${host} and PORT ${port} (${String(error)}).`);
  }
  // address() returns a string only for a pipe or a Unix socket.
  const address = server.address() as AddressInfo;

  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`,
    async close() {
      // A keep-alive connection whose request finishes after close() would stay open until its own timeout.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), "close");
      clearInterval(idleTimer);
      clearTimeout(shutdownTimer);
    },
  };
}

/** Resolves on SIGINT or SIGTERM. Repeats are ignored, because npm forwards the terminal's Ctrl-C a second time. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on("SIGINT", resolve).on("SIGTERM", resolve);
  });
}
