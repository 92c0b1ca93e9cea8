import { buildSession } from "../../../test/database/testRepositories";
import { STEP_KEYS, type StepKey } from "./enums";
import { countRecordedSteps, getResumeStepKey, getStep } from "./sessionProgress";

function buildPassedSteps(stepKeys: readonly StepKey[]) {
  return stepKeys.map((stepKey) => ({ ...getStep(buildSession(), stepKey), result: "pass" as const }));
}

test("resumes at the first step without a result", () => {
  expect(getResumeStepKey(buildSession({ steps: buildPassedSteps(["display", "battery"]) }))).toBe("touch");
});

test("resumes at the step that was on screen when the app was terminated", () => {
  expect(getResumeStepKey(buildSession({ steps: buildPassedSteps(STEP_KEYS), activeStepKey: "camera" }))).toBe(
    "camera",
  );
});

test("has no step to resume when all have a result", () => {
  expect(getResumeStepKey(buildSession({ steps: buildPassedSteps(STEP_KEYS) }))).toBeNull();
});

test("does not count a step that has only a note as recorded", () => {
  const steps = [...buildPassedSteps(["display"]), { ...getStep(buildSession(), "touch"), note: "Dead zone" }];
  expect(countRecordedSteps(buildSession({ steps }))).toBe(1);
});
