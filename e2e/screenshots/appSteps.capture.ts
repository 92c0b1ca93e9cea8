import { MAX_LENGTHS } from "../../src/shared/domain/inputSchemas";
import { test } from "./fixtures";

test("the steps for another device", async ({ app, store, captureState }) => {
  await app.pairAndStartEvaluation(await store.issuePairingCode({ kind: "store_unit" }));
  await app.finishStep("display");
  for (const stepKey of ["touch", "battery"] as const) {
    await captureState(`other-device-${stepKey}`);
    await app.finishStep(stepKey);
  }
  await app.pressButton("record.labelledValue", {
    label: app.translateKey("tools.camera.capture"),
    value: app.translateKey("record.photoTitle.other_device.front"),
  });
  await app.pressButton("tools.camera.capture");
  await app.waitForText("tools.camera.saved", { title: app.translateKey("record.photoTitle.other_device.front") });
  await captureState("other-device-viewfinder");
  await app.pressButton("common.cancel");
  await app.passSteps("camera", "motion");
  for (const stepKey of ["motion", "buttons", "connectivity"] as const) {
    await captureState(`other-device-${stepKey}`);
    await app.finishStep(stepKey);
  }
});

test("notes, failed saves and intermediate tool states", async ({ app, page, store, inputs, captureState }) => {
  await app.pairAndStartEvaluation(await store.issuePairingCode());

  await test.step("Note", async () => {
    await app.fillField("steps.note", "".padEnd(MAX_LENGTHS.note + 1, `${inputs.note} `));
    await app.pressButton("steps.saveAndExit");
    await app.waitForText("steps.noteNotSaved");
    await captureState("step-note-unsaved-dialog");
    await app.pressButton("common.keepEditing");
    // The dialog's tap guard covers the scroll view until the trial click succeeds.
    await app.phone.getButton(app.translateKey("steps.saveAndExit")).click({ trial: true });
    await captureState("step-note-too-long", { isScrolled: true });
    await app.fillField("steps.note", "");
    await app.finishStep("display");
  });

  await test.step("Touch", async () => {
    await app.pressButton("tools.touch.openGrid");
    await app.waitForText("tools.longPressHint");
    await captureState("step-2-touch-grid-empty");
    await app.phone.setHardwareState({ isStorageFull: true });
    await page.getByTestId("touch-grid").hover();
    await page.mouse.down();
    await app.waitForText("steps.readingsNotSaved");
    await page.mouse.up();
    await captureState("step-readings-unsaved-dialog");
    await app.phone.setHardwareState({ isStorageFull: false });
    await app.pressButton("common.retry");
    await app.finishStep("touch");
  });

  await test.step("Battery", async () => {
    await app.phone.setHardwareState({ levelPercent: 100 });
    await app.pressButton("steps.suggestions.battery.noCharger");
    await app.chooseOption("steps.yourResult", "status.result.na");
    await captureState("step-3-battery-not-applicable");
    await app.finishStep("battery");
  });

  await test.step("Camera", async () => {
    await app.phone.setHardwareState({ rearCamera: "hung" });
    await app.pressButton("steps.menu.open");
    await app.pressButton("steps.menu.controlsToTop");
    await app.openFrontViewfinder();
    await app.phone.getButton(app.translateKey("tools.camera.capture")).click({ trial: true });
    await captureState("step-4-camera-controls-at-top");
    await app.pressButton("tools.camera.capture");
    await app.waitForText("tools.camera.progress.starting");
    await captureState("step-4-camera-starting");
    await app.pressButton("common.cancel");
    await app.pressButton("steps.menu.open");
    await app.pressButton("steps.menu.controlsToBottom");
    await app.chooseOption("steps.yourResult", "status.result.fail");
    await captureState("step-4-camera-one-photo");
    await app.pressButton("common.next");
  });

  await test.step("Audio", async () => {
    await app.pressButton("tools.audio.start.speaker");
    await app.waitForText("tools.audio.played");
    await app.pressButton("tools.audio.start.microphone");
    await app.waitForText("tools.audio.playing");
    await captureState("step-5-audio-playback");
    await app.phone.getButton(app.translateKey("tools.audio.start.microphone")).waitFor();
    await app.phone.setHardwareState({ isAudioWorking: false });
    await app.pressButton("tools.audio.start.microphone");
    await app.waitForText("tools.audio.recordingFailed");
    await captureState("step-5-audio-recording-failed", { isScrolled: true });
    await app.passSteps("audio", "connectivity");
  });

  await test.step("Connectivity", async () => {
    await app.phone.setHardwareState({ isWifiOn: false, bluetoothState: "unsupported" });
    await app.pressButton("tools.connectivity.checkBluetooth");
    await app.waitForText("tools.connectivity.state.unsupported");
    await captureState("step-8-connectivity-cellular", { isScrolled: true });
    await app.phone.setHardwareState({ isWifiOn: true, bluetoothState: "on" });
    await app.pressButton("tools.connectivity.checkBluetooth");
    await app.waitForText("tools.connectivity.state.on");
    await captureState("step-8-connectivity-bluetooth-on");
    await app.finishStep("connectivity");
  });

  await test.step("A step opened from Summary", async () => {
    await app.phone.getText(app.translateKey("status.step.motion")).click();
    await app.waitForText("common.done");
    await captureState("step-review");
  });
});
