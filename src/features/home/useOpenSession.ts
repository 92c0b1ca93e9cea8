import { useQuery } from "@tanstack/react-query";
import type { Session } from "../../shared/domain/session";
import { QUERY_KEYS } from "../../shared/hooks/queryKeys";
import { useRuntime } from "../../shared/hooks/useRuntime";
import { useIsEditingSession } from "./useIsEditingSession";

/** Returns null when no session is open, and undefined until that is known. */
export function useOpenSession(): Session | null | undefined {
  const { sessionService } = useRuntime();
  return useQuery({
    queryKey: [...QUERY_KEYS.history, "open"],
    queryFn: sessionService.findOpenSession,
    enabled: !useIsEditingSession(),
  }).data;
}
