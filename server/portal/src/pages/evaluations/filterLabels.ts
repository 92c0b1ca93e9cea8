import { ALL_STORES, type EvaluationFilter } from "../../../../src/domain/evaluationFilter.ts";
import { describeGrade, OUTCOME_LABELS, SESSION_STATUS_LABELS } from "../../../../src/domain/labels.ts";
import { describeFailedSteps } from "../../../../src/domain/labelsSteps.ts";
import { formatDay } from "../../../../src/domain/storeTime.ts";
import type { Schemas } from "../../api/client.ts";

export const OUTCOME_FILTER_LABELS = { ...OUTCOME_LABELS, none: "No outcome" };

export const FLAG_FILTERS = [
  { name: "missingSerial", label: "No IMEI or serial" },
  { name: "missingPhotos", label: "Photos missing" },
  { name: "openOverHour", label: "Open for over an hour" },
] as const;

type FieldNames = (keyof EvaluationFilter)[];

function describeDays({ from, to }: EvaluationFilter): string | undefined {
  if (from && to) return from === to ? formatDay(from) : `${formatDay(from)} to ${formatDay(to)}`;
  if (from) return `${formatDay(from)} and later`;
  return to && `${formatDay(to)} and earlier`;
}

function describeStoreScope(storeId: string, stores: Schemas["Store"][]): string {
  const [firstStore, secondStore] = stores.filter(({ id }) => storeId === ALL_STORES || id === storeId);
  return secondStore ? "All your stores" : (firstStore?.name ?? "Another store");
}

/** Example: "All your stores, all dates". */
export function describeScope(filter: EvaluationFilter & { storeId: string }, stores: Schemas["Store"][]): string {
  return `${describeStoreScope(filter.storeId, stores)}, ${describeDays(filter) ?? "all dates"}`;
}

/** Returns a label for each active filter, with the fields that removing it clears. */
export function listActiveFilters(
  filter: EvaluationFilter,
  stores: Schemas["Store"][],
): { label: string; fieldNames: FieldNames }[] {
  const { search, storeId, dateBasis, status, grade, technician, outcome, failedStep } = filter;
  const candidates: { label: string | undefined; fieldNames: FieldNames }[] = [
    { fieldNames: ["search"], label: search && `“${search}”` },
    { fieldNames: ["storeId"], label: storeId && describeStoreScope(storeId, stores) },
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
