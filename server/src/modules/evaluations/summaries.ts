import type { SessionRow } from "../../db/schema/sessions.ts";
import type { PermittedStore } from "../auth/actor.ts";
import { getCurrentSerials, getFinalAssessment } from "./currentValues.ts";
import type { EvaluationSummary, StaffSummary } from "./schemas.ts";

export function buildEvaluationSummary(session: SessionRow): EvaluationSummary {
  const { id, recordNumber, deviceLabel, technicianName, status, outcome } = session;
  const { grade } = getFinalAssessment(session);
  const reportingTime = session.reportingTime.toISOString();
  return { id, recordNumber, deviceLabel, technicianName, status, grade, outcome, reportingTime };
}

/** Adds the identifiers and amounts, which Counter must not receive. */
export function buildStaffSummary(session: SessionRow, store: PermittedStore): StaffSummary {
  const { customerRef, failedStepKeys, amountPaid, purchaseDate } = session;
  return {
    ...buildEvaluationSummary(session),
    ...getCurrentSerials(session),
    ...getFinalAssessment(session),
    store,
    customerRef,
    failedStepKeys,
    amountPaid,
    purchaseDate,
  };
}
