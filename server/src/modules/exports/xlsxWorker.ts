import { PassThrough } from "node:stream";
import { workerData } from "node:worker_threads";
import ExcelJS from "devextreme-exceljs-fork";
import { formatDecimal } from "../../domain/money.ts";
import { EXPORT_COLUMNS, type Cell } from "./columns.ts";
import { getExportTitle } from "./fileName.ts";
import { processExportBatches, type ExportJob, type ExportRow } from "./rows.ts";

// The entry point of a worker thread. It writes one workbook to its stdout, then exits.

/** The writer caches styles by object identity, and serializes any other style again for each cell. */
const stylesByNumberFormat: Record<string, Partial<ExcelJS.Style>> = {};

/** Applies ECMA-376's `_xHHHH_` escape to characters that XML forbids or normalizes, and to text that resembles it. */
function escapeText(text: string): string {
  return text.replace(
    /_(?=x[\da-fA-F]{4})|(?![\t\n])[\p{Cc}\uFFFE\uFFFF]/gu,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`,
  );
}

function convertCell(cell: NonNullable<Cell>): { value: ExcelJS.CellValue; numberFormat: string } {
  switch (cell.kind) {
    case "text":
      return { value: escapeText(cell.value), numberFormat: "@" };
    case "amount":
      return {
        value: cell.minorUnits / 10 ** cell.currencyExponent,
        numberFormat: `#,##${formatDecimal(0, cell.currencyExponent)}`,
      };
    case "day":
      return { value: cell.localTime, numberFormat: "yyyy-mm-dd" };
    case "dateTime":
      return { value: cell.localTime, numberFormat: "yyyy-mm-dd hh:mm" };
  }
}

function addWorksheet(workbook: ExcelJS.Workbook, name: string): ExcelJS.Worksheet {
  const worksheet = workbook.addWorksheet(name, { views: [{ state: "frozen", xSplit: 1, ySplit: 1 }] });
  worksheet.columns = EXPORT_COLUMNS.map(({ header, width }) => ({ header, width }));
  worksheet.autoFilter = { from: { row: 1, column: 1 }, to: { row: 1, column: EXPORT_COLUMNS.length } };
  worksheet.getRow(1).eachCell((cell) => {
    cell.font = { name: "Calibri", size: 11, bold: true, color: { argb: "FFFFFFFF" } };
    cell.fill = { type: "pattern", pattern: "solid", fgColor: { argb: "FF11745A" } };
  });
  return worksheet;
}

function writeRow(worksheet: ExcelJS.Worksheet, row: ExportRow): void {
  const worksheetRow = worksheet.addRow([]);
  for (const [index, { getCell }] of EXPORT_COLUMNS.entries()) {
    const cell = getCell(row);
    if (cell === null) continue;
    const { value, numberFormat } = convertCell(cell);
    const worksheetCell = worksheetRow.getCell(index + 1);
    worksheetCell.value = value;
    worksheetCell.style = stylesByNumberFormat[numberFormat] ??= { numFmt: numberFormat };
  }
  worksheetRow.commit();
}

const job: ExportJob = workerData;
const stream = new PassThrough().on("data", (chunk: Buffer) => process.stdout.write(chunk));
const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream, useStyles: true, useSharedStrings: true });
workbook.creator = workbook.lastModifiedBy = "Gradebench";
const worksheet = addWorksheet(workbook, getExportTitle(job.request.filter));

await processExportBatches(job, (rows) => rows.forEach((row) => writeRow(worksheet, row)));
await workbook.commit();
