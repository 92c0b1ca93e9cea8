import { once } from "node:events";
import { workerData } from "node:worker_threads";
import { stringify, type Options } from "csv-stringify/sync";
import { formatDecimal } from "../../domain/money.ts";
import { EXPORT_COLUMNS, type Cell } from "./columns.ts";
import { processExportBatches } from "./rows.ts";

// The entry point of a worker thread. It writes one CSV file to its stdout, then exits.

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

// Excel reads a file as UTF-8 only if it starts with a byte order mark.
process.stdout.write(stringify([EXPORT_COLUMNS.map(({ header }) => header)], { ...CSV_OPTIONS, bom: true }));

await processExportBatches(workerData, async (rows) => {
  const records = rows.map((row) => EXPORT_COLUMNS.map(({ getCell }) => formatCell(getCell(row))));
  if (!process.stdout.write(stringify(records, CSV_OPTIONS))) await once(process.stdout, "drain");
});
