import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/routes";
import { SessionLoader } from "../../shared/components/record/SessionLoader";
import { STEP_KEYS } from "../../shared/domain/enums";
import { useScreenWakeLock } from "../../shared/hooks/useScreenWakeLock";
import { RefocusTapGuard } from "./RefocusTapGuard";
import { StepLayout } from "./StepLayout";

/** One route for all steps. It stays mounted under the summary, so its wake lock lasts for the whole session. */
export function StepScreen({ route }: ScreenProps<"Step">): ReactNode {
  const { t } = useTranslation();
  const { sessionId, stepKey, isReview = false } = route.params;
  const progressLabel = t("steps.progress", {
    stepNumber: STEP_KEYS.indexOf(stepKey) + 1,
    stepCount: STEP_KEYS.length,
  });
  useScreenWakeLock();

  return (
    <RefocusTapGuard>
      <SessionLoader sessionId={sessionId} title={progressLabel}>
        {(session) => (
          <StepLayout
            key={stepKey}
            session={session}
            stepKey={stepKey}
            progressLabel={progressLabel}
            isReview={isReview}
          />
        )}
      </SessionLoader>
    </RefocusTapGuard>
  );
}
