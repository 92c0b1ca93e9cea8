import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { SessionCounts } from "../domain/session";
import { QUERY_KEYS } from "./queryKeys";
import { useRuntime } from "./useRuntime";

// The count for today changes at midnight without any write.
const REFETCH_INTERVAL_MS = 60_000;

export interface SessionCountsState extends SessionCounts {
  /** The server has every record on this device. False from a write until the counts are read again. */
  isFullySynced: boolean;
}

/** Returns undefined until the counts are read. */
export function useSessionCounts(): SessionCountsState | undefined {
  const { historyService } = useRuntime();
  const { data: counts, isStale } = useQuery({
    queryKey: [...QUERY_KEYS.history, "counts"],
    queryFn: historyService.getSessionCounts,
    enabled: useIsFocused(),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  return counts && { ...counts, isFullySynced: !isStale && counts.unsyncedCount + counts.outOfScopeCount === 0 };
}
