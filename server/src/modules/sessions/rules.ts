import { STEP_KEYS } from "../../domain/session.ts";
import { createValidationError, type FieldError } from "../../http/errors.ts";
import { isSameId } from "../../http/schemas.ts";
import type { AuthenticatedPairing } from "../pairing/authentication.ts";
import { READINGS_SCHEMAS } from "./readings.ts";
import type { SessionDocument, StepResult } from "./schemas.ts";

function checkRule(isSatisfied: boolean, field: string, message: string): FieldError[] {
  return isSatisfied ? [] : [{ field, message }];
}

function areDistinct(values: string[]): boolean {
  return new Set(values).size === values.length;
}

function checkIdentity(document: SessionDocument, sessionId: string, pairing: AuthenticatedPairing): FieldError[] {
  return [
    ...checkRule(isSameId(document.id, sessionId), "id", "must match the path"),
    ...checkRule(isSameId(document.storeId, pairing.storeId), "storeId", "must match the pairing"),
    ...checkRule(isSameId(document.deviceId, pairing.deviceId), "deviceId", "must match the pairing"),
    ...checkRule(document.currency === pairing.currency, "currency", `must be the store's, ${pairing.currency}`),
  ];
}

function checkUniqueness({ steps, photos }: SessionDocument): FieldError[] {
  return [
    ...checkRule(areDistinct(steps.map((step) => step.stepKey)), "steps", "must not repeat a stepKey"),
    ...checkRule(areDistinct(photos.map((photo) => photo.lens)), "photos", "must have at most one for each lens"),
    ...checkRule(areDistinct(photos.map((photo) => photo.id.toLowerCase())), "photos", "must not repeat an id"),
  ];
}

function checkStep({ stepKey, result, note, readings }: StepResult, index: number): FieldError[] {
  const readingIssues = READINGS_SCHEMAS[stepKey].safeParse(readings).error?.issues ?? [];
  return [
    ...checkRule(result !== "na" || note.trim() !== "", `steps.${index}.note`, 'is required when result is "na"'),
    ...readingIssues.map(({ path, message }) => ({ field: `steps.${index}.readings.${path.join(".")}`, message })),
  ];
}

function checkStatus(document: SessionDocument): FieldError[] {
  const message = `is required when status is "${document.status}"`;
  switch (document.status) {
    case "in_progress":
      return [];
    case "cancelled":
      return checkRule(Boolean(document.cancelReason?.trim()), "cancelReason", message);
    case "completed":
      return [
        ...checkRule(countRecordedSteps(document) === STEP_KEYS.length, "steps", `a result for each step ${message}`),
        ...checkRule(document.grade !== null, "grade", message),
        ...checkRule(document.offerAmount !== null, "offerAmount", message),
        ...checkRule(document.completedAt !== null, "completedAt", message),
      ];
  }
}

export function countRecordedSteps(document: SessionDocument): number {
  return document.steps.filter((step) => step.result !== null).length;
}

/** Checks the rules that span several fields, the path's `sessionId` or the pairing. Throws 400 validation_failed. */
export function assertDocumentRules(document: SessionDocument, sessionId: string, pairing: AuthenticatedPairing): void {
  const fieldErrors = [
    ...checkIdentity(document, sessionId, pairing),
    ...checkUniqueness(document),
    ...document.steps.flatMap(checkStep),
    ...checkStatus(document),
  ];
  if (fieldErrors.length > 0) throw createValidationError(fieldErrors);
}
