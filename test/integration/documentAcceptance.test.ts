import * as fc from "fast-check";
import { ValidationError } from "yup";
import { buildSessionDocument } from "../../src/shared/api/sessionDocument";
import { getErrorCode } from "../../src/shared/domain/appError";
import {
  BUTTON_SUB_RESULT_KEYS,
  CONDITION_CHECK_KEYS,
  GRADES,
  LENSES,
  RESULTS,
  STEP_KEYS,
  SUB_RESULTS,
} from "../../src/shared/domain/enums";
import { MAX_LENGTHS } from "../../src/shared/domain/inputSchemas";
import type { Services } from "../../src/shared/services/services";
import { CAPTURED_IMAGE, createOpenSession, getSession } from "../sessionBuilders";
import { launchPairedPhone, setUpRealServer } from "./realServer";

const DOCUMENT_COUNT = Number(process.env.DOCUMENT_COUNT || 40);

const server = setUpRealServer();

const characterArbitrary = fc.oneof(
  fc.string({ unit: "grapheme", minLength: 1, maxLength: 1 }),
  fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
  // Control characters, blanks, direction marks, noncharacters and halves of surrogate pairs.
  fc.nat(0xa0).map((characterCode) => String.fromCharCode(characterCode)),
  fc.constantFrom("\0", " ", "\u3000", "\u2028", "\u200B", "\uFEFF", "\u202E", "\uFFFF", "\uD83D", "\uDCF1"),
  fc.constantFrom("📱", "👩‍🔧", "خدش", "שריטה", "屏幕", "ﷺ", "e\u0301", "'", "\\", "<b>&", "=1+1"),
);

/** Includes text that fills the limit in code points, and text that a field has cut at the limit in UTF-16 units. */
function createTextArbitrary(maxLength: number) {
  const shortText = fc.array(characterArbitrary, { maxLength: 8 }).map((characters) => characters.join(""));
  const longText = shortText.map((text) => text.repeat(maxLength));
  return fc.oneof(
    shortText,
    longText.map((text) => text.slice(0, maxLength)),
    longText.map((text) => [...text].slice(0, maxLength).join("")),
  );
}

const serialArbitrary = fc.oneof(
  fc.constant(""),
  fc.string({ unit: fc.constantFrom(..."09azAZ５ｘ٣ßⅧ -/"), minLength: 10, maxLength: 16 }),
);
const readingArbitrary = fc.oneof(fc.double(), fc.constantFrom(NaN, Infinity, -1));

const evaluationArbitrary = fc.record({
  currency: fc.constantFrom("USD", "JPY", "BHD"),
  deviceTimeMs: fc.integer({ min: 0, max: Date.parse("2200-01-01") }),
  evaluationTarget: fc.constantFrom("host_device", "other_device"),
  details: fc.record({
    technicianName: createTextArbitrary(MAX_LENGTHS.technicianName),
    deviceLabel: createTextArbitrary(MAX_LENGTHS.deviceLabel),
    serial: serialArbitrary,
    secondarySerial: serialArbitrary,
    customerRef: createTextArbitrary(MAX_LENGTHS.customerRef),
  }),
  steps: fc.array(
    fc.record({
      stepKey: fc.constantFrom(...STEP_KEYS),
      result: fc.constantFrom(undefined, ...RESULTS),
      note: createTextArbitrary(MAX_LENGTHS.note),
    }),
  ),
  subResults: fc.array(fc.tuple(fc.constantFrom(...BUTTON_SUB_RESULT_KEYS), fc.constantFrom(null, ...SUB_RESULTS)), {
    maxLength: 3,
  }),
  conditionChecks: fc.array(fc.tuple(fc.constantFrom(...CONDITION_CHECK_KEYS), fc.constantFrom(null, "pass", "fail")), {
    maxLength: 3,
  }),
  touchReadings: fc.record({ cellMap: fc.stringMatching(/^[01]{96}$/), pinchScale: readingArbitrary }),
  motionReadings: fc.record({ maxTiltDegrees: readingArbitrary, shakeCount: fc.option(fc.nat(), { nil: undefined }) }),
  lenses: fc.subarray([...LENSES]),
  grade: fc.constantFrom(...GRADES),
  offerText: fc.oneof(fc.nat(10_000).map(String), fc.constantFrom("0", "84,50", "100000.00", "10000000")),
  cancelReason: createTextArbitrary(MAX_LENGTHS.cancelReason),
  status: fc.constantFrom("completed", "cancelled", "in_progress"),
});

type Evaluation = typeof evaluationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** The app may refuse an input with a message. Whatever it accepts, the server has to accept too. */
function ignoreRefusedInput(error: unknown) {
  const isRefusal =
    ValidationError.isError(error) || ["note_required", "session_incomplete"].includes(getErrorCode(error));
  if (!isRefusal) throw error;
}

async function recordEvaluation(services: Services, evaluation: Evaluation) {
  const { photoService, sessionService } = services;
  const { evaluationTarget, status } = evaluation;
  const id = await createOpenSession(services, {
    evaluationTarget,
    passedStepCount: status === "completed" ? STEP_KEYS.length : 0,
  });
  await sessionService.saveDeviceDetails(id, evaluation.details).catch(ignoreRefusedInput);
  for (const { stepKey, ...input } of evaluation.steps) {
    await sessionService.saveStepResult(id, stepKey, input).catch(ignoreRefusedInput);
  }
  for (const [key, result] of evaluation.subResults) await sessionService.saveSubResult(id, "buttons", key, result);
  for (const [key, result] of evaluation.conditionChecks) await sessionService.saveConditionCheck(id, key, result);
  for (const lens of evaluation.lenses) await photoService.savePhoto(id, lens, CAPTURED_IMAGE);
  await sessionService.saveReadings(id, "touch", evaluation.touchReadings);
  await sessionService.saveReadings(id, "motion", evaluation.motionReadings);
  await sessionService.saveGrade(id, evaluation.grade);
  await sessionService.saveDraft(id, { offerText: evaluation.offerText });
  if (status === "completed") await sessionService.completeSession(id).catch(ignoreRefusedInput);
  if (status === "cancelled") await sessionService.cancelSession(id, evaluation.cancelReason).catch(ignoreRefusedInput);
  return id;
}

test(
  "the server accepts every document that the services produce, and returns it unchanged",
  () => {
    const property = fc.property(evaluationArbitrary, async (evaluation) => {
      const store = await server.createStore({ currency: evaluation.currency });
      const phone = await launchPairedPhone(server, store);
      phone.device.systemInfo.setTimeMs(evaluation.deviceTimeMs);
      const id = await recordEvaluation(phone, evaluation);

      await phone.syncEngine.syncNow();
      await phone.backgroundTasks.stopTasks();

      const session = await getSession(phone, id);
      expect(session).toMatchObject({ syncState: "synced", syncErrorCode: null });
      expect(await server.listStoredSessions(store.storeId)).toEqual([
        { ...buildSessionDocument(session), recordNumber: 1, missingPhotoIds: [] },
      ]);
    });
    return fc.assert(property, { seed: 1, numRuns: DOCUMENT_COUNT });
  },
  120_000 + DOCUMENT_COUNT * 2_000,
);
