import { TextInput } from "@mantine/core";
import { useDebouncedCallback } from "@mantine/hooks";
import { mdiMagnify } from "@mdi/js";
import { useState, type ReactNode } from "react";
import { MAX_SEARCH_LENGTH } from "../../../../src/domain/evaluationFilter.ts";
import { Icon } from "../../components/Icon.tsx";
import { useEvaluationFilter } from "./useEvaluationFilter.ts";

const DEBOUNCE_MS = 300;

export function SearchInput({ className }: { className: string | undefined }): ReactNode {
  const { filter, updateFilters } = useEvaluationFilter();
  // Null unless the user is typing, so that the field otherwise follows the URL.
  const [draft, setDraft] = useState<string | null>(null);
  const applySearch = useDebouncedCallback((text: string) => updateFilters({ search: text.trim() }), DEBOUNCE_MS);

  return (
    <TextInput
      className={className}
      type="search"
      label="Search"
      placeholder="IMEI, record number, model or reference"
      leftSection={<Icon path={mdiMagnify} />}
      leftSectionPointerEvents="none"
      maxLength={MAX_SEARCH_LENGTH}
      autoComplete="off"
      spellCheck={false}
      value={draft ?? filter.search ?? ""}
      onChange={({ currentTarget: { value } }) => {
        setDraft(value);
        applySearch(value);
      }}
      onBlur={() => {
        applySearch.flush();
        setDraft(null);
      }}
    />
  );
}
