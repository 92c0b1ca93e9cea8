import { test } from "./fixtures";

const DEAD_ROW_INDEXES = [6, 7, 8];

test("an evaluation with every tool, from New session to the removal of store data", async ({
  app,
  page,
  store,
  inputs,
  outputDirectory,
  captureState,
}) => {
  await test.step("New session", async () => {
    await app.submitPairingForm(await store.issuePairingCode());
    await app.waitForText("home.emptyTitle");
    await captureState("home-empty");
    await app.pressButton("home.newEvaluation");
    await app.fillField("newSession.deviceLabel", inputs.deviceLabel);
    await app.fillField("newSession.serial", "004400001234565");
    await app.fillField("newSession.customerRef", inputs.customerRef);
    await captureState("new-session", { isScrolled: true });
    await app.submitDetails();
  });

  await test.step("Display", async () => {
    await captureState("step-1-display", { isScrolled: true });
    await app.pressButton("tools.display.showColors");
    for (const [index, color] of (["red", "green", "blue", "white", "black", "gradient"] as const).entries()) {
      const values = { color: app.translateKey(`tools.display.color.${color}`), colorNumber: index + 1, colorCount: 6 };
      await app.phone.getButton(app.translateKey("tools.display.colorProgress", values)).waitFor();
      if (color === "red" || color === "gradient") await captureState(`step-1-display-${color}`);
      await app.pressButton("tools.display.colorProgress", values);
    }
    await app.finishStep("display");
  });

  await test.step("Touch", async () => {
    await app.sweepGrid(DEAD_ROW_INDEXES);
    await captureState("step-2-touch-grid");
    await page.mouse.down();
    await app.waitForText("tools.touch.openGrid");
    await page.mouse.up();
    await app.fillField("steps.note", inputs.note);
    await app.chooseOption("steps.yourResult", "status.result.fail");
    await captureState("step-2-touch", { isScrolled: true });
    await app.finishStep("touch", "fail");
  });

  await test.step("Battery", async () => {
    await app.phone.setHardwareState({ isCableConnected: true });
    await app.waitForText("tools.battery.state.charging");
    await captureState("step-3-battery", { isScrolled: true });
    await app.finishStep("battery");
  });

  await test.step("Camera", async () => {
    await captureState("step-4-camera-empty");
    await app.openFrontViewfinder();
    await app.phone.getButton(app.translateKey("tools.camera.capture")).click({ trial: true });
    await captureState("step-4-camera-viewfinder");
    await app.capturePhotos();
    await captureState("step-4-camera", { isScrolled: true });
    await app.pressButton("record.openPhoto", { title: app.translateKey("status.lens.rear") });
    await app.waitForText("common.photoViewer.hint");
    await captureState("photo-viewer");
    await app.pressButton("common.close");
    await app.finishStep("camera");
  });

  await test.step("Audio", async () => {
    await app.chooseOption("status.subResultName.speaker", "status.subResult.pass");
    await app.chooseOption("status.subResultName.earpiece", "status.subResult.pass");
    await captureState("step-5-audio", { isScrolled: true });
    await app.pressButton("tools.audio.start.microphone");
    await app.phone.getButton(new RegExp(app.translateKey("tools.audio.stop"))).waitFor();
    await captureState("step-5-audio-recording");
    await app.finishStep("audio");
  });

  await test.step("Motion", async () => {
    await app.phone.setHardwareState({ forwardTiltDegrees: 14, sideTiltDegrees: 21 });
    await page.evaluate(() => window.simulatedHardware!.shakeDevice());
    await app.phone.getText("21°").waitFor();
    await captureState("step-6-motion", { isScrolled: true });
    await app.finishStep("motion");
  });

  await test.step("Buttons", async () => {
    await app.chooseOption("status.subResultName.volumeUp", "status.buttonResult.pass");
    await app.chooseOption("status.subResultName.silentSwitch", "status.buttonResult.fail");
    await app.chooseOption("status.subResultName.home", "status.buttonResult.absent");
    await page.evaluate(() => window.simulatedHardware!.pressButton("volumeUp"));
    await page.evaluate(() => window.simulatedHardware!.pressButton("silentSwitch"));
    await captureState("step-7-buttons", { isScrolled: true });
    await app.finishStep("buttons");
  });

  await test.step("Connectivity", async () => {
    await captureState("step-8-connectivity", { isScrolled: true });
    await app.pressButton("tools.connectivity.checkBluetooth");
    await app.finishStep("connectivity");
  });

  await test.step("Summary", async () => {
    await captureState("summary-no-grade");
    await app.chooseOption("record.condition.activationLock.title", "record.condition.activationLock.pass");
    await app.phone.getText(app.translateKey("summary.moreConditions")).click();
    await app.chooseOption("record.condition.housing.title", "record.condition.housing.fail");
    await app.enterGradeAndOffer();
    await captureState("summary", { isScrolled: true });
  });

  await test.step("Session detail", async () => {
    await app.phone.setHardwareState({ isAirplaneMode: true });
    await app.pressButton("summary.complete");
    await app.waitForText("sessionDetail.wait.title");
    await captureState("detail-offline");
    await app.phone.setHardwareState({ isAirplaneMode: false });
    await app.waitForText("sessionDetail.saved.title", { recordNumber: 1 });
    await captureState("detail-synced", { isScrolled: true });

    const popupEvent = page.waitForEvent("popup");
    await app.pressButton("sessionDetail.sharePdf");
    const reportPage = await popupEvent;
    await reportPage.getByText(app.translateKey("report.title")).first().waitFor();
    await reportPage.pdf({ path: `${outputDirectory}/report.pdf`, printBackground: true, preferCSSPageSize: true });
    await reportPage.close();
  });

  await test.step("Remove store data", async () => {
    await app.pressButton("sync.removeStoreData");
    await app.waitForText("sync.unpair.customer_device.title");
    await captureState("unpair-dialog");
    await app.pressButton("sync.unpair.customer_device.confirm");
    await app.waitForText("pairing.unpaired.title");
    await captureState("unpaired", { isScrolled: true });
  });

  await test.step("A record that only the server has", async () => {
    await app.pressButton("common.done");
    await app.submitPairingForm(await store.issuePairingCode());
    await app.phone.getText(inputs.deviceLabel).click();
    await app.waitForText("sessionDetail.remote.title");
    await captureState("detail-remote");
  });
});
