import { Alert } from "@mantine/core";
import { mdiCloudOffOutline } from "@mdi/js";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { isTransientError } from "../api/client.ts";
import { getErrorMessage } from "../api/errorMessages.ts";
import { Icon } from "./Icon.tsx";
import { ErrorState, LoadingState } from "./states.tsx";

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error, forbidden and not-found states of `query`. A transient refetch error keeps the data. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  if (query.isPending) return <LoadingState />;
  if (query.isLoadingError || (query.isError && !isTransientError(query.error))) {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return (
    <>
      {query.isError && (
        <Alert color="warning" p="sm" mb="sm" icon={<Icon path={mdiCloudOffOutline} />}>
          This may be out of date. {getErrorMessage(query.error)}
        </Alert>
      )}
      {children(query.data)}
    </>
  );
}
