import { Button, Checkbox, NativeSelect } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { mdiTuneVariant } from "@mdi/js";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ALL_STORES } from "../../../../src/domain/evaluationFilter.ts";
import { GRADE_LABELS, SESSION_STATUS_LABELS, STEP_LABELS } from "../../../../src/domain/labels.ts";
import { FLAG_FILTERS, OUTCOME_FILTER_LABELS } from "../../../../src/domain/labelsFilters.ts";
import { api, getResponseData } from "../../api/client.ts";
import { Card } from "../../components/Card.tsx";
import { DayRangeFilter } from "../../components/DayRangeFilter.tsx";
import { FilterSelect } from "../../components/FilterSelect.tsx";
import { Icon } from "../../components/Icon.tsx";
import { useSession } from "../../session/useSession.ts";
import classes from "./Evaluations.module.css";
import { SearchInput } from "./SearchInput.tsx";
import { useEvaluationFilter } from "./useEvaluationFilter.ts";

export function EvaluationFilters(): ReactNode {
  const { user } = useSession();
  const { filter, updateFilters } = useEvaluationFilter();
  const [isExpanded, { toggle: toggleExpanded }] = useDisclosure();
  const query = { storeId: filter.storeId === ALL_STORES ? undefined : filter.storeId };
  const { data: storedNames = [] } = useQuery({
    queryKey: ["technicianNames", query],
    queryFn: () => getResponseData(api.GET("/portal/api/technician-names", { params: { query } })),
  });
  const technicianNames = filter.technician ? [...storedNames, filter.technician] : storedNames;
  const selects = [
    { name: "status", label: "Status", labelsByValue: SESSION_STATUS_LABELS },
    { name: "grade", label: "Grade", labelsByValue: GRADE_LABELS },
    {
      name: "technician",
      label: "Technician",
      labelsByValue: Object.fromEntries(technicianNames.map((name) => [name, name])),
    },
    { name: "outcome", label: "Outcome", labelsByValue: OUTCOME_FILTER_LABELS },
    { name: "failedStep", label: "Failed step", labelsByValue: STEP_LABELS },
  ] as const;

  return (
    <div role="search" aria-label="Evaluations" className={classes.filters}>
      <SearchInput className={classes.search} />
      <DayRangeFilter from={filter.from} to={filter.to} onChange={updateFilters} />
      <Button
        variant={isExpanded ? "light" : "default"}
        leftSection={<Icon path={mdiTuneVariant} />}
        aria-expanded={isExpanded}
        onClick={toggleExpanded}
      >
        Filters
      </Button>
      {isExpanded && (
        <Card p="md" className={classes.panel}>
          <NativeSelect
            className={classes.storeField}
            label="Store"
            data={[
              { value: ALL_STORES, label: "All your stores" },
              ...user.stores.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={filter.storeId}
            onChange={(event) => updateFilters({ storeId: event.currentTarget.value })}
          />
          <FilterSelect
            label="Date of"
            allLabel="Evaluation"
            options={[{ value: "purchase", label: "Purchase" }]}
            value={filter.dateBasis === "purchase" ? "purchase" : undefined}
            onChange={(dateBasis) => updateFilters({ dateBasis })}
          />
          {selects.map(({ name, label, labelsByValue }) => (
            <FilterSelect
              key={name}
              label={label}
              allLabel="Any"
              options={Object.entries(labelsByValue).map(([value, optionLabel]) => ({ value, label: optionLabel }))}
              value={filter[name]}
              onChange={(value) => updateFilters({ [name]: value })}
            />
          ))}
          <div className={classes.flags}>
            {FLAG_FILTERS.map(({ name, label }) => (
              <Checkbox
                key={name}
                size="sm"
                label={label}
                checked={filter[name] !== undefined}
                onChange={(event) => updateFilters({ [name]: event.currentTarget.checked ? "true" : null })}
              />
            ))}
          </div>
        </Card>
      )}
    </div>
  );
}
