import type { AppNavigation } from "../../navigation/routes";
import type { Session } from "../../shared/domain/session";
import { getResumeStepKey } from "../../shared/domain/sessionProgress";

/** Opens the step at which `session` continues, or the summary on top of the last step. */
export function resumeSession(navigation: AppNavigation, session: Session): void {
  const stepKey = getResumeStepKey(session);
  navigation.navigate("Step", { sessionId: session.id, stepKey: stepKey ?? "connectivity" }, { pop: true });
  if (stepKey === null) {
    navigation.navigate("Summary", { sessionId: session.id });
  }
}
