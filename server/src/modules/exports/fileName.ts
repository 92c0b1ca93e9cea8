import type { EvaluationFilter } from "../../domain/evaluationFilter.ts";
import type { ExportFormat } from "../../domain/exportFormats.ts";

export function getExportTitle({ dateBasis }: EvaluationFilter): string {
  return dateBasis === "purchase" ? "Purchases" : "Evaluations";
}

/** Example: "gradebench-purchases-harbor-street-2027-01-01-to-2027-01-31.xlsx". */
export function buildFileName(format: ExportFormat, filter: EvaluationFilter, storeName = "All stores"): string {
  const parts = ["Gradebench", getExportTitle(filter), storeName, filter.from, filter.to && `to ${filter.to}`];
  const baseName = parts.join(" ").toLowerCase();
  const words = baseName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${words.join("-")}.${format}`;
}
