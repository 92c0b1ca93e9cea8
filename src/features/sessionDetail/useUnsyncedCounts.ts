import { useQuery } from "@tanstack/react-query";
import type { Session, UnsyncedCounts } from "../../shared/domain/session";
import { QUERY_KEYS } from "../../shared/hooks/queryKeys";
import { useRuntime } from "../../shared/hooks/useRuntime";

/**
 * Returns undefined until the counts are read. `session` is counted from its own `syncState`, so the two never
 * disagree, and the cache entry is created with the screen, so it never predates an edit.
 */
export function useUnsyncedCounts({ id, syncState }: Session): UnsyncedCounts | undefined {
  const { historyService } = useRuntime();
  const { data: otherCounts } = useQuery({
    queryKey: [...QUERY_KEYS.history, "otherUnsyncedCounts", id],
    queryFn: () => historyService.countOtherUnsyncedSessions(id),
  });
  return otherCounts && { ...otherCounts, unsyncedCount: otherCounts.unsyncedCount + (syncState === "synced" ? 0 : 1) };
}
