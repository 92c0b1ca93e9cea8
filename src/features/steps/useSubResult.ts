import type { StepKey, SubResult, SubResultKey } from "../../shared/domain/enums";
import type { Session } from "../../shared/domain/session";
import { getStep } from "../../shared/domain/sessionProgress";
import { useActionRunner } from "../../shared/hooks/useActionRunner";
import { useRuntime } from "../../shared/hooks/useRuntime";

interface SubResultEditor {
  subResult: SubResult | undefined;
  /** Saves at once, because the power and home buttons send the app to the background. A repeat clears the value. */
  toggleSubResult(value: SubResult): void;
}

export function useSubResult(session: Session, stepKey: StepKey, subResultKey: SubResultKey): SubResultEditor {
  const { sessionService } = useRuntime();
  const runAction = useActionRunner();
  const subResult = getStep(session, stepKey).subResults[subResultKey];

  return {
    subResult,
    toggleSubResult(value) {
      const nextValue = value === subResult ? null : value;
      void runAction(() => sessionService.saveSubResult(session.id, stepKey, subResultKey, nextValue));
    },
  };
}
