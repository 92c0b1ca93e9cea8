import { mdiCloudOffOutline } from "@mdi/js";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { isTransientError } from "../api/client.ts";
import { getErrorMessage } from "../api/errorMessages.ts";
import { ErrorState, LoadingState } from "./states.tsx";
import { WarningAlert } from "./WarningAlert.tsx";

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  /** Default: a skeleton of a list. */
  loadingState?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error, forbidden and not-found states of `query`. A transient refetch error keeps the data. */
export function QueryState<Data>({
  query,
  loadingState = <LoadingState />,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.isPending) return loadingState;
  if (query.isLoadingError || (query.isError && !isTransientError(query.error))) {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return (
    <>
      {query.isError && (
        <WarningAlert icon={mdiCloudOffOutline} mb="sm">
          This may be out of date. {getErrorMessage(query.error)}
        </WarningAlert>
      )}
      {children(query.data)}
    </>
  );
}
