import { Anchor, Group, Text } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ALL_STORES } from "../../../../src/domain/evaluationFilter.ts";
import { api, getResponseData, type Schemas } from "../../api/client.ts";
import { DataTable } from "../../components/DataTable.tsx";
import { PageHeader } from "../../components/PageHeader.tsx";
import { Pager } from "../../components/Pager.tsx";
import { QueryState } from "../../components/QueryState.tsx";
import { ExportButton } from "../../export/ExportButton.tsx";
import { useCursorPaging } from "../../hooks/useCursorPaging.ts";
import { useSession } from "../../session/useSession.ts";
import { ActiveFilters } from "./ActiveFilters.tsx";
import { buildColumns } from "./columns.tsx";
import { EmptyList } from "./EmptyList.tsx";
import { EvaluationFilters } from "./EvaluationFilters.tsx";
import classes from "./Evaluations.module.css";
import { describeScope } from "./filterLabels.ts";
import { useEvaluationFilter } from "./useEvaluationFilter.ts";

/** Such a search also matches models and serials, which can push its record off the first page. */
const SHORT_NUMBER_PATTERN = /^[1-9]\d{0,4}$/;

function describeTotalCount({ totalCount, isCountCapped }: Schemas["EvaluationPage"]): string {
  const text = `${totalCount.toLocaleString("en-US")} ${totalCount === 1 ? "evaluation" : "evaluations"}`;
  return isCountCapped ? `More than ${text}` : text;
}

export function EvaluationsPage(): ReactNode {
  const { user } = useSession();
  const { filter, updateFilters } = useEvaluationFilter();
  const paging = useCursorPaging(filter.storeId);
  const query = { ...filter, cursor: paging.cursor };
  const evaluationsQuery = useQuery({
    queryKey: ["evaluations", query],
    queryFn: () => getResponseData(api.GET("/portal/api/evaluations", { params: { query } })),
    // An empty placeholder would report "no match" for a search that is still running.
    placeholderData: (previousPage) => (previousPage?.items.length ? previousPage : undefined),
  });
  const { data: page, isPlaceholderData } = evaluationsQuery;
  const columns = buildColumns({ hasSeveralStores: filter.storeId === ALL_STORES && user.stores.length > 1 });

  return (
    <div className={classes.page}>
      <PageHeader
        title="Evaluations"
        description={describeScope(filter, user.stores)}
        actions={<ExportButton filter={filter} />}
      />
      <EvaluationFilters />
      <Group gap="xs" mb="sm" mih={32}>
        <Text role="status" fw={600} me="xs">
          {page && describeTotalCount(page)}
        </Text>
        <ActiveFilters />
        {page?.nextCursor && SHORT_NUMBER_PATTERN.test(filter.search ?? "") && (
          <Anchor
            component="button"
            size="sm"
            fw={600}
            onClick={() => updateFilters({ search: `No. ${filter.search}` })}
          >
            Find record No. {filter.search}
          </Anchor>
        )}
      </Group>
      <QueryState query={evaluationsQuery}>
        {({ items, nextCursor }) => (
          <div className={classes.results} aria-busy={isPlaceholderData}>
            <DataTable label="Evaluations" columns={columns} rows={items} emptyState={<EmptyList />} />
            <Pager paging={paging} nextCursor={nextCursor} />
          </div>
        )}
      </QueryState>
    </div>
  );
}
