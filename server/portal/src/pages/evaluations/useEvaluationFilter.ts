import { z } from "zod";
import { ALL_STORES, evaluationFilterSchema, type EvaluationFilter } from "../../../../src/domain/evaluationFilter.ts";
import { useUrlFilters, type UrlFilters } from "../../hooks/useUrlFilters.ts";
import { useSession } from "../../session/useSession.ts";

function omitInvalidFields(parameters: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(parameters).filter(
      ([name, value]) => value.trim() !== "" && evaluationFilterSchema.safeParse({ [name]: value }).success,
    ),
  );
}

const urlFilterSchema = z.preprocess(omitInvalidFields, evaluationFilterSchema);

/** `filters` holds what the URL sets. `filter` adds the default store: the selected one, or all of them for a search. */
export function useEvaluationFilter(): UrlFilters<EvaluationFilter> & {
  filter: EvaluationFilter & { storeId: string };
} {
  const { store } = useSession();
  const urlFilters = useUrlFilters(urlFilterSchema);
  const { storeId, search } = urlFilters.filters;
  return { ...urlFilters, filter: { ...urlFilters.filters, storeId: storeId ?? (search ? ALL_STORES : store.id) } };
}
