import { expect } from "@playwright/test";
import { test } from "./fixtures";

test("the launch screen", async ({ app, page, captureState }) => {
  await app.waitForText("pairing.title");
  // The database cannot open while the request for SQLite's WebAssembly module is pending.
  await page.context().route(/\.wasm/, () => {});
  await page.reload();
  await page.getByRole("progressbar", { name: app.translateKey("common.loading") }).waitFor();
  await captureState("launch");
});

test("a pairing link while paired, and a record of an earlier pairing", async ({
  app,
  page,
  store,
  createStore,
  consoleMonitor,
  captureState,
}) => {
  consoleMonitor.allowFailedRequests(/\/sessions/);
  await app.submitPairingForm(await store.issuePairingCode());
  await app.waitForText("home.emptyTitle");
  await page.evaluate(() => window.simulatedHardware!.openUrl("gradebench://pair?code=K7M4QX"));
  await app.waitForText("errors.code.already_paired");
  await captureState("already-paired-dialog");
  await app.pressButton("common.ok");

  await app.phone.setHardwareState({ isAirplaneMode: true });
  await app.pressButton("home.newEvaluation");
  await app.submitDetails();
  await app.pressButton("common.back");
  await store.revokePairings();
  await app.phone.setHardwareState({ isAirplaneMode: false });
  await app.pressButton("sync.revoked.pairAgain");
  const otherStore = await createStore({ name: "Lakeside Mall" });
  await app.submitPairingForm(await otherStore.issuePairingCode());
  await app.waitForText("sync.outOfScopeMessage");
  await captureState("home-earlier-pairing");

  await app.pressButton("home.newEvaluation");
  await app.submitDetails();
  await app.pressButton("steps.menu.open");
  await app.pressButton("summary.cancel.title");
  await app.pressButton("summary.cancel.suggestions.locked");
  await app.pressButton("summary.cancel.title");
  await app.waitForText("sessionDetail.wait.outOfScopeRecords");
  await captureState("detail-earlier-pairing");
});

test("failures of the brightness, a capture, a photo's save and the completion", async ({
  app,
  page,
  store,
  captureState,
}) => {
  await app.pairAndStartEvaluation(await store.issuePairingCode());
  await app.phone.setHardwareState({ isAirplaneMode: true, isBrightnessWorking: false, isShutterWorking: false });
  await page.getByRole("slider", { name: app.translateKey("tools.display.brightness") }).click();
  await app.waitForText("tools.display.brightnessFailed");
  await captureState("step-1-display-brightness-failed", { isScrolled: true });

  await app.passSteps("display", "camera");
  await app.openFrontViewfinder();
  await app.pressButton("tools.camera.capture");
  await app.waitForText("tools.camera.failure.captureError");
  await captureState("step-4-camera-capture-failed");

  await app.phone.setHardwareState({ isShutterWorking: true, isStorageFull: true });
  await app.pressButton("common.retry");
  await app.pressButton("tools.camera.capture");
  await app.waitForText("tools.camera.saveFailed");
  await captureState("step-4-camera-save-failed");
  await app.phone.setHardwareState({ isStorageFull: false });
  await app.pressButton("common.ok");
  await app.pressButton("common.cancel");

  await app.passSteps("camera");
  await app.enterGradeAndOffer();
  await app.phone.setHardwareState({ isStorageFull: true });
  await app.pressButton("summary.complete");
  await app.waitForText("summary.notCompleted");
  await captureState("summary-not-completed-dialog");
});

test("a tool's render error and a camera timeout", async ({ app, page, store, consoleMonitor, captureState }) => {
  await app.pairAndStartEvaluation(await store.issuePairingCode());
  await app.phone.setHardwareState({ isAirplaneMode: true, frontCamera: "hung" });
  await app.passSteps("display", "camera");
  await app.openFrontViewfinder();
  await app.waitForText("tools.camera.failure.startTimeout");
  await captureState("step-4-camera-timeout");
  await app.pressButton("common.cancel");

  await app.pressButton("common.back");
  await app.waitForText("tools.battery.level");
  // An object without a prototype has no string conversion, so formatting `levelPercent` throws.
  await page.evaluate(() => window.simulatedHardware!.setState({ levelPercent: Object.create(null) }));
  await app.waitForText("tools.error.title");
  await captureState("step-tool-error");
  expect(consoleMonitor.problems.splice(0)).toEqual([expect.stringContaining("TypeError")]);
});
