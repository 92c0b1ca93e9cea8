import type { EvaluationFilter } from "./evaluationFilter.ts";
import { describeGrade, OUTCOME_LABELS, SESSION_STATUS_LABELS } from "./labels.ts";
import { describeFailedSteps } from "./labelsSteps.ts";
import { formatDay } from "./storeTime.ts";

export const OUTCOME_FILTER_LABELS = { ...OUTCOME_LABELS, none: "No outcome" };

export const FLAG_FILTERS = [
  { name: "missingSerial", label: "No IMEI or serial" },
  { name: "missingPhotos", label: "Photos missing" },
  { name: "openOverHour", label: "Open for over an hour" },
] as const;

export interface FilterLabel {
  label: string;
  /** The fields that `label` describes. */
  fieldNames: (keyof EvaluationFilter)[];
}

/** Example: "Jan 1, 2027 to Jan 31, 2027". */
export function describeDays({ from, to }: EvaluationFilter): string | undefined {
  if (from && to) return from === to ? formatDay(from) : `${formatDay(from)} to ${formatDay(to)}`;
  if (from) return `${formatDay(from)} and later`;
  return to && `${formatDay(to)} and earlier`;
}

/** Returns a label for each active filter. `storeId` is left out unless `storeLabel` names it. */
export function listFilterLabels(filter: EvaluationFilter, storeLabel?: string): FilterLabel[] {
  const { search, dateBasis, status, grade, technician, outcome, failedStep } = filter;
  const candidates: (Pick<FilterLabel, "fieldNames"> & { label: string | undefined })[] = [
    { fieldNames: ["search"], label: search && `“${search}”` },
    { fieldNames: ["storeId"], label: storeLabel },
    { fieldNames: ["from", "to"], label: describeDays(filter) },
    { fieldNames: ["dateBasis"], label: dateBasis === "purchase" ? "By purchase date" : undefined },
    { fieldNames: ["status"], label: status && SESSION_STATUS_LABELS[status] },
    { fieldNames: ["grade"], label: grade && describeGrade(grade) },
    { fieldNames: ["technician"], label: technician },
    { fieldNames: ["outcome"], label: outcome && OUTCOME_FILTER_LABELS[outcome] },
    { fieldNames: ["failedStep"], label: failedStep && describeFailedSteps([failedStep]) },
    ...FLAG_FILTERS.map(({ name, label }) => ({ fieldNames: [name], label: filter[name] && label })),
  ];
  return candidates.flatMap(({ label, fieldNames }) => (label ? { label, fieldNames } : []));
}
