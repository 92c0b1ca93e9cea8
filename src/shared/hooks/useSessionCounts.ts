import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { SessionCounts } from "../domain/session";
import { QUERY_KEYS } from "./queryKeys";
import { useRuntime } from "./useRuntime";

// The count for today changes at midnight without any write.
const REFETCH_INTERVAL_MS = 60_000;

/** Returns undefined until the counts are read. */
export function useSessionCounts(): SessionCounts | undefined {
  const { historyService } = useRuntime();
  return useQuery({
    queryKey: [...QUERY_KEYS.history, "counts"],
    queryFn: historyService.getSessionCounts,
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  }).data;
}
