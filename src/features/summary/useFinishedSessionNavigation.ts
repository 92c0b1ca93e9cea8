import { CommonActions } from "@react-navigation/native";
import { useAppNavigation } from "../../navigation/routes";
import { QUERY_KEYS } from "../../shared/hooks/queryKeys";
import { useRuntime } from "../../shared/hooks/useRuntime";

/** Returns a function that replaces the screens of a session that has just finished with its read-only record. */
export function useFinishedSessionNavigation(sessionId: string): () => Promise<void> {
  const navigation = useAppNavigation();
  const { queryClient, sessionService, syncEngine } = useRuntime();

  return async function showFinishedSession() {
    // No edit can follow, so the upload skips the debounce.
    void syncEngine.syncNow();
    // The cache may still hold the previous revision, which the record screen would announce as synced.
    queryClient.setQueryData([...QUERY_KEYS.session, sessionId], await sessionService.findSession(sessionId));
    const homeRoute = { name: "Home", key: navigation.getState().routes[0]?.key };
    const routes = [homeRoute, { name: "SessionDetail", params: { sessionId, isNewlyFinished: true } }];
    navigation.dispatch(CommonActions.reset({ index: 1, routes }));
  };
}
