import { useInfiniteQuery } from "@tanstack/react-query";
import type { Session } from "../domain/session";
import { QUERY_KEYS } from "./queryKeys";
import { useIsConnected } from "./useIsConnected";
import { usePairing } from "./usePairing";
import { useRuntime } from "./useRuntime";

const NO_SESSIONS: Session[] = [];
const FIRST_PAGE_CURSOR = "";

export interface RemoteSessions {
  sessions: Session[];
  isLoading: boolean;
  hasFailed: boolean;
  hasOlderSessions: boolean;
  loadOlderSessions(): Promise<void>;
}

/** This device's records that only the server has, as after a reinstall. They are held in memory only. */
export function useRemoteSessions(): RemoteSessions {
  const { historyService } = useRuntime();
  const { storeId, pairedAt, isRevoked } = usePairing();
  const isAvailable = useIsConnected() && !isRevoked;
  const { data, isFetching, isError, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [...QUERY_KEYS.remote, "sessions", storeId, pairedAt],
    queryFn: ({ pageParam }) => historyService.listRemoteOnlySessions(pageParam || undefined),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    enabled: isAvailable,
  });

  /** Continues past the pages whose records are all stored locally. */
  async function loadOlderSessions(): Promise<void> {
    const result = await fetchNextPage({ cancelRefetch: false });
    if (result.isSuccess && result.hasNextPage && result.data.length === data?.length) {
      await loadOlderSessions();
    }
  }

  return {
    sessions: data ?? NO_SESSIONS,
    isLoading: isFetching,
    hasFailed: isAvailable && isError,
    hasOlderSessions: isAvailable && hasNextPage,
    loadOlderSessions,
  };
}
