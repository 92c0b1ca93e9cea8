import { useQuery } from "@tanstack/react-query";
import type { Session, UnsyncedCounts } from "../../shared/domain/session";
import { QUERY_KEYS } from "../../shared/hooks/queryKeys";
import { useRuntime } from "../../shared/hooks/useRuntime";

/**
 * `session` is counted from its own `syncState`, so the two never disagree, and the cache entry is created with the
 * screen, so it never predates an edit. Until the other sessions are counted, an unsynced `session` counts alone, so
 * that its warning is never absent, and a synced one yields undefined.
 */
export function useUnsyncedCounts({ id, syncState }: Session): UnsyncedCounts | undefined {
  const { historyService } = useRuntime();
  const { data: otherCounts } = useQuery({
    queryKey: [...QUERY_KEYS.history, "otherUnsyncedCounts", id],
    queryFn: () => historyService.countOtherUnsyncedSessions(id),
  });
  if (syncState === "synced") {
    return otherCounts;
  }
  return { unsyncedCount: 1 + (otherCounts?.unsyncedCount ?? 0), outOfScopeCount: otherCounts?.outOfScopeCount ?? 0 };
}
