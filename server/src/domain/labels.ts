import type { OutcomeKind, SerialField } from "./annotationSchemas.ts";
import { formatMoney, type CurrencyFormat } from "./money.ts";
import type { Grade, SessionStatus, StepKey } from "./session.ts";

// User-facing wording. It matches the app's English.

export const STEP_LABELS: Record<StepKey, string> = {
  display: "Display",
  touch: "Touch",
  battery: "Battery",
  camera: "Camera",
  audio: "Audio",
  motion: "Motion",
  buttons: "Buttons",
  connectivity: "Connectivity",
};

export const GRADE_LABELS: Record<Grade, string> = { A: "A", B: "B", C: "C", D: "D", parts: "For parts" };

export const SESSION_STATUS_LABELS: Record<SessionStatus, string> = {
  in_progress: "In progress",
  completed: "Completed",
  cancelled: "Cancelled",
};

export const OUTCOME_LABELS: Record<OutcomeKind, string> = {
  purchased: "Purchased",
  declined: "Declined",
  voided: "Voided",
};

/** By evaluation target and lens. */
export const PHOTO_LABELS = {
  host_device: { front: "Front camera", rear: "Rear camera" },
  other_device: { front: "Device front", rear: "Device back" },
};

export function getSerialLabel(field: SerialField, serial: string | null): string {
  if (field === "secondarySerial") return "Second IMEI";
  if (serial === null) return "IMEI or serial";
  return /^\d{14,16}$/.test(serial) ? "IMEI" : "Serial";
}

/** Example: "Grade B" or "For parts". */
export function describeGrade(grade: Grade): string {
  return grade === "parts" ? GRADE_LABELS.parts : `Grade ${grade}`;
}

/** Example: "Purchased for $310.00" or "Declined". */
export function describeOutcome(
  { kind, amountPaid }: { kind: OutcomeKind; amountPaid: number | null },
  format: CurrencyFormat,
): string {
  return amountPaid === null ? OUTCOME_LABELS[kind] : `${OUTCOME_LABELS[kind]} for ${formatMoney(amountPaid, format)}`;
}

/** Example: "45 s", "3 min 12 s" or "2 h 5 min". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const totalMinutes = Math.floor(totalSeconds / 60);
  if (totalMinutes === 0) return `${totalSeconds} s`;
  if (totalMinutes < 60) return `${totalMinutes} min ${totalSeconds % 60} s`;
  return `${Math.floor(totalMinutes / 60)} h ${totalMinutes % 60} min`;
}

/** Joins the non-empty `phrases` with a middle dot. */
export function joinPhrases(phrases: (string | false | null | undefined)[]): string {
  return phrases.filter(Boolean).join(" · ");
}
