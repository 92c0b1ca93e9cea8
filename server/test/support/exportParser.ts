import Papa from "papaparse";
import { readSheet } from "read-excel-file/node";
import type { ExportFormat } from "../../src/domain/exportFormats.ts";

/** Parses an export with a library other than its writer, and returns each row's cells by header. */
export async function parseExport(format: ExportFormat, bytes: Buffer) {
  const [headers = [], ...rows]: unknown[][] =
    format === "xlsx"
      ? await readSheet(bytes, { trim: false })
      : Papa.parse<string[]>(bytes.toString(), { delimiter: ",", skipEmptyLines: true }).data;
  return rows.map((row) => Object.fromEntries(headers.map((header, index) => [String(header), row[index]])));
}
