import type { TFunction } from "i18next";
import { STEP_KEYS } from "../../shared/domain/enums";
import type { Session } from "../../shared/domain/session";
import { countRecordedSteps, getResumeStepKey } from "../../shared/domain/sessionProgress";

type ProgressValues = { deviceLabel: string; recordedCount: number; stepCount: number; nextTitle: string };

/** Returns the placeholder values of the texts that describe an open session. */
export function getProgressValues(session: Session, t: TFunction): ProgressValues {
  const stepKey = getResumeStepKey(session);
  return {
    deviceLabel: session.deviceLabel,
    recordedCount: countRecordedSteps(session),
    stepCount: STEP_KEYS.length,
    nextTitle: stepKey === null ? t("summary.title") : t(`status.step.${stepKey}`),
  };
}
