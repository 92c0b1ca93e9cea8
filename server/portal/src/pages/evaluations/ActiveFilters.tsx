import { Button } from "@mantine/core";
import { mdiClose } from "@mdi/js";
import type { ReactNode } from "react";
import { Icon } from "../../components/Icon.tsx";
import { useSession } from "../../session/useSession.ts";
import classes from "./Evaluations.module.css";
import { listActiveFilters } from "./filterLabels.ts";
import { useEvaluationFilter } from "./useEvaluationFilter.ts";

/** A removable chip for each filter in the URL. */
export function ActiveFilters(): ReactNode {
  const { user } = useSession();
  const { filters, updateFilters, clearFilters } = useEvaluationFilter();
  const activeFilters = listActiveFilters(filters, user.stores);
  return (
    <>
      {activeFilters.map(({ label, fieldNames }) => (
        <Button
          key={fieldNames.join()}
          variant="light"
          className={classes.chip}
          aria-label={`Remove filter: ${label}`}
          rightSection={<Icon path={mdiClose} size={16} />}
          onClick={() => updateFilters(Object.fromEntries(fieldNames.map((name) => [name, null])))}
        >
          {label}
        </Button>
      ))}
      {activeFilters.length > 1 && (
        <Button variant="subtle" className={classes.chip} onClick={clearFilters}>
          Clear all
        </Button>
      )}
    </>
  );
}
