import { useQuery } from "@tanstack/react-query";
import type { SessionCounts } from "../../shared/domain/session";
import { countAllUnsynced } from "../../shared/domain/sessionProgress";
import { QUERY_KEYS } from "../../shared/hooks/queryKeys";
import { useRuntime } from "../../shared/hooks/useRuntime";
import { useIsEditingSession } from "./useIsEditingSession";

// `todayCount` changes at midnight without any write.
const REFETCH_INTERVAL_MS = 60_000;

export interface SessionCountsState extends SessionCounts {
  /** The server has every record on this device. False from a write until the counts are read again. */
  isFullySynced: boolean;
}

/** Returns undefined until the counts are read. */
export function useSessionCounts(): SessionCountsState | undefined {
  const { historyService } = useRuntime();
  const {
    data: counts,
    isEnabled,
    isStale,
  } = useQuery({
    queryKey: [...QUERY_KEYS.history, "counts"],
    queryFn: historyService.getSessionCounts,
    enabled: !useIsEditingSession(),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  // `isStale` is always false for a disabled query.
  const isCurrent = isEnabled && !isStale;
  return counts && { ...counts, isFullySynced: isCurrent && countAllUnsynced(counts) === 0 };
}
