import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api, getResponseData, type Schemas } from "../../api/client.ts";

const REFETCH_INTERVAL_MS = 3000;

function isAwaitingDevice({ status, photos }: Schemas["Evaluation"]): boolean {
  return status === "in_progress" || photos.some(({ state }) => state === "missing");
}

/** Loads a record, and polls while its device has more to send. */
export function useEvaluation(sessionId: string): UseQueryResult<Schemas["Evaluation"]> {
  return useQuery({
    queryKey: ["evaluation", sessionId],
    queryFn: () => getResponseData(api.GET("/portal/api/evaluations/{sessionId}", { params: { path: { sessionId } } })),
    refetchInterval: ({ state }) => (state.data && isAwaitingDevice(state.data) ? REFETCH_INTERVAL_MS : false),
    // Forms and print jobs use the first data that they receive, so it must not be a stale copy.
    gcTime: 0,
  });
}
