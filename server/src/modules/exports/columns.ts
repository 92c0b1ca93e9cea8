import { tzOffset } from "@date-fns/tz";
import { MINUTE_MS } from "../../clock.ts";
import { GRADE_LABELS, joinPhrases, OUTCOME_LABELS, SESSION_STATUS_LABELS, STEP_LABELS } from "../../domain/labels.ts";
import { CONDITION_LABELS, describeSubResults, hasSubResults, STEP_RESULT_LABELS } from "../../domain/labelsSteps.ts";
import { CONDITION_CHECK_KEYS, STEP_KEYS, type StepKey } from "../../domain/session.ts";
import { getCurrentSerials, getFinalAssessment } from "../evaluations/currentValues.ts";
import type { ExportRow } from "./rows.ts";

/** A typed value that each format renders in its own way. Null is an empty cell. */
export type Cell =
  | { kind: "text"; value: string }
  | { kind: "amount"; minorUnits: number; currencyExponent: number }
  /** The UTC fields of `localTime` hold the store's local time, because a spreadsheet date has no time zone. */
  | { kind: "day" | "dateTime"; localTime: Date }
  | null;

interface ExportColumn {
  header: string;
  /** In characters. */
  width: number;
  getCell: (row: ExportRow) => Cell;
}

function defineTextColumn(
  header: string,
  width: number,
  getText: (row: ExportRow) => string | null | undefined,
): ExportColumn {
  return {
    header,
    width,
    getCell: (row) => {
      const value = getText(row);
      return value ? { kind: "text", value } : null;
    },
  };
}

function defineAmountColumn(header: string, getAmount: (row: ExportRow) => number | null): ExportColumn {
  return {
    header,
    width: 15,
    getCell: (row) => {
      const minorUnits = getAmount(row);
      return minorUnits === null ? null : { kind: "amount", minorUnits, currencyExponent: row.store.currencyExponent };
    },
  };
}

function defineStepColumns(stepKey: StepKey): ExportColumn[] {
  const findStep = ({ steps }: ExportRow) => steps.find((step) => step.stepKey === stepKey);
  const resultColumn = defineTextColumn(STEP_LABELS[stepKey], 15, (row) => {
    const result = findStep(row)?.result;
    return result && STEP_RESULT_LABELS[result];
  });
  const noteColumn = defineTextColumn(`${STEP_LABELS[stepKey]} note`, 30, (row) => findStep(row)?.note);
  if (!hasSubResults(stepKey)) return [resultColumn, noteColumn];

  const subResultColumn = defineTextColumn(`${STEP_LABELS[stepKey]} details`, 44, (row) => {
    const step = findStep(row);
    return step && joinPhrases(describeSubResults(stepKey, step.subResults).map(({ text }) => text));
  });
  return [resultColumn, subResultColumn, noteColumn];
}

function getEvaluationDateCell({ session: { reportingTime }, store }: ExportRow): Cell {
  const localTime = new Date(reportingTime.getTime() + tzOffset(store.timeZone, reportingTime) * MINUTE_MS);
  // A spreadsheet would round 23:59:59.600 into the next day.
  localTime.setUTCMilliseconds(0);
  return { kind: "dateTime", localTime };
}

function getPurchaseDateCell({ session: { purchaseDate } }: ExportRow): Cell {
  return purchaseDate === null ? null : { kind: "day", localTime: new Date(purchaseDate) };
}

export const EXPORT_COLUMNS: ExportColumn[] = [
  defineTextColumn("Record no.", 13, ({ session }) => String(session.recordNumber)),
  defineTextColumn("Store", 24, ({ store }) => store.name),
  { header: "Evaluation date", width: 18, getCell: getEvaluationDateCell },
  defineTextColumn("Time zone", 19, ({ store }) => store.timeZone),
  defineTextColumn("Status", 12, ({ session }) => SESSION_STATUS_LABELS[session.status]),
  defineTextColumn("Technician", 20, ({ session }) => session.technicianName),
  defineTextColumn("Model", 26, ({ session }) => session.deviceLabel),
  defineTextColumn("IMEI or serial", 20, ({ session }) => getCurrentSerials(session).serial),
  defineTextColumn("Second IMEI", 20, ({ session }) => getCurrentSerials(session).secondarySerial),
  defineTextColumn("Reference", 14, ({ session }) => session.customerRef),
  defineTextColumn("Grade", 10, ({ session }) => {
    const { grade } = getFinalAssessment(session);
    return grade && GRADE_LABELS[grade];
  }),
  defineTextColumn("Currency", 12, ({ session }) => session.currency),
  defineAmountColumn("Offer", ({ session }) => getFinalAssessment(session).offerAmount),
  defineTextColumn("Outcome", 12, ({ session }) => session.outcome && OUTCOME_LABELS[session.outcome]),
  defineAmountColumn("Amount paid", ({ session }) => session.amountPaid),
  { header: "Purchase date", width: 16, getCell: getPurchaseDateCell },
  defineTextColumn("Failed steps", 22, ({ session }) =>
    session.failedStepKeys.map((stepKey) => STEP_LABELS[stepKey]).join(", "),
  ),
  ...STEP_KEYS.flatMap(defineStepColumns),
  ...CONDITION_CHECK_KEYS.map((checkKey) =>
    defineTextColumn(CONDITION_LABELS[checkKey].title, 18, ({ session }) => {
      const result = session.conditionChecks[checkKey];
      return result && CONDITION_LABELS[checkKey][result];
    }),
  ),
  defineTextColumn("Cancel reason", 30, ({ session }) => session.cancelReason),
  defineTextColumn("Void reason", 30, ({ voidReason }) => voidReason),
  defineTextColumn("Record ID", 38, ({ session }) => session.id),
];
