/** In the order in which the technician performs the steps. */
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
export const STEP_RESULTS = ["pass", "fail", "na"] as const;
export const SUB_RESULTS = ["pass", "fail", "absent"] as const;
export const SESSION_STATUSES = ["in_progress", "completed", "cancelled"] as const;
export const GRADES = ["A", "B", "C", "D", "parts"] as const;
export const EVALUATION_TARGETS = ["host_device", "other_device"] as const;
export const CONDITION_CHECK_KEYS = [
  "activationLock",
  "carrierLock",
  "screenGlass",
  "housing",
  "liquidDamage",
  "batterySwelling",
] as const;
export const CONDITION_RESULTS = ["pass", "fail"] as const;
export const LENSES = ["front", "rear"] as const;

export type StepKey = (typeof STEP_KEYS)[number];
export type SessionStatus = (typeof SESSION_STATUSES)[number];
export type Grade = (typeof GRADES)[number];
export type SubResults = Record<string, (typeof SUB_RESULTS)[number]>;
export type Readings = Record<string, string | number | boolean>;
export type ConditionChecks = Partial<
  Record<(typeof CONDITION_CHECK_KEYS)[number], (typeof CONDITION_RESULTS)[number]>
>;
