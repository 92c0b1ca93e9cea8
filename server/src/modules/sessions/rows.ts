import type { sessions, stepResults } from "../../db/schema/sessions.ts";
import { STEP_KEYS } from "../../domain/session.ts";
import type { AuthenticatedPairing } from "../pairing/authentication.ts";
import { hashDocument } from "./contentHash.ts";
import { resolveReportingTime } from "./reportingTime.ts";
import { countRecordedSteps } from "./rules.ts";
import type { SessionDocument } from "./schemas.ts";

export interface SessionUpload {
  document: SessionDocument;
  pairing: Pick<AuthenticatedPairing, "id" | "organizationId" | "storeId" | "deviceId" | "firstPairedAt">;
  receivedAt: Date;
}

/** Returns the columns that each revision replaces. `firstReceivedAt` is when the session's first revision arrived. */
export function buildRevisionColumns(
  { document, pairing, receivedAt }: SessionUpload,
  firstReceivedAt: Date,
): Omit<
  typeof sessions.$inferInsert,
  "id" | "organizationId" | "storeId" | "deviceId" | "recordNumber" | "receivedAt"
> {
  const startedAt = new Date(document.startedAt);
  const completedAt = document.completedAt === null ? null : new Date(document.completedAt);
  return {
    pairingId: pairing.id,
    revision: document.revision,
    contentHash: hashDocument(document),
    technicianName: document.technicianName,
    deviceLabel: document.deviceLabel,
    evaluationTarget: document.evaluationTarget,
    serial: document.serial,
    secondarySerial: document.secondarySerial,
    customerRef: document.customerRef,
    status: document.status,
    cancelReason: document.cancelReason,
    grade: document.grade,
    offerAmount: document.offerAmount,
    currency: document.currency,
    conditionChecks: document.conditionChecks,
    recordedStepCount: countRecordedSteps(document),
    failedStepKeys: STEP_KEYS.filter((stepKey) =>
      document.steps.some((step) => step.stepKey === stepKey && step.result === "fail"),
    ),
    startedAt,
    completedAt,
    updatedAt: new Date(document.updatedAt),
    lastReceivedAt: receivedAt,
    // startedAt arrived with the first revision, and completedAt with this one.
    ...(completedAt
      ? resolveReportingTime(completedAt, pairing.firstPairedAt, receivedAt)
      : resolveReportingTime(startedAt, pairing.firstPairedAt, firstReceivedAt)),
  };
}

export function buildStepRows({ id, steps }: SessionDocument): (typeof stepResults.$inferInsert)[] {
  return steps.map((step) => ({ ...step, sessionId: id, recordedAt: new Date(step.recordedAt) }));
}
