import { Readable } from "node:stream";
import { stringify, type Options } from "csv-stringify/sync";
import type { Database } from "../../db/database.ts";
import { formatDecimal } from "../../domain/money.ts";
import { EXPORT_COLUMNS, type Cell } from "./columns.ts";
import { readExportBatches, type ExportRequest } from "./rows.ts";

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
      return cell.value;
    case "amount":
      return formatDecimal(cell.minorUnits, cell.currencyExponent);
    case "day":
      return cell.localTime.toISOString().slice(0, 10);
    case "dateTime":
      return cell.localTime.toISOString().slice(0, 19).replace("T", " ");
  }
}

async function* generateCsv(database: Database, request: ExportRequest): AsyncGenerator<string> {
  // Excel reads a file as UTF-8 only if it starts with a byte order mark.
  yield stringify([EXPORT_COLUMNS.map(({ header }) => header)], { ...CSV_OPTIONS, bom: true });
  for await (const rows of readExportBatches(database, request)) {
    const records = rows.map((row) => EXPORT_COLUMNS.map(({ getCell }) => formatCell(getCell(row))));
    yield stringify(records, CSV_OPTIONS);
  }
}

/** Reads the next batch only when the consumer has drained the stream's buffer. */
export function createCsvStream(database: Database, request: ExportRequest): Readable {
  return Readable.from(generateCsv(database, request), { objectMode: false });
}
