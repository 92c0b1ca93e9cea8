import { STEP_KEYS, type Result, type StepKey } from "./enums";
import type { Session, SessionListItem, StepResult, UnsyncedCounts } from "./session";
import { countElapsedDays } from "./storeTime";

/** Returns the step's record, or an empty one when nothing is recorded yet. */
export function getStep<Key extends StepKey>(session: Session, stepKey: Key): StepResult<Key> {
  const recordedStep = session.steps.find((step): step is StepResult<Key> => step.stepKey === stepKey);
  return (
    recordedStep ?? { stepKey, result: null, note: "", subResults: {}, readings: {}, recordedAt: session.startedAt }
  );
}

export function countResults(session: Session, result: Result): number {
  return session.steps.filter((step) => step.result === result).length;
}

export function listUnrecordedStepKeys(session: Session): StepKey[] {
  return STEP_KEYS.filter((stepKey) => getStep(session, stepKey).result === null);
}

export function countRecordedSteps(session: Session): number {
  return STEP_KEYS.length - listUnrecordedStepKeys(session).length;
}

/** Returns the step at which an open session continues, or null when only the summary is left. */
export function getResumeStepKey(session: Session): StepKey | null {
  return session.activeStepKey ?? listUnrecordedStepKeys(session)[0] ?? null;
}

export function getReportingTime(session: Pick<SessionListItem, "startedAt" | "completedAt">): string {
  return session.completedAt ?? session.startedAt;
}

/** Counts the sessions that are reported on the same calendar day as `timestamp` in `timeZone`. */
export function countSessionsOfDay(sessions: SessionListItem[], timestamp: string, timeZone: string): number {
  return sessions.filter((session) => countElapsedDays(getReportingTime(session), timestamp, timeZone) === 0).length;
}

/** Counts every record on this device that the server lacks, whatever its scope. */
export function countAllUnsynced({ unsyncedCount, outOfScopeCount }: UnsyncedCounts): number {
  return unsyncedCount + outOfScopeCount;
}
