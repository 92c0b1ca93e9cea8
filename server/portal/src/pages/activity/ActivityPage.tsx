import { Button } from "@mantine/core";
import { mdiHistory } from "@mdi/js";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { addDays, getDayStart, getTimeZoneName } from "../../../../src/domain/storeTime.ts";
import { api, getResponseData, type Schemas } from "../../api/client.ts";
import { CaptionedValue } from "../../components/CaptionedValue.tsx";
import { DataTable, type Column } from "../../components/DataTable.tsx";
import { DateTimeCell } from "../../components/DateTimeCell.tsx";
import { PageHeader } from "../../components/PageHeader.tsx";
import { Pager } from "../../components/Pager.tsx";
import { QueryState } from "../../components/QueryState.tsx";
import { StateMessage } from "../../components/StateMessage.tsx";
import { useCursorPaging } from "../../hooks/useCursorPaging.ts";
import { useUrlFilters } from "../../hooks/useUrlFilters.ts";
import { useSession } from "../../session/useSession.ts";
import { ActivityFilters, activityFilterSchema } from "./ActivityFilters.tsx";
import { AuditEntrySummary } from "./AuditEntrySummary.tsx";

export function ActivityPage(): ReactNode {
  const { user, store } = useSession();
  const { filters, hasFilters, clearFilters } = useUrlFilters(activityFilterSchema);
  const paging = useCursorPaging();
  const findStore = (storeId?: string | null) => user.stores.find(({ id }) => id === storeId);
  const { timeZone } = findStore(filters.storeId) ?? store;
  const { from, to, ...otherFilters } = filters;
  const query = {
    ...otherFilters,
    startTime: from && getDayStart(from, timeZone).toISOString(),
    endTime: to && getDayStart(addDays(to, 1), timeZone).toISOString(),
    cursor: paging.cursor,
  };
  const entriesQuery = useQuery({
    queryKey: ["auditEntries", query],
    queryFn: () => getResponseData(api.GET("/portal/api/audit-entries", { params: { query } })),
    placeholderData: keepPreviousData,
  });

  const columns: Column<Schemas["AuditEntry"]>[] = [
    { header: "Event", renderCell: (entry) => <AuditEntrySummary entry={entry} /> },
    {
      header: "By",
      renderCell: ({ actorName, storeId }) => (
        <CaptionedValue caption={findStore(storeId)?.name}>{actorName}</CaptionedValue>
      ),
    },
    { header: "When", renderCell: ({ createdAt }) => <DateTimeCell instant={createdAt} timeZone={timeZone} /> },
  ];

  return (
    <>
      <PageHeader
        title="Activity"
        description={`Who did what, newest first. Times are in ${getTimeZoneName(timeZone)}.`}
        actions={
          hasFilters && (
            <Button variant="default" onClick={clearFilters}>
              Clear filters
            </Button>
          )
        }
      />
      <ActivityFilters />
      <QueryState query={entriesQuery}>
        {({ items, nextCursor }) => (
          <>
            <DataTable
              label="Activity"
              columns={columns}
              rows={items}
              emptyState={
                <StateMessage
                  icon={mdiHistory}
                  tone={hasFilters ? "neutral" : "success"}
                  title={hasFilters ? "Nothing matches these filters" : "No activity yet"}
                  description={
                    hasFilters
                      ? "Try other dates, or clear the filters."
                      : "Pairings, exports and every change made in the portal will be listed here."
                  }
                />
              }
            />
            <Pager paging={paging} nextCursor={nextCursor} />
          </>
        )}
      </QueryState>
    </>
  );
}
