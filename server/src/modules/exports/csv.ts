import type { Writable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { setImmediate } from "node:timers/promises";
import { stringify, type Options } from "csv-stringify/sync";
import { MINUTE_MS } from "../../clock.ts";
import type { Database, Executor } from "../../db/database.ts";
import { runSnapshotRead } from "../../db/transaction.ts";
import { formatDecimal } from "../../domain/money.ts";
import { EXPORT_COLUMNS, type Cell } from "./columns.ts";
import { createExporter, type Exporter } from "./exporter.ts";
import { readExportBatches, type ExportRequest, type ExportRow } from "./rows.ts";

/** Each export holds one connection of the pool that device requests also use. */
const MAX_RUNNING_COUNT = 4;
const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;
const SLICE_ROW_COUNT = 5;

/** `escape_formulas` tests only the first character, but a spreadsheet's import can trim whitespace first. */
const INDENTED_FORMULA_PATTERN = /^\s+[=+\-@]/;

const CSV_OPTIONS: Options = {
  escape_formulas: true,
  record_delimiter: "windows",
  // Spreadsheets also split at a lone line feed and, in some locales, at semicolons and tabs.
  quoted_match: /[\r\n;\t]/,
};

function formatCell(cell: Cell): string {
  if (cell === null) return "";
  switch (cell.kind) {
    case "text":
      return INDENTED_FORMULA_PATTERN.test(cell.value) ? `'${cell.value}` : cell.value;
    case "amount":
      return formatDecimal(cell.minorUnits, cell.currencyExponent);
    case "day":
      return cell.localTime.toISOString().slice(0, 10);
    case "dateTime":
      return cell.localTime.toISOString().slice(0, 19).replace("T", " ");
  }
}

/** Yields to the event loop between slices, because a PUT would otherwise wait at each of its round trips to MySQL. */
async function formatRows(rows: ExportRow[]): Promise<string> {
  let text = "";
  for (let startIndex = 0; startIndex < rows.length; startIndex += SLICE_ROW_COUNT) {
    await setImmediate();
    const records = rows
      .slice(startIndex, startIndex + SLICE_ROW_COUNT)
      .map((row) => EXPORT_COLUMNS.map(({ getCell }) => formatCell(getCell(row))));
    text += stringify(records, CSV_OPTIONS);
  }
  return text;
}

async function* generateCsv(executor: Executor, request: ExportRequest, onBatch: () => void): AsyncGenerator<string> {
  // Excel reads a file as UTF-8 only if it starts with a byte order mark.
  yield stringify([EXPORT_COLUMNS.map(({ header }) => header)], { ...CSV_OPTIONS, bom: true });
  for await (const rows of readExportBatches(executor, request)) {
    onBatch();
    yield await formatRows(rows);
  }
}

/**
 * Reads the next batch only when the consumer has drained the stream's buffer. An export that reads no batch for
 * `idleTimeoutMs` fails, so that a stalled download releases its connection and snapshot.
 */
export function createCsvExporter(database: Database, idleTimeoutMs = IDLE_TIMEOUT_MS): Exporter {
  async function writeFile(request: ExportRequest, output: Writable): Promise<void> {
    const abortExport = () => output.destroy(new Error(`CSV export was idle for ${idleTimeoutMs} ms`));
    const idleTimer = setTimeout(abortExport, idleTimeoutMs);
    const resetIdleTimer = () => idleTimer.refresh();
    try {
      await runSnapshotRead(database, (transaction) =>
        pipeline(generateCsv(transaction, request, resetIdleTimer), output),
      );
    } finally {
      clearTimeout(idleTimer);
    }
  }

  return createExporter({ format: "csv", maxRunningCount: MAX_RUNNING_COUNT, writeFile });
}
