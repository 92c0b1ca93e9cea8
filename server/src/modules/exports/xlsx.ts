import { PassThrough, type Readable } from "node:stream";
import { Worker } from "node:worker_threads";
import type { Executor } from "../../db/database.ts";
import { sessions } from "../../db/schema/sessions.ts";
import { MAX_XLSX_ROW_COUNT } from "../../domain/exportFormats.ts";
import { ApiError } from "../../http/errors.ts";
import type { EvaluationQuery } from "../evaluations/query.ts";
import type { ExportRequest } from "./rows.ts";

export interface XlsxWorkerData {
  databaseUrl: string;
  request: ExportRequest;
}

interface XlsxExporter {
  /** Throws export_busy while MAX_WORKER_COUNT exports run. Destroying the stream stops its worker. */
  createStream(request: ExportRequest): Readable;
}

const MAX_WORKER_COUNT = 2;
/** A workbook that exceeds the heap limit fails alone, instead of exhausting the memory of the host. */
const WORKER_LIMITS = { maxOldGenerationSizeMb: 768, maxYoungGenerationSizeMb: 32 };
const RETRY_AFTER_SECONDS = 30;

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
export function createXlsxExporter(databaseUrl: string): XlsxExporter {
  let workerCount = 0;
  return {
    createStream(request) {
      if (workerCount >= MAX_WORKER_COUNT) {
        const detail = `An instance runs at most ${MAX_WORKER_COUNT} XLSX exports at once`;
        throw new ApiError("export_busy", detail, { retryAfterSeconds: RETRY_AFTER_SECONDS });
      }
      const workerData: XlsxWorkerData = { databaseUrl, request };
      const worker = new Worker(new URL("./xlsxWorker.ts", import.meta.url), {
        workerData,
        resourceLimits: WORKER_LIMITS,
      });
      workerCount++;

      // The compressed output is buffered, so a slow download does not keep a worker.
      const stream = new PassThrough().on("close", () => void worker.terminate());
      worker.on("message", (chunk: Uint8Array) => stream.write(chunk));
      worker.on("error", (error: Error) => stream.destroy(error));
      worker.on("exit", (exitCode) => {
        workerCount--;
        if (exitCode === 0) stream.end();
        else stream.destroy(new Error(`XLSX worker exited with code ${exitCode}, expected 0`));
      });
      return stream;
    },
  };
}
