import { expect } from "vitest";
import type { EvaluationFilter } from "../../src/domain/evaluationFilter.ts";
import type { ExportFormat } from "../../src/domain/exportFormats.ts";
import type { Overview, OverviewScope } from "../../src/modules/overview/schemas.ts";
import { parseExport } from "./exportParser.ts";
import type { TestStaff } from "./staff.ts";

export function getOverview(staff: TestStaff, scope: OverviewScope): Promise<Overview> {
  return staff.getJson(`/overview?${new URLSearchParams(scope)}`);
}

export function requestExport(staff: TestStaff, format: ExportFormat, filter: EvaluationFilter = {}) {
  return staff.sendRequest("POST", "/exports", { json: { format, filter } });
}

export async function readExport(staff: TestStaff, format: ExportFormat, filter: EvaluationFilter = {}) {
  const response = await requestExport(staff, format, filter);
  expect(response.status).toBe(200);
  return parseExport(format, Buffer.from(await response.arrayBuffer()));
}
