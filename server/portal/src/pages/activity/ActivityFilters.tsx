import { Grid } from "@mantine/core";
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

const NARROW_SPAN = { base: 6, lg: 3 };
/** On a phone, an event's name and a range of dates each need the whole row. */
const WIDE_SPAN = { base: 12, xs: 6, lg: 3 };

function buildOptions(records: { id: string; name: string }[]) {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}

export function ActivityFilters(): ReactNode {
  const { user } = useSession();
  const { data: members = [] } = useQuery(staffQuery);
  const { filters, updateFilters } = useUrlFilters(activityFilterSchema);
  return (
    <Grid gap="sm" mb="md" role="search" aria-label="Filters">
      <Grid.Col span={WIDE_SPAN}>
        <FilterSelect
          label="Event"
          allLabel="All events"
          options={ACTION_OPTIONS}
          value={filters.action}
          onChange={(action) => updateFilters({ action })}
        />
      </Grid.Col>
      <Grid.Col span={NARROW_SPAN}>
        <FilterSelect
          label="By"
          allLabel="Anyone"
          options={buildOptions(members)}
          value={filters.actorUserId}
          onChange={(actorUserId) => updateFilters({ actorUserId })}
        />
      </Grid.Col>
      <Grid.Col span={NARROW_SPAN}>
        <FilterSelect
          label="Store"
          allLabel="All stores"
          options={buildOptions(user.stores)}
          value={filters.storeId}
          onChange={(storeId) => updateFilters({ storeId })}
        />
      </Grid.Col>
      <Grid.Col span={WIDE_SPAN}>
        <DayRangeFilter from={filters.from} to={filters.to} onChange={updateFilters} />
      </Grid.Col>
    </Grid>
  );
}
