import { CommonActions } from "@react-navigation/native";
import type { Session } from "../shared/domain/session";
import { getResumeStepKey } from "../shared/domain/sessionProgress";
import type { AppNavigation } from "./routes";

/** Opens the step at which `session` continues, or the summary on top of the last step. */
export function resumeSession(navigation: AppNavigation, session: Session): void {
  const stepKey = getResumeStepKey(session);
  navigation.navigate("Step", { sessionId: session.id, stepKey: stepKey ?? "connectivity" }, { pop: true });
  if (stepKey === null) {
    navigation.navigate("Summary", { sessionId: session.id });
  }
}

/** Replaces the screens of a session that has just finished with its read-only record. */
export function showFinishedSession(navigation: AppNavigation, sessionId: string): void {
  const homeRoutes = navigation
    .getState()
    .routes.slice(0, 1)
    .map(({ key, name }) => ({ key, name }));
  const routes = [...homeRoutes, { name: "SessionDetail", params: { sessionId } }];
  navigation.dispatch(CommonActions.reset({ index: 1, routes }));
}
