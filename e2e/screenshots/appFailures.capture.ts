import { expect } from "@playwright/test";
import { test } from "./fixtures";

test("Pairing and startup failures", async ({ app, page, store, consoleMonitor, captureState }) => {
  consoleMonitor.allowFailedRequests(/\/pairing\/redeem$/);
  await app.fillField("pairing.code", "K7M4");
  await captureState("pairing", { isScrolled: true });
  await app.pressButton("pairing.submit");
  await app.waitForText("errors.validation.name_required");
  await captureState("pairing-incomplete", { isScrolled: true });
  await app.submitPairingForm(await store.issuePairingCode({ isExpired: true }));
  await app.waitForText("errors.code.code_invalid");
  await captureState("pairing-expired-code");
  await app.phone.setHardwareState({ isAirplaneMode: true });
  await app.submitPairingForm("K7M4QX");
  await app.waitForText("pairing.noConnection");
  await captureState("pairing-offline", { isScrolled: true });
  await app.phone.setHardwareState({ isAirplaneMode: false });
  // The request stays pending, because the handler never answers it.
  await page.route("**/pairing/redeem", () => {});
  await app.pressButton("pairing.submit");
  await captureState("pairing-loading");

  await app.executeStatement("PRAGMA user_version = 1000");
  await app.phone.launchApp();
  await app.waitForText("errors.startup.databaseTitle");
  await captureState("startup-database-too-new", { isScrolled: true });
  await app.phone.launchApp({ apiUrl: "" });
  await app.waitForText("errors.startup.unconfiguredTitle");
  await captureState("startup-unconfigured");
});

test("invalid input, failing hardware and a cancelled session", async ({ app, store, inputs, captureState }) => {
  await app.phone.setHardwareState({
    isBatteryReported: false,
    cameraPermission: "denied",
    frontCamera: "missing",
    microphonePermission: "denied",
    isAudioWorking: false,
    hasMotionSensor: false,
    areButtonsReported: false,
    bluetoothState: "off",
  });

  await test.step("New session", async () => {
    await app.submitPairingForm(await store.issuePairingCode());
    await app.pressButton("home.newEvaluation");
    await app.fillField("newSession.serial", "12");
    await app.pressButton("newSession.start");
    await app.waitForText("errors.validation.label_required");
    await app.pressButton("newSession.addSecondSerial");
    await captureState("new-session-invalid", { isScrolled: true });
    await app.pressButton("common.back");
    await app.waitForText("newSession.discardTitle");
    await captureState("new-session-discard-dialog");
    await app.pressButton("common.keepEditing");
    await app.submitDetails();
  });

  await test.step("Step controls", async () => {
    await app.getOption("steps.yourResult", "status.result.na").click();
    await app.waitForText("errors.code.note_required");
    await captureState("step-note-required", { isScrolled: true });
    await app.pressButton("steps.menu.open");
    await app.waitForText("steps.menu.editDetails");
    await captureState("step-menu");
    await app.pressButton("steps.menu.editDetails");
    await app.waitForText("newSession.editTitle");
    await captureState("step-edit-details");
    await app.pressButton("common.back");
    await app.finishStep("display");
    await app.pressButton("steps.menu.open");
    await app.pressButton("steps.menu.controlsToTop");
    await app.chooseOption("steps.yourResult", "status.result.pass");
    await captureState("step-controls-at-top");
    await app.pressButton("steps.menu.open");
    await app.pressButton("steps.menu.controlsToBottom");
    await app.finishStep("touch");
  });

  await test.step("Tools", async () => {
    await app.waitForText("tools.battery.unavailable");
    await captureState("step-3-battery-unavailable");
    await app.finishStep("battery", "fail");
    await app.waitForText("tools.permission.camera.denied");
    await captureState("step-4-camera-denied");
    await app.phone.setHardwareState({ cameraPermission: "granted" });
    await app.openFrontViewfinder();
    await app.waitForText("tools.camera.failure.unavailable");
    await captureState("step-4-camera-unavailable");
    await app.pressButton("common.cancel");
    await app.finishStep("camera", "fail");
    await app.pressButton("tools.audio.start.speaker");
    await app.waitForText("tools.audio.toneFailed");
    await captureState("step-5-audio-denied", { isScrolled: true });
    await app.finishStep("audio", "fail");
    await app.waitForText("tools.motion.unavailableTitle");
    await captureState("step-6-motion-unavailable");
    await app.finishStep("motion", "fail");
    await app.waitForText("tools.buttons.unavailableTitle");
    await captureState("step-7-buttons-unavailable");
    await app.finishStep("buttons", "fail");
    await app.phone.setHardwareState({ isAirplaneMode: true });
    await app.pressButton("tools.connectivity.checkBluetooth");
    await app.waitForText("tools.connectivity.bluetoothHint.off");
    await captureState("step-8-connectivity-offline", { isScrolled: true });
    await app.finishStep("connectivity", "fail");
  });

  await test.step("Summary", async () => {
    await app.fillField("summary.offer", "999999");
    await captureState("summary-invalid-offer", { isScrolled: true });
    await app.pressButton("summary.cancel.title");
    await app.fillField("summary.cancel.reason", inputs.note);
    await captureState("cancel-session", { isScrolled: true });
    await app.pressButton("summary.cancel.title");
    await app.waitForText("sessionDetail.sharePdf");
    await captureState("detail-cancelled");
  });
});

test("an interrupted evaluation, full storage and a render error", async ({
  app,
  store,
  inputs,
  consoleMonitor,
  captureState,
}) => {
  await app.pairAndStartEvaluation(await store.issuePairingCode());
  await app.finishStep("display");
  await app.sweepGrid();
  await app.chooseOption("steps.yourResult", "status.result.fail");
  await app.pressButton("tools.touch.restart");
  await app.waitForText("tools.touch.restartTitle");
  await captureState("step-2-touch-restart-dialog");

  await app.phone.launchApp();
  await app.waitForText("home.resume.title");
  await app.phone.getText(inputs.deviceLabel).waitFor();
  await captureState("home-resume-dialog");
  await app.pressButton("common.notNow");
  await app.phone.getText(app.translateKey("home.resume.title")).waitFor({ state: "hidden" });
  await captureState("home-open-session");
  await app.pressButton("home.resumeEvaluation");
  await app.waitForText("tools.touch.restart");
  await app.phone.setHardwareState({ isStorageFull: true });
  await app.getOption("steps.yourResult", "status.result.pass").click();
  await app.waitForText("errors.code.storage_full");
  await captureState("step-storage-full");

  // Formatting the invalid timestamp throws while Home renders its row.
  await app.phone.setHardwareState({ isStorageFull: false, isAirplaneMode: true });
  await app.executeStatement("update sessions set status = 'cancelled', completed_at = 'invalid'");
  await app.phone.launchApp();
  await app.waitForText("common.renderError.title");
  await captureState("render-error");
  expect(consoleMonitor.problems.splice(0)).toEqual([expect.stringContaining("Invalid time value")]);
});
