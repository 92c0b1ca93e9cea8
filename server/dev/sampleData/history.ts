import { faker } from "@faker-js/faker/locale/base";
import { addMilliseconds, MINUTE_MS } from "../../src/clock.ts";
import type { OutcomeInput } from "../../src/domain/annotationSchemas.ts";
import { addDays, getDayStart, getStoreDay } from "../../src/domain/storeTime.ts";
import type { SessionDocument } from "../../src/modules/sessions/schemas.ts";
import { CANCEL_REASONS, COMMENTS, MODELS } from "./catalog.ts";
import { generateDocument, generateImei, truncateDocument } from "./documents.ts";

export interface StoreProfile {
  id: string;
  timeZone: string;
  technicianNames: string[];
  meanDailyCount: number;
}

export interface SampleEvaluation {
  document: SessionDocument;
  outcome?: OutcomeInput;
  comment?: string;
  correctedSerial?: string;
  isRearPhotoMissing?: boolean;
}

/** Relative volume, from Sunday to Saturday. */
const WEEKDAY_FACTORS = [0.6, 0.85, 0.8, 0.9, 1, 1.25, 1.6];
const OPENING_MINUTES = { min: 9 * 60 + 10, max: 19 * 60 };

function buildPurchase(document: SessionDocument, surcharge = 0): SampleEvaluation {
  return { document, outcome: { kind: "purchased", amountPaid: (document.offerAmount ?? 0) + surcharge } };
}

const SCENARIOS = {
  purchased: (document) => buildPurchase(document),
  negotiated: (document) => ({ ...buildPurchase(document, 1000), comment: "Matched a competitor's written quote." }),
  commented: (document) => ({ ...buildPurchase(document), comment: faker.helpers.arrayElement(COMMENTS) }),
  declined: (document) => ({ document, outcome: { kind: "declined" } }),
  voided: (document) => ({ document, outcome: { kind: "voided", reason: "Entered under the wrong model." } }),
  cancelled: (document) => ({
    document: {
      ...truncateDocument(document),
      status: "cancelled",
      cancelReason: faker.helpers.arrayElement(CANCEL_REASONS),
      completedAt: document.completedAt,
    },
  }),
  correctedSerial: (document) => ({ ...buildPurchase({ ...document, serial: null }), correctedSerial: generateImei() }),
  missingSerial: (document) => buildPurchase({ ...document, serial: null, secondarySerial: null }),
  missingPhoto: (document) => ({ ...buildPurchase(document), isRearPhotoMissing: true }),
  noOutcome: (document) => ({ document }),
  inProgress: (document) => ({ document: truncateDocument(document) }),
} satisfies Record<string, (document: SessionDocument) => SampleEvaluation>;

type ScenarioName = keyof typeof SCENARIOS;

interface Visit {
  time: Date;
  scenarioName: ScenarioName;
  /** Brings back the phone of an earlier declined offer. */
  isRepeat?: boolean;
}

const SCENARIO_WEIGHTS: { weight: number; value: ScenarioName }[] = [
  { weight: 60, value: "purchased" },
  { weight: 5, value: "negotiated" },
  { weight: 5, value: "commented" },
  { weight: 21, value: "declined" },
  { weight: 1, value: "voided" },
  { weight: 5, value: "cancelled" },
  { weight: 0.7, value: "correctedSerial" },
  { weight: 1.2, value: "missingSerial" },
  { weight: 0.8, value: "missingPhoto" },
  { weight: 2, value: "noOutcome" },
  { weight: 1, value: "inProgress" },
];

/** The latest visits cover each state of the Counter and of "Needs attention", at any hour of the first start. */
const LATEST_VISITS: (Omit<Visit, "time"> & { ageMinutes: number })[] = [
  { ageMinutes: 95, scenarioName: "inProgress" },
  { ageMinutes: 48, scenarioName: "missingSerial" },
  { ageMinutes: 26, scenarioName: "missingPhoto" },
  { ageMinutes: 7, scenarioName: "noOutcome", isRepeat: true },
  { ageMinutes: 0, scenarioName: "inProgress" },
];

function generateDayVisits({ timeZone, meanDailyCount }: StoreProfile, day: string): Visit[] {
  const weekdayFactor = WEEKDAY_FACTORS[new Date(day).getUTCDay()] ?? 1;
  const visitCount = Math.round(meanDailyCount * weekdayFactor * faker.number.float({ min: 0.8, max: 1.2 }));
  const dayStart = getDayStart(day, timeZone);
  return Array.from({ length: visitCount }, () => ({
    time: addMilliseconds(dayStart, faker.number.float(OPENING_MINUTES) * MINUTE_MS),
    scenarioName: faker.helpers.weightedArrayElement(SCENARIO_WEIGHTS),
    isRepeat: faker.datatype.boolean(0.05),
  }));
}

/** Returns the store's evaluations of the `dayCount` days up to `now`, oldest first. */
export function generateHistory(store: StoreProfile, dayCount: number, now: Date): SampleEvaluation[] {
  const today = getStoreDay(now, store.timeZone);
  const visits = Array.from({ length: dayCount }, (_, index) => generateDayVisits(store, addDays(today, -index)))
    .flat()
    .concat(LATEST_VISITS.map((visit) => ({ ...visit, time: addMilliseconds(now, -visit.ageMinutes * MINUTE_MS) })))
    .filter(({ time }) => time <= now)
    .sort((first, second) => first.time.getTime() - second.time.getTime());

  const evaluations: SampleEvaluation[] = [];
  const declinedDocuments: SessionDocument[] = [];
  for (const { time, scenarioName, isRepeat } of visits) {
    const previous = isRepeat ? declinedDocuments.shift() : undefined;
    const model = MODELS.find(({ value }) => value.label === previous?.deviceLabel)?.value;
    const technicianName = faker.helpers.arrayElement(store.technicianNames);
    const document = {
      ...generateDocument({ storeId: store.id, technicianName }, time, model),
      ...(previous && { serial: previous.serial, secondarySerial: previous.secondarySerial }),
    };
    if (scenarioName === "declined") declinedDocuments.push(document);
    evaluations.push(SCENARIOS[scenarioName](document));
  }
  return evaluations;
}
