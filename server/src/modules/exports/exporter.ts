import { PassThrough, type Writable } from "node:stream";
import type { ExportFormat } from "../../domain/exportFormats.ts";
import { ApiError } from "../../http/errors.ts";
import type { ExportRequest } from "./rows.ts";

export interface Exporter {
  /** Throws export_busy while `maxRunningCount` exports run. Destroying the stream cancels its export. */
  createStream(request: ExportRequest): PassThrough;
}

interface ExporterOptions {
  format: ExportFormat;
  maxRunningCount: number;
  /** Writes the whole file and ends `output`. Settles after releasing its resources, also if `output` is destroyed. */
  writeFile: (request: ExportRequest, output: Writable) => Promise<void>;
}

const RETRY_AFTER_SECONDS = 30;

export function createExporter({ format, maxRunningCount, writeFile }: ExporterOptions): Exporter {
  let runningCount = 0;
  return {
    createStream(request) {
      if (runningCount >= maxRunningCount) {
        const detail = `An instance runs at most ${maxRunningCount} ${format.toUpperCase()} exports at once`;
        throw new ApiError("export_busy", detail, { retryAfterSeconds: RETRY_AFTER_SECONDS });
      }
      runningCount++;
      const stream = new PassThrough();
      void writeFile(request, stream)
        .catch((error: Error) => stream.destroy(error))
        .finally(() => runningCount--);
      return stream;
    },
  };
}
