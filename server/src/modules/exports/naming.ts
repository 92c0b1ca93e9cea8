import type { EvaluationFilter } from "../../domain/evaluationFilter.ts";
import type { ExportFormat } from "../../domain/exportFormats.ts";
import { joinPhrases } from "../../domain/labels.ts";
import { formatDay } from "../../domain/storeTime.ts";

const SCOPE_FIELDS = ["storeId", "dateBasis", "from", "to"];

function getListName({ dateBasis }: EvaluationFilter): string {
  return dateBasis === "purchase" ? "Purchases" : "Evaluations";
}

/** Example: "gradebench-purchases-harbor-street-2027-01-01-to-2027-01-31.xlsx". */
export function buildFileName(format: ExportFormat, filter: EvaluationFilter, storeName = "All stores"): string {
  const title = ["Gradebench", getListName(filter), storeName, filter.from, filter.to && `to ${filter.to}`].join(" ");
  const words = title.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${words.join("-")}.${format}`;
}

/** Returns the texts of the export's audit entry. */
export function describeExport(
  format: ExportFormat,
  filter: EvaluationFilter,
): { subjectLabel: string; description: string } {
  const otherFields = Object.entries(filter).filter(([name]) => !SCOPE_FIELDS.includes(name));
  return {
    subjectLabel: `${getListName(filter)} as ${format.toUpperCase()}`,
    description: joinPhrases([
      filter.from && `From ${formatDay(filter.from)}`,
      filter.to && `To ${formatDay(filter.to)}`,
      ...otherFields.map(([name, value]) => `${name}: ${value}`),
    ]),
  };
}
