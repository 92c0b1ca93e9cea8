import type { TFunction } from "i18next";
import {
  CONDITION_CHECK_KEYS,
  STEP_KEYS,
  SUB_RESULT_KEYS_BY_STEP,
  type ConditionCheckKey,
  type ConditionResult,
  type Grade,
  type Result,
  type StepKey,
  type SubResult,
} from "../domain/enums";
import { formatMoney } from "../domain/money";
import type { Pairing } from "../domain/pairing";
import type { Photo, Session } from "../domain/session";
import { countResults, getReportingTime, getStep } from "../domain/sessionProgress";
import { formatStoreTime } from "../domain/storeTime";
import { describeReadings } from "./readingDescriptions";

/** Failures first, so that a failed part is never hidden under a step that passed. Null is "Not checked". */
const SUB_RESULT_ORDER = ["fail", "pass", "absent", null] as const;

interface SubResultGroup {
  subResult: SubResult | null;
  /** Such as "Fail: Earpiece". */
  text: string;
}

export interface StepViewModel {
  stepKey: StepKey;
  title: string;
  result: Result | null;
  note: string;
  /** Such as "Charge 76%". */
  readings: string[];
  subResultGroups: SubResultGroup[];
}

interface RecordField {
  key: "recordNumber" | "store" | "technician" | "customerRef" | "started" | "finished" | "method";
  label: string;
  value: string;
}

/** A session's localized texts. Summary, Session detail and the PDF all render it. */
export interface RecordViewModel {
  session: Session;
  serials: string[];
  /** Null unless the session is completed, because the grade of any other session is only a draft. */
  finalGrade: Grade | null;
  offerText: string | null;
  reportingTimeText: string;
  resultCounts: Record<Result, number>;
  steps: StepViewModel[];
  conditionChecks: { key: ConditionCheckKey; result: ConditionResult | null; text: string }[];
  photos: { photo: Photo; title: string }[];
  touchCellMap: string | null;
  /** Only the fields that have a value. */
  fields: RecordField[];
}

function buildSubResultGroups(session: Session, stepKey: StepKey, t: TFunction): SubResultGroup[] {
  const { result, subResults } = getStep(session, stepKey);
  if (result === null && Object.keys(subResults).length === 0) {
    return [];
  }
  const labelKind = stepKey === "buttons" ? "buttonResult" : "subResult";
  return SUB_RESULT_ORDER.flatMap((subResult) => {
    const names = (SUB_RESULT_KEYS_BY_STEP[stepKey] ?? [])
      .filter((key) => (subResults[key] ?? null) === subResult)
      .map((key) => t(`status.subResultName.${key}`));
    const label = subResult === null ? t("status.notChecked") : t(`status.${labelKind}.${subResult}`);
    const text = t("record.labelledValue", { label, value: names.join(t("record.listSeparator")) });
    return names.length === 0 ? [] : [{ subResult, text }];
  });
}

function buildStepViewModel(session: Session, stepKey: StepKey, t: TFunction): StepViewModel {
  const { result, note } = getStep(session, stepKey);
  return {
    stepKey,
    title: t(`status.step.${stepKey}`),
    result,
    note: note.trim(),
    readings: describeReadings(session, stepKey, t),
    subResultGroups: buildSubResultGroups(session, stepKey, t),
  };
}

function describeConditionCheck(key: ConditionCheckKey, result: ConditionResult | null, t: TFunction): string {
  const value = result === null ? t("status.notChecked") : t(`record.condition.${key}.${result}`);
  return t("record.labelledValue", { label: t(`record.condition.${key}.title`), value });
}

export function buildRecordViewModel(
  session: Session,
  { storeName, timeZone }: Pick<Pairing, "storeName" | "timeZone">,
  t: TFunction,
  language: string,
): RecordViewModel {
  const formatTime = (timestamp: string): string => formatStoreTime(timestamp, "dateTime", timeZone, language);
  const getFieldLabel = (key: RecordField["key"]): string =>
    key === "finished" ? t(`status.session.${session.status}`) : t(`record.field.${key}`);
  const fieldValues: [RecordField["key"], string | null | undefined][] = [
    ["recordNumber", session.recordNumber?.toString()],
    ["store", storeName],
    ["technician", session.technicianName],
    ["customerRef", session.customerRef],
    ["started", formatTime(session.startedAt)],
    ["finished", session.completedAt && formatTime(session.completedAt)],
    ["method", t(`record.method.${session.evaluationTarget}`)],
  ];

  return {
    session,
    serials: [session.serial, session.secondarySerial].filter((serial) => serial !== null),
    finalGrade: session.status === "completed" ? session.grade : null,
    offerText: session.offerAmount === null ? null : formatMoney(session.offerAmount, session, language),
    reportingTimeText: formatTime(getReportingTime(session)),
    resultCounts: {
      pass: countResults(session, "pass"),
      fail: countResults(session, "fail"),
      na: countResults(session, "na"),
    },
    steps: STEP_KEYS.map((stepKey) => buildStepViewModel(session, stepKey, t)),
    conditionChecks: CONDITION_CHECK_KEYS.map((key) => {
      const result = session.conditionChecks[key] ?? null;
      return { key, result, text: describeConditionCheck(key, result, t) };
    }),
    photos: session.photos.map((photo) => ({
      photo,
      title: t(`record.photoTitle.${session.evaluationTarget}.${photo.lens}`),
    })),
    touchCellMap: getStep(session, "touch").readings.cellMap ?? null,
    fields: fieldValues.flatMap(([key, value]) => (value ? [{ key, label: getFieldLabel(key), value }] : [])),
  };
}
