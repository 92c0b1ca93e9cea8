import { once } from "node:events";
import { connect, createServer, type AddressInfo } from "node:net";
import { pipeline, type Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { finished } from "node:stream/promises";
import { inspect } from "node:util";
import { expect, onTestFinished, test, vi } from "vitest";
import {
  copyEvaluation,
  createPortalWithOwner,
  createTestEvaluation,
  IN_PROGRESS,
} from "../../../test/support/evaluations.ts";
import { parseExport } from "../../../test/support/exportParser.ts";
import { readExport, requestExport } from "../../../test/support/reports.ts";
import { readJson, signIn } from "../../../test/support/staff.ts";
import { createTestDatabaseUrl } from "../../../test/support/testDatabase.ts";
import { createApp } from "../../app.ts";
import { addMilliseconds, MINUTE_MS } from "../../clock.ts";
import { startHttpServer } from "../../http/listen.ts";
import { findActor } from "../auth/actor.ts";
import { buildEvaluationQuery } from "../evaluations/query.ts";
import { createExporter } from "./exporter.ts";
import { assertXlsxRowCount } from "./xlsxLimit.ts";

const JANUARY_PURCHASES = { dateBasis: "purchase", from: "2027-01-01", to: "2027-01-31" } as const;

async function prepareExport(rowCount = 2) {
  const { portal, owner } = await createPortalWithOwner();
  await copyEvaluation(portal, (await createTestEvaluation(portal)).id, rowCount - 1);
  const actor = await findActor(portal.database, owner.id);
  return { portal, owner, request: { actor: actor!, filter: {}, now: new Date() } };
}

/** Waits until `stream` has buffered its first batch, which is far longer than the header. */
function waitForFirstBatch(stream: Readable) {
  return vi.waitUntil(() => stream.readableLength > 10_000, { timeout: 10_000 });
}

test("names the file by date basis, store and range", async () => {
  const { portal, owner } = await createPortalWithOwner();

  const response = await requestExport(owner, "csv", { storeId: portal.storeId, ...JANUARY_PURCHASES });
  await response.text();

  expect(response.headers.get("Content-Disposition")).toBe(
    "attachment; filename*=UTF-8''gradebench-purchases-test-store-2027-01-01-to-2027-01-31.csv",
  );
});

test("audits an export with the labels of its filters", async () => {
  const { portal, owner } = await createPortalWithOwner();
  const { storeId } = portal;

  await readExport(owner, "csv", { storeId, ...JANUARY_PURCHASES, failedStep: "audio", missingSerial: "true" });

  expect((await owner.getJson("/audit-entries?action=export.created")).items).toMatchObject([
    {
      actorName: owner.name,
      storeId,
      subjectLabel: "Purchases as CSV",
      description: "Jan 1, 2027 to Jan 31, 2027 · By purchase date · Audio failed · No IMEI or serial",
    },
  ]);
});

test("CSV stops reading rows while its consumer is paused", async () => {
  const { portal, request } = await prepareExport(2000);
  const exporter = createExporter("csv", portal.config.databaseUrl);
  const pausedStream = exporter.createStream(request);
  await waitForFirstBatch(pausedStream);

  const completeFile = await buffer(exporter.createStream(request));

  expect(pausedStream.readableLength + pausedStream.writableLength).toBeLessThan(completeFile.length / 2);
  await buffer(pausedStream);
});

test("CSV includes a session that completes during the download", async () => {
  const { portal, request } = await prepareExport(2000);
  const now = portal.clock.getCurrentTime();
  const { id, device, document } = await createTestEvaluation(portal, IN_PROGRESS, {
    time: addMilliseconds(now, -MINUTE_MS),
  });
  const stream = createExporter("csv", portal.config.databaseUrl).createStream(request);
  await waitForFirstBatch(stream);

  await readJson(
    await device.putSession({ ...document, revision: 2, status: "completed", completedAt: now.toISOString() }),
  );

  const rows = await parseExport("csv", await buffer(stream));
  expect(rows.filter((row) => row["Record ID"] === id)).toMatchObject([{ Status: "In progress" }]);
});

test("CSV fails when its consumer stays paused past the idle timeout", async () => {
  const { portal, request } = await prepareExport(2000);

  await expect(finished(createExporter("csv", portal.config.databaseUrl, 50).createStream(request))).rejects.toThrow(
    "idle for 50 ms",
  );
});

/** Returns the URL of a proxy for `databaseUrl` that drops a connection after a few batches of rows. */
async function startFailingProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const { hostname, port } = url;
  const proxy = createServer((clientSocket) => {
    const serverSocket = connect(Number(port || 3306), hostname);
    pipeline(clientSocket, serverSocket, clientSocket, () => clientSocket.destroy());
    serverSocket.on("data", () => serverSocket.bytesRead > 500_000 && serverSocket.destroy());
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void proxy.close());
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return url.href;
}

/** Starts a CSV download over HTTP whose database connection fails in mid-stream. */
async function startFailingDownload() {
  const consoleError = vi.spyOn(console, "error").mockImplementation(() => {});
  onTestFinished(() => consoleError.mockRestore());
  const { portal, owner } = await prepareExport(2000);
  const databaseUrl = await startFailingProxy(portal.config.databaseUrl);
  const config = { ...portal.config, databaseUrl, host: "127.0.0.1", port: 0 };
  const server = await startHttpServer(createApp({ ...portal, config }).fetch, config);
  onTestFinished(() => server.close());
  const cookies = (await signIn(portal, owner)).headers.getSetCookie().map((header) => header.split(";")[0]);
  const response = await fetch(`${server.url}/portal/api/exports`, {
    method: "POST",
    headers: { Cookie: cookies.join("; "), "Content-Type": "application/json" },
    body: JSON.stringify({ format: "csv", filter: {} }),
  });
  return { portal, response, consoleError };
}

test("a database failure in mid-stream prints no query parameter", async () => {
  const { portal, response, consoleError } = await startFailingDownload();

  await expect(response.text()).rejects.toThrow();

  expect(inspect(consoleError.mock.calls) + portal.logLines.join()).not.toContain(portal.storeId);
});

test("a database failure in mid-stream aborts the CSV download", async () => {
  const { portal, response } = await startFailingDownload();

  expect(response.status).toBe(200);
  await expect(response.text()).rejects.toThrow("terminated");
  expect(portal.logLines.join()).toContain("export failed");
});

test("a failure of the worker fails the XLSX stream", async () => {
  const { request } = await prepareExport();
  const missingDatabaseUrl = createTestDatabaseUrl();

  await expect(buffer(createExporter("xlsx", missingDatabaseUrl).createStream(request))).rejects.toThrow(
    "Unknown database",
  );
});

test.for([
  { format: "xlsx", maxRunningCount: 2 },
  { format: "csv", maxRunningCount: 4 },
] as const)(
  "refuses more than $maxRunningCount $format exports until one is cancelled",
  async ({ format, maxRunningCount }) => {
    const { portal, request } = await prepareExport(2000);
    const exporter = createExporter(format, portal.config.databaseUrl);
    const streams = Array.from({ length: maxRunningCount }, () => exporter.createStream(request));

    expect(() => exporter.createStream(request)).toThrow(`at most ${maxRunningCount} ${format.toUpperCase()} exports`);

    for (const stream of streams) stream.destroy();
    await vi.waitFor(() => exporter.createStream(request).destroy(), { timeout: 10_000 });
  },
);

test("accepts XLSX at its row limit and refuses one row more", async () => {
  const { portal, request } = await prepareExport(3);
  const query = await buildEvaluationQuery(portal.database, request.actor, request.filter, request.now);

  await expect(assertXlsxRowCount(portal.database, query, 3)).resolves.toBeUndefined();
  await expect(assertXlsxRowCount(portal.database, query, 2)).rejects.toMatchObject({
    code: "export_too_large",
    message: expect.stringContaining("limited to 2 rows"),
  });
});
