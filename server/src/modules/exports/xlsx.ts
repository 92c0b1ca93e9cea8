import { once } from "node:events";
import type { Writable } from "node:stream";
import { Worker } from "node:worker_threads";
import type { Executor } from "../../db/database.ts";
import { sessions } from "../../db/schema/sessions.ts";
import { MAX_XLSX_ROW_COUNT } from "../../domain/exportFormats.ts";
import { ApiError } from "../../http/errors.ts";
import type { EvaluationQuery } from "../evaluations/query.ts";
import { createExporter, type Exporter } from "./exporter.ts";
import type { ExportRequest } from "./rows.ts";

export interface XlsxWorkerData {
  databaseUrl: string;
  request: ExportRequest;
}

const MAX_WORKER_COUNT = 2;
/** A workbook that exceeds the heap limit fails alone, instead of exhausting the memory of the host. */
const WORKER_LIMITS = { maxOldGenerationSizeMb: 768, maxYoungGenerationSizeMb: 32 };

/** Throws export_too_large if `query` matches more than `maxRowCount` rows. */
export async function assertXlsxRowCount(
  executor: Executor,
  query: EvaluationQuery,
  maxRowCount = MAX_XLSX_ROW_COUNT,
): Promise<void> {
  const [excessRow] = await executor
    .select({ id: sessions.id })
    .from(sessions, { forceIndex: query.indexNames })
    .where(query.condition)
    .limit(1)
    .offset(maxRowCount);
  if (excessRow) {
    throw new ApiError(
      "export_too_large",
      `format "xlsx" is limited to ${maxRowCount} rows; narrow filter or use "csv"`,
    );
  }
}

/** Writes each workbook in a worker thread, so that device requests never wait for one. */
export function createXlsxExporter(databaseUrl: string): Exporter {
  async function writeFile(request: ExportRequest, output: Writable): Promise<void> {
    const workerData: XlsxWorkerData = { databaseUrl, request };
    const worker = new Worker(new URL("./xlsxWorker.ts", import.meta.url), {
      workerData,
      resourceLimits: WORKER_LIMITS,
    });
    output.on("close", () => void worker.terminate());
    // The compressed output is buffered without backpressure, so a slow download does not keep a worker.
    worker.on("message", (chunk: Uint8Array) => output.write(chunk));

    const [exitCode] = await once(worker, "exit");
    if (exitCode !== 0) throw new Error(`XLSX worker exited with code ${exitCode}, expected 0`);
    output.end();
  }

  return createExporter({ format: "xlsx", maxRunningCount: MAX_WORKER_COUNT, writeFile });
}
