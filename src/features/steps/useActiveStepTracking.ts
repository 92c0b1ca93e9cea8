import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import type { StepKey } from "../../shared/domain/enums";
import { useRuntime } from "../../shared/hooks/useRuntime";

/** Saves which step is on screen, because iOS terminates the app when a permission changes in Settings. */
export function useActiveStepTracking(sessionId: string, stepKey: StepKey): void {
  const { sessionService } = useRuntime();

  useFocusEffect(
    useCallback(() => {
      // If the write fails, the session resumes at its first step without a result.
      const saveActiveStep = (activeStepKey: StepKey | null): void =>
        void Promise.allSettled([sessionService.saveDraft(sessionId, { activeStepKey })]);
      saveActiveStep(stepKey);
      return () => saveActiveStep(null);
    }, [sessionId, sessionService, stepKey]),
  );
}
