import { AppError } from "./appError";
import type { ConditionCheckKey, ConditionResult, Result, StepKey, SubResult, SubResultKey } from "./enums";
import { cancellationSchema, deviceDetailsSchema, noteSchema, type DeviceDetailsInput } from "./inputSchemas";
import { parseOffer } from "./money";
import type { DeviceDetails, Photo, Session, SessionContent, SessionDraft, StepResult } from "./session";
import { getStep, listUnrecordedStepKeys } from "./sessionProgress";
import { isBlank } from "./text";

/** The fields that one edit replaces. */
export type SessionEdit = Partial<SessionContent & SessionDraft>;

export interface StepInput {
  result?: Result;
  note?: string;
}

function setOrDeleteEntry<Key extends string, Value>(
  entries: Partial<Record<Key, Value>>,
  key: Key,
  value: Value | null,
): Partial<Record<Key, Value>> {
  const updatedEntries = { ...entries };
  if (value === null) {
    delete updatedEntries[key];
  } else {
    updatedEntries[key] = value;
  }
  return updatedEntries;
}

export function parseDeviceDetails(input: DeviceDetailsInput): DeviceDetails {
  const { technicianName, deviceLabel, serial, secondarySerial, customerRef } = deviceDetailsSchema.validateSync(input);
  // A serial typed only into the second field is the device's one serial.
  const serials = [serial, secondarySerial].filter((value) => value !== "");
  return {
    technicianName,
    deviceLabel,
    serial: serials[0] ?? null,
    secondarySerial: serials[1] ?? null,
    customerRef: customerRef === "" ? null : customerRef,
  };
}

export function applyStepInput(step: StepResult, input: StepInput): StepResult {
  const note = noteSchema.validateSync(input.note ?? step.note);
  if (input.result === "na" && isBlank(note)) {
    throw new AppError("note_required", `Cannot set step "${step.stepKey}" to "na": note is blank`);
  }
  const result = input.result ?? step.result;
  return { ...step, note, result: result === "na" && isBlank(note) ? null : result };
}

export function applySubResult(step: StepResult, key: SubResultKey, subResult: SubResult | null): StepResult {
  return { ...step, subResults: setOrDeleteEntry(step.subResults, key, subResult) };
}

export function buildStepEdit(session: Session, step: StepResult, recordedAt: string): SessionEdit {
  const otherSteps = session.steps.filter(({ stepKey }) => stepKey !== step.stepKey);
  return { steps: [...otherSteps, { ...step, recordedAt }] };
}

/** Returns null when `readings` adds nothing, or describes the host while another device is evaluated. */
export function buildReadingsEdit(
  session: Session,
  stepKey: StepKey,
  readings: StepResult["readings"],
  recordedAt: string,
): SessionEdit | null {
  const step = getStep(session, stepKey);
  // Faulty hardware can report NaN or Infinity. JSON turns both into null, which the server refuses.
  const validEntries = Object.entries(readings).filter(
    ([, value]) => typeof value !== "number" || Number.isFinite(value),
  );
  const mergedReadings = { ...step.readings, ...Object.fromEntries(validEntries) };
  const isUnchanged = JSON.stringify(mergedReadings) === JSON.stringify(step.readings);
  if (isUnchanged || session.evaluationTarget === "other_device") {
    return null;
  }
  return buildStepEdit(session, { ...step, readings: mergedReadings }, recordedAt);
}

export function buildConditionEdit(
  session: Session,
  key: ConditionCheckKey,
  result: ConditionResult | null,
): SessionEdit {
  return { conditionChecks: setOrDeleteEntry(session.conditionChecks, key, result) };
}

/** Adds `photo`, replacing the earlier photo of its lens. */
export function buildPhotoEdit(session: Session, photo: Photo): SessionEdit {
  return {
    photos: [...session.photos.filter(({ lens }) => lens !== photo.lens), photo],
    droppedPhotoLenses: session.droppedPhotoLenses.filter((lens) => lens !== photo.lens),
  };
}

/** Returns null when retakes have already replaced all of `photoIds`. */
export function buildPhotoRemovalEdit(session: Session, photoIds: string[]): SessionEdit | null {
  const droppedPhotos = session.photos.filter(({ id }) => photoIds.includes(id));
  if (droppedPhotos.length === 0) {
    return null;
  }
  return {
    photos: session.photos.filter((photo) => !droppedPhotos.includes(photo)),
    droppedPhotoLenses: [...session.droppedPhotoLenses, ...droppedPhotos.map(({ lens }) => lens)],
  };
}

export function buildCompletionEdit(session: Session, completedAt: string): SessionEdit {
  const unrecordedStepKeys = listUnrecordedStepKeys(session);
  const offer = parseOffer(session.offerText, session);
  if (unrecordedStepKeys.length > 0 || session.grade === null || offer.error !== null) {
    throw new AppError(
      "session_incomplete",
      `Cannot complete session ${session.id}: unrecorded steps [${unrecordedStepKeys.join(", ")}], ` +
        `grade ${session.grade}, offer error ${offer.error}`,
    );
  }
  return { status: "completed", offerAmount: offer.amount, completedAt };
}

export function buildCancellationEdit(reason: string, completedAt: string): SessionEdit {
  const { cancelReason } = cancellationSchema.validateSync({ cancelReason: reason });
  return { status: "cancelled", cancelReason, grade: null, completedAt };
}
