import { once } from "node:events";
import { PassThrough, type Writable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { Worker } from "node:worker_threads";
import { MINUTE_MS } from "../../clock.ts";
import type { ExportFormat } from "../../domain/exportFormats.ts";
import { ApiError } from "../../http/errors.ts";
import type { ExportJob, ExportRequest } from "./rows.ts";

export interface Exporter {
  /** Throws export_busy while the format's maximum of exports run. Destroying the stream cancels its export. */
  createStream(request: ExportRequest): PassThrough;
}

/** An export that exceeds its heap limit fails alone, instead of exhausting the memory of the host. */
const WORKER_SETTINGS = {
  csv: { entryUrl: new URL("./csvWorker.ts", import.meta.url), maxRunningCount: 4, maxHeapMb: 128 },
  xlsx: { entryUrl: new URL("./xlsxWorker.ts", import.meta.url), maxRunningCount: 2, maxHeapMb: 768 },
};

const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;
const RETRY_AFTER_SECONDS = 30;

/**
 * Writes each file in a worker thread, so that device requests never wait for one. An export that makes no progress for
 * `idleTimeoutMs` fails, so that a stalled download releases its thread, connection and snapshot.
 */
export function createExporter(format: ExportFormat, databaseUrl: string, idleTimeoutMs = IDLE_TIMEOUT_MS): Exporter {
  const { entryUrl, maxRunningCount, maxHeapMb } = WORKER_SETTINGS[format];
  let runningCount = 0;

  async function writeFile(job: ExportJob, output: Writable): Promise<void> {
    // The file arrives on the worker's stdout, which has backpressure, unlike its messages.
    const worker = new Worker(entryUrl, {
      workerData: job,
      stdout: true,
      resourceLimits: { maxOldGenerationSizeMb: maxHeapMb, maxYoungGenerationSizeMb: 32 },
    });
    output.on("close", () => void worker.terminate());
    const idleTimer = setTimeout(
      () => output.destroy(new Error(`Export was idle for ${idleTimeoutMs} ms`)),
      idleTimeoutMs,
    );
    worker.stdout.on("data", () => idleTimer.refresh());
    try {
      const [[exitCode]] = await Promise.all([once(worker, "exit"), pipeline(worker.stdout, output, { end: false })]);
      if (exitCode !== 0) throw new Error(`Export worker exited with code ${exitCode}, expected 0`);
      output.end();
    } finally {
      clearTimeout(idleTimer);
    }
  }

  return {
    createStream(request) {
      if (runningCount >= maxRunningCount) {
        const detail = `An instance runs at most ${maxRunningCount} ${format.toUpperCase()} exports at once`;
        throw new ApiError("export_busy", detail, { retryAfterSeconds: RETRY_AFTER_SECONDS });
      }
      runningCount++;
      const stream = new PassThrough();
      void writeFile({ databaseUrl, request }, stream)
        .catch((error: Error) => stream.destroy(error))
        .finally(() => runningCount--);
      return stream;
    },
  };
}
