import { mdiCalendarAlertOutline } from "@mdi/js";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { joinPhrases } from "../../../../src/domain/labels.ts";
import { describeDays } from "../../../../src/domain/labelsFilters.ts";
import { resolveRangePreset } from "../../../../src/domain/rangePresets.ts";
import { getStoreDay, getTimeZoneName } from "../../../../src/domain/storeTime.ts";
import { api, getResponseData } from "../../api/client.ts";
import { Card } from "../../components/Card.tsx";
import { PageHeader } from "../../components/PageHeader.tsx";
import { QueryState } from "../../components/QueryState.tsx";
import { StateMessage } from "../../components/StateMessage.tsx";
import { ExportButton } from "../../export/ExportButton.tsx";
import { useUrlFilters } from "../../hooks/useUrlFilters.ts";
import { useSession } from "../../session/useSession.ts";
import { OverviewFigures } from "./OverviewFigures.tsx";
import { OverviewSkeleton } from "./OverviewSkeleton.tsx";
import { RangeMenu } from "./RangeMenu.tsx";
import { rangeFilterSchema, validateRange } from "./ranges.ts";

const REFETCH_INTERVAL_MS = 60_000;

export function OverviewPage(): ReactNode {
  const { store } = useSession();
  const { filters, updateFilters } = useUrlFilters(rangeFilterSchema);
  const customRange = filters.from && filters.to ? { from: filters.from, to: filters.to } : undefined;
  const range = customRange ?? resolveRangePreset(filters.range, getStoreDay(new Date(), store.timeZone));
  const [rangeError] = Object.values(validateRange(range));

  const scope = { storeId: store.id, ...range };
  const overviewQuery = useQuery({
    queryKey: ["overview", scope],
    queryFn: ({ signal }) => getResponseData(api.GET("/portal/api/overview", { params: { query: scope }, signal })),
    enabled: rangeError === undefined,
    refetchInterval: REFETCH_INTERVAL_MS,
    // Each refetch renders the page, which moves a preset's range after the store's midnight.
    notifyOnChangeProps: "all",
  });

  return (
    <>
      <PageHeader
        title="Overview"
        description={joinPhrases([describeDays(range), getTimeZoneName(store.timeZone)])}
        actions={
          <>
            <RangeMenu
              preset={customRange ? undefined : filters.range}
              range={range}
              onSelectPreset={(preset) => updateFilters({ range: preset, from: null, to: null })}
              onSelectRange={(selectedRange) => updateFilters({ range: null, ...selectedRange })}
            />
            <ExportButton filter={scope} />
          </>
        }
      />
      {rangeError === undefined ? (
        <QueryState query={overviewQuery} loadingState={<OverviewSkeleton />}>
          {(overview) => <OverviewFigures overview={overview} store={store} />}
        </QueryState>
      ) : (
        <Card>
          <StateMessage
            icon={mdiCalendarAlertOutline}
            tone="warning"
            title="These dates can’t be shown"
            description={rangeError}
          />
        </Card>
      )}
    </>
  );
}
