import { setTimeout } from "node:timers/promises";
import { startProcess } from "../../support/processes.ts";
import type { RequestOptions, TestApp } from "../../support/testApp.ts";

/** Keeps a device below the limit of 600 requests a minute. */
const REQUEST_DELAY_MS = 110;

export async function startInstance({ environment }: TestApp, port: number) {
  const instance = startProcess(["src/main.ts"], { ...environment, PORT: String(port) });
  const { url } = await instance.readFirstJsonLine();
  return { ...instance, url: String(url) };
}

/**
 * Returns `testApp` with a `sendRequest` that uses HTTP. It selects among `instanceUrls` in round-robin order and, as
 * the app does, retries after a connection failure or a 5xx. `failureCounts` counts those by status.
 */
export function createClusterClient(testApp: TestApp, instanceUrls: string[], signal: AbortSignal) {
  const failureCounts: Record<string, number> = {};
  const client = { ...testApp, instanceUrls, failureCounts, sendRequest };
  let requestCount = 0;

  async function sendRequest(method: string, url: string, { json, body, headers }: RequestOptions = {}) {
    const content = json === undefined ? body : new Blob([JSON.stringify(json)], { type: "application/json" });
    for (let attemptIndex = requestCount++; ; attemptIndex++) {
      await setTimeout(REQUEST_DELAY_MS);
      signal.throwIfAborted();
      const instanceUrl = client.instanceUrls[attemptIndex % client.instanceUrls.length];
      const response = await fetch(instanceUrl + url, { method, headers, body: content })
        .then(bufferResponse)
        .catch(() => undefined);
      if (response && response.status < 500) return response;
      const failure = response?.status ?? "connection";
      failureCounts[failure] = (failureCounts[failure] ?? 0) + 1;
    }
  }

  return client;
}

/** Rejects if the connection closes before the end of the body. */
async function bufferResponse(response: Response) {
  return new Response(response.body && (await response.arrayBuffer()), response);
}
