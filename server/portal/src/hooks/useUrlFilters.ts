import { useSearchParams } from "react-router";
import type { ZodType } from "zod";

export interface UrlFilters<Filters> {
  filters: Filters;
  hasFilters: boolean;
  /** An empty, null or undefined value removes its filter. */
  updateFilters: (changes: { [Name in keyof Filters]?: string | null }) => void;
  clearFilters: () => void;
}

/** Keeps a list's filters in the query string. Each field of `schema` needs `.catch()`, since people edit URLs. */
export function useUrlFilters<Filters extends object>(schema: ZodType<Filters>): UrlFilters<Filters> {
  const [searchParams, setSearchParams] = useSearchParams();
  const filters = schema.parse(Object.fromEntries(searchParams));

  return {
    filters,
    hasFilters: Object.values(filters).some((value) => value !== undefined),
    updateFilters: (changes) => {
      const nextParams = new URLSearchParams(searchParams);
      for (const [name, value] of Object.entries(changes)) {
        if (typeof value === "string" && value !== "") nextParams.set(name, value);
        else nextParams.delete(name);
      }
      setSearchParams(nextParams, { replace: true, preventScrollReset: true });
    },
    clearFilters: () => setSearchParams({}, { replace: true }),
  };
}
