import { createCompletedSession, createOpenSession, getSession } from "../../../test/sessionBuilders";
import {
  createTestPhone,
  createTestServices,
  launchServices,
  relaunchServices,
  type TestServices,
} from "../../../test/testPhone";
import { getStep } from "../domain/sessionProgress";

let services: TestServices;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await createTestServices({ store: { currency: "EUR" } });
});

const getMotionStep = async (id: string) => getStep(await getSession(services, id), "motion");

describe("creating", () => {
  test("normalizes the details and sets no result or grade", async () => {
    const id = await createOpenSession(services, {
      deviceLabel: " Pixel 8 ",
      serial: "00-440000-123456-4",
      customerRef: " ",
    });
    expect(await getSession(services, id)).toMatchObject({
      deviceLabel: "Pixel 8",
      serial: "004400001234564",
      customerRef: null,
      currency: "EUR",
      revision: 1,
      steps: [],
      grade: null,
    });
  });

  test("stores secondarySerial as serial when serial is empty", async () => {
    const id = await createOpenSession(services, { secondarySerial: "004400001234572" });
    expect(await getSession(services, id)).toMatchObject({ serial: "004400001234572", secondarySerial: null });
  });

  test.each([
    ["customer_device", "host_device"],
    ["store_unit", "other_device"],
  ] as const)("a %s evaluates the %s by default", async (pairingKind, evaluationTarget) => {
    const { sessionService } = await createTestServices({ pairingKind });
    expect(await sessionService.createSession({ deviceLabel: "Pixel 8" })).toMatchObject({ evaluationTarget });
  });

  test("uses a changed technician name for the next session", async () => {
    await createCompletedSession(services, { technicianName: "Dana" });
    expect(await getSession(services, await createOpenSession(services))).toMatchObject({ technicianName: "Dana" });
  });

  test("refuses an unpaired device", async () => {
    await expect(createOpenSession(await launchServices(createTestPhone()))).rejects.toMatchObject({
      code: "not_paired",
    });
  });
});

describe("editing", () => {
  test.each(["", "   ", "\u3000\u200B\n"])("refuses Not applicable with the note %j", async (note) => {
    const id = await createOpenSession(services);
    await expect(services.sessionService.saveStepResult(id, "motion", { result: "na", note })).rejects.toMatchObject({
      code: "note_required",
    });
  });

  test("clears Not applicable when its note is blanked", async () => {
    const id = await createOpenSession(services);
    await services.sessionService.saveStepResult(id, "motion", { result: "na", note: "No sensor" });
    await services.sessionService.saveStepResult(id, "motion", { note: " " });
    expect((await getMotionStep(id)).result).toBeNull();
  });

  test("clears one sub-result and one condition check, and keeps the others", async () => {
    const { saveConditionCheck, saveSubResult } = services.sessionService;
    const id = await createOpenSession(services);
    await saveSubResult(id, "audio", "speaker", "pass");
    await saveSubResult(id, "audio", "earpiece", "fail");
    await saveConditionCheck(id, "housing", "pass");
    await saveConditionCheck(id, "carrierLock", "fail");

    await saveSubResult(id, "audio", "speaker", null);
    await saveConditionCheck(id, "housing", null);

    const session = await getSession(services, id);
    expect(getStep(session, "audio").subResults).toEqual({ earpiece: "fail" });
    expect(session.conditionChecks).toEqual({ carrierLock: "fail" });
  });

  test("merges readings without setting a result", async () => {
    const id = await createOpenSession(services);
    await services.sessionService.saveReadings(id, "motion", { shakeCount: 2 });
    await services.sessionService.saveReadings(id, "motion", { maxTiltDegrees: 40 });
    expect(await getMotionStep(id)).toMatchObject({ result: null, readings: { shakeCount: 2, maxTiltDegrees: 40 } });
  });

  test.each([NaN, Infinity])("ignores the reading %d", async (maxTiltDegrees) => {
    const id = await createOpenSession(services);
    await services.sessionService.saveReadings(id, "motion", { maxTiltDegrees, shakeCount: 2 });
    expect((await getMotionStep(id)).readings).toEqual({ shakeCount: 2 });
  });

  test("writes no revision for unchanged readings", async () => {
    const id = await createOpenSession(services);
    await services.sessionService.saveReadings(id, "motion", { shakeCount: 2 });
    await services.sessionService.saveReadings(id, "motion", { shakeCount: 2 });
    expect((await getSession(services, id)).revision).toBe(2);
  });

  test("stores no reading of the host while another device is evaluated", async () => {
    const id = await createOpenSession(services, { evaluationTarget: "other_device" });
    await services.sessionService.saveReadings(id, "motion", { shakeCount: 2 });
    expect((await getSession(services, id)).steps).toEqual([]);
  });

  test("finds a session by its edited details", async () => {
    const id = await createOpenSession(services);
    await services.sessionService.saveDeviceDetails(id, {
      technicianName: "Dana",
      deviceLabel: "Galaxy S23",
      serial: "",
      secondarySerial: "",
      customerRef: "",
    });
    expect((await services.historyService.listLocalSessions(["galaxy"])).items).toMatchObject([{ id }]);
  });

  test("keeps the results and a half-typed offer across a restart", async () => {
    const id = await createOpenSession(services, { passedStepCount: 1 });
    await services.sessionService.saveDraft(id, { offerText: "84," });
    const { sessionService } = await relaunchServices(services);
    expect(await sessionService.findOpenSession()).toMatchObject({ id, offerText: "84,", steps: [{ result: "pass" }] });
  });
});

describe("finishing", () => {
  async function createGradedSession({ passedStepCount = 8, hasGrade = true, offerText = "84,50" } = {}) {
    const id = await createOpenSession(services, { passedStepCount, hasPhotos: true });
    if (hasGrade) await services.sessionService.saveGrade(id, "B");
    await services.sessionService.saveDraft(id, { offerText });
    return id;
  }

  test.each([
    ["84,50", 8450],
    ["0", 0],
  ])("completes with the offer %s that is still being saved", async (offerText, offerAmount) => {
    const id = await createGradedSession({ offerText: "8" });
    await Promise.all([
      services.sessionService.saveDraft(id, { offerText }),
      services.sessionService.completeSession(id),
    ]);
    expect(await getSession(services, id)).toMatchObject({
      status: "completed",
      offerAmount,
      completedAt: new Date().toISOString(),
    });
  });

  test.each([{ passedStepCount: 7 }, { hasGrade: false }, { offerText: "" }, { offerText: "1,250" }])(
    "refuses to complete with %j",
    async (options) => {
      const id = await createGradedSession(options);
      await expect(services.sessionService.completeSession(id)).rejects.toMatchObject({ code: "session_incomplete" });
    },
  );

  test("stays open for a retake when a photo file has disappeared", async () => {
    const id = await createGradedSession();
    services.device.photoStorage.photos.clear();

    await expect(services.sessionService.completeSession(id)).rejects.toMatchObject({ code: "photo_missing" });

    expect(await getSession(services, id)).toMatchObject({
      status: "in_progress",
      photos: [],
      droppedPhotoLenses: ["front", "rear"],
    });
  });

  test("cancels with a reason and without a grade or an offer", async () => {
    const id = await createGradedSession();
    await services.sessionService.cancelSession(id, " Customer left ");
    expect(await getSession(services, id)).toMatchObject({
      status: "cancelled",
      cancelReason: "Customer left",
      grade: null,
      offerAmount: null,
    });
  });

  test("drops a photo without a file on cancellation, so that the record syncs", async () => {
    const id = await createGradedSession();
    services.device.photoStorage.photos.clear();

    await services.sessionService.cancelSession(id, "Customer left");
    await services.syncEngine.syncNow();

    expect(await getSession(services, id)).toMatchObject({ photos: [], syncState: "synced" });
  });
});
