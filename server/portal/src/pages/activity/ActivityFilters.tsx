import { SimpleGrid } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { z } from "zod";
import { AUDIT_ACTION_LABELS, AUDIT_ACTIONS } from "../../../../src/domain/auditActions.ts";
import { DayRangeFilter } from "../../components/DayRangeFilter.tsx";
import { FilterSelect } from "../../components/FilterSelect.tsx";
import { useUrlFilters } from "../../hooks/useUrlFilters.ts";
import { useSession } from "../../session/useSession.ts";
import { staffQuery } from "../staff/staffQuery.ts";

export const activityFilterSchema = z.object({
  action: z.enum(AUDIT_ACTIONS).optional().catch(undefined),
  actorUserId: z.guid().optional().catch(undefined),
  storeId: z.guid().optional().catch(undefined),
  from: z.iso.date().optional().catch(undefined),
  to: z.iso.date().optional().catch(undefined),
});

const ACTION_OPTIONS = AUDIT_ACTIONS.map((value) => ({ value, label: AUDIT_ACTION_LABELS[value] }));

function buildOptions(records: { id: string; name: string }[]) {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}

export function ActivityFilters(): ReactNode {
  const { user } = useSession();
  const { data: members = [] } = useQuery(staffQuery);
  const { filters, updateFilters } = useUrlFilters(activityFilterSchema);
  return (
    <SimpleGrid cols={{ base: 2, sm: 4 }} spacing="sm" mb="md" role="search" aria-label="Filters">
      <FilterSelect
        label="Event"
        allLabel="All events"
        options={ACTION_OPTIONS}
        value={filters.action}
        onChange={(action) => updateFilters({ action })}
      />
      <FilterSelect
        label="By"
        allLabel="Anyone"
        options={buildOptions(members)}
        value={filters.actorUserId}
        onChange={(actorUserId) => updateFilters({ actorUserId })}
      />
      <FilterSelect
        label="Store"
        allLabel="All stores"
        options={buildOptions(user.stores)}
        value={filters.storeId}
        onChange={(storeId) => updateFilters({ storeId })}
      />
      <DayRangeFilter from={filters.from} to={filters.to} onChange={updateFilters} />
    </SimpleGrid>
  );
}
