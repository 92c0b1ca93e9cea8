import { ALL_STORES, type EvaluationFilter } from "../../../../src/domain/evaluationFilter.ts";
import { describeDays, listFilterLabels, type FilterLabel } from "../../../../src/domain/labelsFilters.ts";
import type { Schemas } from "../../api/client.ts";

function describeStoreScope(storeId: string, stores: Schemas["Store"][]): string {
  const [firstStore, secondStore] = stores.filter(({ id }) => storeId === ALL_STORES || id === storeId);
  return secondStore ? "All your stores" : (firstStore?.name ?? "Another store");
}

/** Example: "All your stores, all dates". */
export function describeScope(filter: EvaluationFilter & { storeId: string }, stores: Schemas["Store"][]): string {
  return `${describeStoreScope(filter.storeId, stores)}, ${describeDays(filter) ?? "all dates"}`;
}

/** Returns a label for each active filter, with the fields that removing it clears. */
export function listActiveFilters(filter: EvaluationFilter, stores: Schemas["Store"][]): FilterLabel[] {
  return listFilterLabels(filter, filter.storeId && describeStoreScope(filter.storeId, stores));
}
