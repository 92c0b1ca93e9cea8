import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Session } from "../domain/session";
import { QUERY_KEYS } from "./queryKeys";
import { useRuntime } from "./useRuntime";

/** The data is null when the session is not stored on this device. */
export function useSession(sessionId: string): UseQueryResult<Session | null> {
  const { sessionService } = useRuntime();
  return useQuery({
    queryKey: [...QUERY_KEYS.session, sessionId],
    queryFn: () => sessionService.findSession(sessionId),
  });
}
