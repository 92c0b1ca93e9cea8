import { STEP_LABELS } from "./labels.ts";
import { STEP_RESULTS, type ConditionChecks, type StepKey, type SubResults } from "./session.ts";

interface StepProgress {
  stepKey: StepKey;
  result: (typeof STEP_RESULTS)[number] | null;
}

export const STEP_RESULT_LABELS = { pass: "Pass", fail: "Fail", na: "Not applicable" };
const RESULT_COUNT_LABELS = { pass: "passed", fail: "failed", na: "not applicable" };

const SUB_RESULT_NAMES: Partial<Record<StepKey, Record<string, string>>> = {
  audio: { speaker: "Speaker", earpiece: "Earpiece", microphone: "Microphone" },
  buttons: {
    volumeUp: "Volume up",
    volumeDown: "Volume down",
    power: "Side / power",
    silentSwitch: "Silent switch",
    home: "Home",
  },
};
const SUB_RESULT_LABELS = { fail: "Fail", pass: "Pass", absent: "Absent", unchecked: "Not checked" };
const BUTTON_RESULT_LABELS = { ...SUB_RESULT_LABELS, fail: "Fails", pass: "Works" };

export const CONDITION_LABELS: Record<keyof ConditionChecks, { title: string; pass: string; fail: string }> = {
  activationLock: { title: "Activation lock", pass: "Off", fail: "On" },
  carrierLock: { title: "Carrier lock", pass: "Off", fail: "On" },
  screenGlass: { title: "Screen glass", pass: "Intact", fail: "Damaged" },
  housing: { title: "Housing", pass: "Intact", fail: "Damaged" },
  liquidDamage: { title: "Liquid damage", pass: "None", fail: "Found" },
  batterySwelling: { title: "Battery swelling", pass: "None", fail: "Found" },
};

/** Example: "7 passed, 1 failed". Returns "" when no step has a result. */
export function describeResultCounts(steps: StepProgress[]): string {
  return STEP_RESULTS.flatMap((result) => {
    const stepCount = steps.filter((step) => step.result === result).length;
    return stepCount === 0 ? [] : `${stepCount} ${RESULT_COUNT_LABELS[result]}`;
  }).join(", ");
}

/** Example: "Display, Touch failed". Returns "" for no step. */
export function describeFailedSteps(failedStepKeys: StepKey[]): string {
  return failedStepKeys.length === 0
    ? ""
    : `${failedStepKeys.map((stepKey) => STEP_LABELS[stepKey]).join(", ")} failed`;
}

export function hasSubResults(stepKey: StepKey): boolean {
  return stepKey in SUB_RESULT_NAMES;
}

/** Groups a step's sub-results by value, failures first, as in "Fail: Earpiece". An unknown key is its own name. */
export function describeSubResults(stepKey: StepKey, subResults: SubResults): { text: string; isFailure: boolean }[] {
  const namesByKey = new Map(Object.entries(SUB_RESULT_NAMES[stepKey] ?? {}));
  const keys = [...new Set([...namesByKey.keys(), ...Object.keys(subResults)])];
  const labels = stepKey === "buttons" ? BUTTON_RESULT_LABELS : SUB_RESULT_LABELS;
  return (["fail", "pass", "absent", "unchecked"] as const).flatMap((value) => {
    const names = keys
      .filter((key) => (subResults[key] ?? "unchecked") === value)
      .map((key) => namesByKey.get(key) ?? key);
    return names.length === 0 ? [] : { text: `${labels[value]}: ${names.join(", ")}`, isFailure: value === "fail" };
  });
}
