import Papa from "papaparse";
import { readSheet } from "read-excel-file/node";
import { expect } from "vitest";
import type { EvaluationFilter } from "../../src/domain/evaluationFilter.ts";
import type { ExportFormat } from "../../src/domain/exportFormats.ts";
import type { Overview, OverviewScope } from "../../src/modules/overview/schemas.ts";
import type { TestStaff } from "./staff.ts";

export function getOverview(staff: TestStaff, scope: OverviewScope): Promise<Overview> {
  return staff.getJson(`/overview?${new URLSearchParams(scope)}`);
}

export function requestExport(staff: TestStaff, format: ExportFormat, filter: EvaluationFilter = {}) {
  return staff.sendRequest("POST", "/exports", { json: { format, filter } });
}

/** Parses an export with a library other than its writer, and returns each row's cells by header. */
export async function readExport(staff: TestStaff, format: ExportFormat, filter: EvaluationFilter = {}) {
  const response = await requestExport(staff, format, filter);
  expect(response.status).toBe(200);
  const [headers = [], ...rows]: unknown[][] =
    format === "xlsx"
      ? await readSheet(Buffer.from(await response.arrayBuffer()), { trim: false })
      : Papa.parse<string[]>(await response.text(), { delimiter: ",", skipEmptyLines: true }).data;
  return rows.map((row) => Object.fromEntries(headers.map((header, index) => [String(header), row[index]])));
}
