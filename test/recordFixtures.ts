import type { StepKey } from "../src/shared/domain/enums";
import type { Session, StepResult } from "../src/shared/domain/session";
import { EMPTY_DRAFT, PENDING_SYNC_STATUS } from "../src/shared/domain/sessionFactory";
import { createI18n, type Language } from "../src/shared/i18n";
import { buildRecordViewModel } from "../src/shared/record/recordViewModel";
import { buildReportHtml } from "../src/shared/report/reportHtml";
import type { PhotoDataUris } from "../src/shared/report/reportPhotos";

const SESSION_ID = "5b0c1f0e-8a53-4d0a-9a55-0c7f6f1f3a11";
const STARTED_AT = "2027-02-01T00:26:00.000Z";
const COMPLETED_AT = "2027-02-01T00:30:00.000Z";
const CELL_MAP = "1".repeat(48) + "11111100".repeat(2) + "11111110" + "1".repeat(24);

export const SAMPLE_STORE = { storeName: "Harbor Street Buyback", timeZone: "America/Chicago" };

export const CANCELLED_VALUES = { status: "cancelled", cancelReason: "Customer left", offerAmount: null } as const;

export function buildStep<Key extends StepKey>(stepKey: Key, values: Partial<StepResult<Key>> = {}): StepResult {
  return { stepKey, result: "pass", note: "", subResults: {}, readings: {}, recordedAt: STARTED_AT, ...values };
}

const SAMPLE_STEPS = [
  buildStep("display", { readings: { viewedColorCount: 6, minBrightnessPercent: 5, maxBrightnessPercent: 100 } }),
  buildStep("touch", {
    result: "fail",
    note: "Dead zone on the right edge",
    readings: { cellMap: CELL_MAP, pinchScale: 2.4, swipeCount: 3 },
  }),
  buildStep("battery", { readings: { levelPercent: 76, chargingState: "not_charging", wasChargingObserved: true } }),
  buildStep("camera"),
  buildStep("audio", {
    subResults: { speaker: "pass", earpiece: "fail", microphone: "pass" },
    readings: { wasSpeakerTonePlayed: true, wasEarpieceTonePlayed: true, wasRecordingPlayed: true },
  }),
  buildStep("motion", { readings: { maxTiltDegrees: 48, shakeCount: 3 } }),
  buildStep("buttons", {
    subResults: { volumeUp: "pass", volumeDown: "pass", power: "pass", silentSwitch: "pass", home: "absent" },
    readings: { volumeUpPressCount: 2, volumeDownPressCount: 1, silentSwitchToggleCount: 2 },
  }),
  buildStep("connectivity", {
    result: "na",
    note: "No SIM to test with",
    readings: { wifiState: "connected", cellularState: "unknown", bluetoothState: "on" },
  }),
];

/** A completed session with 6 passes, 1 fail, 1 not applicable, every reading and sub-result, and two photos. */
export function buildSampleSession(values: Partial<Session> = {}): Session {
  return {
    ...EMPTY_DRAFT,
    ...PENDING_SYNC_STATUS,
    id: SESSION_ID,
    storeId: "store",
    deviceId: "device",
    revision: 40,
    recordNumber: 1042,
    technicianName: "Technician 07",
    deviceLabel: "iPhone 14 Pro 256 GB",
    serial: "004400001234564",
    secondarySerial: "004400001234572",
    customerRef: "T-20417",
    evaluationTarget: "host_device",
    status: "completed",
    cancelReason: null,
    grade: "B",
    offerAmount: 32_000,
    currency: "USD",
    currencyExponent: 2,
    conditionChecks: { activationLock: "pass", carrierLock: "pass", screenGlass: "pass", housing: "fail" },
    steps: SAMPLE_STEPS,
    photos: (["front", "rear"] as const).map((lens) => ({
      id: `${lens}-photo`,
      sessionId: SESSION_ID,
      lens,
      localPath: `${lens}.jpg`,
      remotePath: null,
      takenAt: STARTED_AT,
    })),
    startedAt: STARTED_AT,
    completedAt: COMPLETED_AT,
    updatedAt: COMPLETED_AT,
    ...values,
  };
}

interface ReportOptions {
  language?: Language;
  storeName?: string;
  photoDataUris?: PhotoDataUris;
}

/** Returns the report HTML of `buildSampleSession(values)`. */
export function buildSampleReport(values: Partial<Session> = {}, { language = "en", ...options }: ReportOptions = {}) {
  const { t } = createI18n(language);
  const content = { ...SAMPLE_STORE, photoDataUris: {}, ...options };
  const record = buildRecordViewModel(buildSampleSession(values), content, t, language);
  return buildReportHtml({ ...content, record }, t, language);
}
