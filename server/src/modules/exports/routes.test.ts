import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import { expect, onTestFinished, test, vi } from "vitest";
import { copyEvaluation, createPortalWithOwner, createTestEvaluation } from "../../../test/support/evaluations.ts";
import { requestExport } from "../../../test/support/reports.ts";
import { signIn } from "../../../test/support/staff.ts";
import { createTestDatabaseUrl } from "../../../test/support/testDatabase.ts";
import { startHttpServer } from "../../http/listen.ts";
import { findActor } from "../auth/actor.ts";
import { buildEvaluationQuery } from "../evaluations/query.ts";
import { createCsvStream } from "./csv.ts";
import { assertXlsxRowCount, createXlsxExporter } from "./xlsx.ts";

async function prepareExport(rowCount = 2) {
  const { portal, owner } = await createPortalWithOwner();
  await copyEvaluation(portal, (await createTestEvaluation(portal)).id, rowCount - 1);
  const actor = await findActor(portal.database, owner.id);
  return { portal, owner, request: { actor: actor!, filter: {}, now: new Date() } };
}

test("audits an export and names its file by store, date basis and range", async () => {
  const { portal, owner } = await createPortalWithOwner();

  const response = await requestExport(owner, "csv", {
    storeId: portal.storeId,
    dateBasis: "purchase",
    from: "2027-01-01",
    to: "2027-01-31",
  });
  await response.text();

  expect(response.headers.get("Content-Disposition")).toBe(
    "attachment; filename*=UTF-8''gradebench-purchases-test-store-2027-01-01-to-2027-01-31.csv",
  );
  expect((await owner.getJson("/audit-entries?action=export.created")).items).toMatchObject([
    {
      actorName: owner.name,
      storeId: portal.storeId,
      subjectLabel: "Purchases as CSV",
      description: "From Jan 1, 2027 · To Jan 31, 2027",
    },
  ]);
});

test("CSV stops reading rows while its consumer is paused", async () => {
  const { portal, request } = await prepareExport(2000);
  const pausedStream = createCsvStream(portal.database, request);
  await once(pausedStream, "readable");

  const completeFile = await buffer(createCsvStream(portal.database, request));

  expect(pausedStream.readableLength).toBeLessThan(completeFile.length / 2);
});

test("a database failure in mid-stream aborts the CSV download", async () => {
  const { portal, owner } = await prepareExport(2000);
  const server = await startHttpServer(portal.app.fetch, { ...portal.config, host: "127.0.0.1", port: 0 });
  onTestFinished(() => server.close());
  const cookies = (await signIn(portal, owner)).headers.getSetCookie().map((header) => header.split(";")[0]);
  const response = await fetch(`${server.url}/portal/api/exports`, {
    method: "POST",
    headers: { Cookie: cookies.join("; "), "Content-Type": "application/json" },
    body: JSON.stringify({ format: "csv", filter: {} }),
  });

  vi.spyOn(portal.database.$client, "query").mockRejectedValue(new Error("Connection lost"));

  expect(response.status).toBe(200);
  await expect(response.text()).rejects.toThrow("terminated");
  expect(portal.logLines.join()).toContain("export failed");
});

test("a failure of the worker fails the XLSX stream", async () => {
  const { request } = await prepareExport();
  const missingDatabaseUrl = createTestDatabaseUrl();

  await expect(buffer(createXlsxExporter(missingDatabaseUrl).createStream(request))).rejects.toThrow(
    "Unknown database",
  );
});

test("refuses a third XLSX export until a running one is cancelled", async () => {
  const { portal, request } = await prepareExport();
  const exporter = createXlsxExporter(portal.config.databaseUrl);
  const streams = [exporter.createStream(request), exporter.createStream(request)];

  expect(() => exporter.createStream(request)).toThrow("at most 2 XLSX exports");

  for (const stream of streams) stream.destroy();
  await vi.waitFor(() => exporter.createStream(request).destroy(), { timeout: 10_000 });
});

test("accepts XLSX at its row limit and refuses one row more", async () => {
  const { portal, request } = await prepareExport(3);
  const query = await buildEvaluationQuery(portal.database, request.actor, request.filter, request.now);

  await expect(assertXlsxRowCount(portal.database, query, 3)).resolves.toBeUndefined();
  await expect(assertXlsxRowCount(portal.database, query, 2)).rejects.toMatchObject({
    code: "export_too_large",
    message: expect.stringContaining("limited to 2 rows"),
  });
});
