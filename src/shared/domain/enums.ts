export const STEP_KEYS = [
  "display",
  "touch",
  "battery",
  "camera",
  "audio",
  "motion",
  "buttons",
  "connectivity",
] as const;
export type StepKey = (typeof STEP_KEYS)[number];

export const RESULTS = ["pass", "fail", "na"] as const;
export type Result = (typeof RESULTS)[number];

export const AUDIO_SUB_RESULT_KEYS = ["speaker", "earpiece", "microphone"] as const;
export const BUTTON_SUB_RESULT_KEYS = ["volumeUp", "volumeDown", "power", "silentSwitch", "home"] as const;
export type SubResultKey = (typeof AUDIO_SUB_RESULT_KEYS | typeof BUTTON_SUB_RESULT_KEYS)[number];

export const SUB_RESULTS = ["pass", "fail", "absent"] as const;
export type SubResult = (typeof SUB_RESULTS)[number];

export const CONDITION_CHECK_KEYS = [
  "activationLock",
  "carrierLock",
  "screenGlass",
  "housing",
  "liquidDamage",
  "batterySwelling",
] as const;
export type ConditionCheckKey = (typeof CONDITION_CHECK_KEYS)[number];
export type ConditionResult = "pass" | "fail";

export const GRADES = ["A", "B", "C", "D", "parts"] as const;
export type Grade = (typeof GRADES)[number];

export const LENSES = ["front", "rear"] as const;
export type Lens = (typeof LENSES)[number];

export type SessionStatus = "in_progress" | "completed" | "cancelled";
export type SyncState = "local" | "pending" | "synced" | "failed";
export type EvaluationTarget = "host_device" | "other_device";
export type PairingKind = "customer_device" | "store_unit";

export const SUB_RESULT_KEYS_BY_STEP: Partial<Record<StepKey, readonly SubResultKey[]>> = {
  audio: AUDIO_SUB_RESULT_KEYS,
  buttons: BUTTON_SUB_RESULT_KEYS,
};
