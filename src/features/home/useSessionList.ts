import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import type { SessionListItem } from "../../shared/domain/session";
import { matchesSearchTerms, parseSearchTerms } from "../../shared/domain/sessionSearch";
import { QUERY_KEYS } from "../../shared/hooks/queryKeys";
import { useRemoteSessions, type RemoteSessions } from "../../shared/hooks/useRemoteSessions";
import { useRuntime } from "../../shared/hooks/useRuntime";
import { useIsEditingSession } from "./useIsEditingSession";

export interface SessionList {
  status: "pending" | "error" | "success";
  sessions: SessionListItem[];
  /** Null while more local pages follow. */
  remote: RemoteSessions | null;
  loadNextPage(): void;
  reloadList(): void;
}

/** The local records, newest first, followed by the older ones that only the server has. */
export function useSessionList(searchQuery: string): SessionList {
  const { historyService } = useRuntime();
  const searchTerms = parseSearchTerms(searchQuery);
  const remote = useRemoteSessions();
  const { data, status, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [...QUERY_KEYS.history, "list", searchTerms],
    queryFn: ({ pageParam }: { pageParam: number | null }) => historyService.listLocalSessions(searchTerms, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: !useIsEditingSession(),
  });
  const localSessions = data?.pages.flatMap((page) => page.items) ?? [];
  const remoteSessions = hasNextPage
    ? []
    : remote.sessions.filter((session) => matchesSearchTerms(session, searchTerms));

  return {
    status,
    sessions: [...localSessions, ...remoteSessions],
    remote: hasNextPage ? null : remote,
    loadNextPage() {
      if (hasNextPage) {
        void fetchNextPage({ cancelRefetch: false });
      }
    },
    reloadList: () => void refetch(),
  };
}
