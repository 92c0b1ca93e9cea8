import { faker } from "@faker-js/faker/locale/base";
import { addMilliseconds } from "../../src/clock.ts";
import { isSuspectImei } from "../../src/domain/serial.ts";
import { LENSES, STEP_KEYS, type Grade, type StepKey } from "../../src/domain/session.ts";
import type { SessionDocument, StepResult } from "../../src/modules/sessions/schemas.ts";
import { DEFECTS, GRADE_PRICE_FACTORS, MODELS, PASSING_STEPS } from "./catalog.ts";

/** Reserved for test devices, so a sample IMEI belongs to no real phone. */
const TEST_IMEI_PREFIX = "0044";
/** Indexed by the number of failed steps. */
const GRADE_CHOICES: Grade[][] = [
  ["A", "A", "B", "B", "B"],
  ["B", "C", "C", "C", "D"],
  ["D", "D", "parts"],
];

export function generateImei(): string {
  for (;;) {
    const imei = TEST_IMEI_PREFIX + faker.string.numeric(11);
    if (!isSuspectImei(imei)) return imei;
  }
}

function generateStep(stepKey: StepKey, recordedAt: string): StepResult {
  const { readings, subResults } = PASSING_STEPS[stepKey];
  const defect = DEFECTS.find((entry) => entry.stepKey === stepKey && faker.datatype.boolean(entry.probability));
  return {
    stepKey,
    result: defect ? "fail" : "pass",
    note: defect?.note ?? "",
    subResults: { ...subResults, ...defect?.subResults },
    readings: {
      ...(stepKey === "battery" && { levelPercent: faker.number.int({ min: 12, max: 96 }) }),
      ...readings,
      ...defect?.readings,
    },
    recordedAt,
  };
}

/** Returns a completed evaluation in USD whose grade follows its failed steps, and whose offer follows its grade. */
export function generateDocument(
  { storeId, technicianName }: Pick<SessionDocument, "storeId" | "technicianName">,
  completedAt: Date,
  model = faker.helpers.weightedArrayElement(MODELS),
): SessionDocument {
  const stepDurationMs = faker.number.int({ min: 16_000, max: 36_000 });
  const getStepTime = (index: number) =>
    addMilliseconds(completedAt, (index - STEP_KEYS.length) * stepDurationMs).toISOString();
  const steps = STEP_KEYS.map((stepKey, index) => generateStep(stepKey, getStepTime(index)));
  const failureCount = steps.filter(({ result }) => result === "fail").length;
  const grade = faker.helpers.arrayElement<Grade>(GRADE_CHOICES[failureCount] ?? ["parts"]);
  const cosmeticResult = grade === "D" || grade === "parts" ? "fail" : "pass";
  return {
    id: faker.string.uuid(),
    storeId,
    deviceId: faker.string.uuid(),
    revision: faker.number.int({ min: 18, max: 40 }),
    technicianName,
    deviceLabel: model.label,
    evaluationTarget: "host_device",
    serial: generateImei(),
    secondarySerial: faker.datatype.boolean(0.25) ? generateImei() : null,
    customerRef: faker.datatype.boolean(0.6) ? `00${faker.string.numeric(4)}` : null,
    status: "completed",
    cancelReason: null,
    grade,
    offerAmount: Math.round((model.listPrice * GRADE_PRICE_FACTORS[grade]) / 5) * 500,
    currency: "USD",
    conditionChecks: {
      activationLock: "pass",
      carrierLock: faker.datatype.boolean(0.1) ? "fail" : "pass",
      screenGlass: cosmeticResult,
      housing: cosmeticResult,
    },
    startedAt: getStepTime(-1),
    completedAt: completedAt.toISOString(),
    updatedAt: completedAt.toISOString(),
    steps,
    photos: LENSES.map((lens) => ({
      id: faker.string.uuid(),
      lens,
      takenAt: getStepTime(STEP_KEYS.indexOf("camera")),
    })),
  };
}

/** Returns `document` as it was before its Camera step. */
export function truncateDocument(document: SessionDocument): SessionDocument {
  const steps = document.steps.slice(0, faker.number.int({ min: 1, max: STEP_KEYS.indexOf("camera") }));
  return {
    ...document,
    status: "in_progress",
    grade: null,
    offerAmount: null,
    conditionChecks: {},
    completedAt: null,
    steps,
    photos: [],
  };
}
