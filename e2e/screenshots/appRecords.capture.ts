import { test } from "./fixtures";

test("a device for parts whose record fails to upload", async ({
  app,
  page,
  store,
  inputs,
  consoleMonitor,
  captureState,
}) => {
  consoleMonitor.allowFailedRequests(/\/sessions/);
  await app.pairAndStartEvaluation(await store.issuePairingCode());
  await app.phone.setHardwareState({ isAirplaneMode: true });
  await app.finishStep("display", "fail");
  await app.sweepGrid();
  await app.passSteps("touch");

  await test.step("A step without a result", async () => {
    const stepTitle = app.translateKey("status.step.display");
    await app.phone.getText(stepTitle).click();
    await app.fillField("steps.note", inputs.note);
    await app.chooseOption("steps.yourResult", "status.result.na");
    await app.fillField("steps.note", "");
    await app.pressButton("common.back");
    await app.waitForText("summary.hint.stepMissing", { stepTitle });
    await captureState("summary-step-missing");
    await app.phone.getText(stepTitle).click();
    await app.fillField("steps.note", inputs.note);
    await app.chooseOption("steps.yourResult", "status.result.na");
    await app.pressButton("common.done");
  });

  await test.step("Completion", async () => {
    await app.chooseOption("record.condition.activationLock.title", "record.condition.activationLock.fail");
    await app.chooseOption("summary.grade", "status.gradeLabel.parts");
    await app.fillField("summary.offer", "15");
    await app.pressButton("summary.complete");
    await app.waitForText("sessionDetail.wait.offline");
  });

  await test.step("Failed actions", async () => {
    await app.pressButton("sync.syncNow");
    await app.waitForText("sync.failedTitle");
    await captureState("detail-sync-offline-dialog");
    await app.pressButton("common.ok");
    // The preview shares a report by opening a tab.
    await page.evaluate(() => void (window.open = () => null));
    await app.pressButton("sessionDetail.sharePdf");
    await app.waitForText("sessionDetail.shareFailed");
    await captureState("detail-share-failed-dialog");
    await app.pressButton("common.ok");
  });

  await test.step("Failed upload", async () => {
    await page.route("**/sessions/*", (route) => route.abort());
    await app.phone.setHardwareState({ isAirplaneMode: false });
    await app.waitForText("sessionDetail.wait.failed");
    await captureState("detail-for-parts-upload-failed", { isScrolled: true });
  });

  await test.step("Revocation", async () => {
    await store.revokePairings();
    await page.unrouteAll();
    await app.pressButton("sync.syncNow");
    await app.waitForText("errors.code.revoked");
    await captureState("detail-revoked");
  });
});

test("a record beside an unsynced one, an unreadable one and an unfinished one on the server", async ({
  app,
  store,
  inputs,
  captureState,
}) => {
  await app.pairAndStartEvaluation(await store.issuePairingCode());

  await test.step("Cancellation", async () => {
    await app.pressButton("steps.menu.open");
    await app.pressButton("summary.cancel.title");
    await app.waitForText("summary.cancel.message");
    await app.pressButton("summary.cancel.title");
    await app.waitForText("errors.validation.reason_required");
    await captureState("cancel-session-no-reason");
    await app.pressButton("summary.cancel.suggestions.locked");
    await app.pressButton("summary.cancel.title");
    await app.waitForText("sessionDetail.saved.title", { recordNumber: 1 });
    await app.pressButton("common.close");
  });

  await test.step("Another record is unsynced", async () => {
    await app.phone.setHardwareState({ isAirplaneMode: true });
    await app.pressButton("home.newEvaluation");
    await app.submitDetails();
    await app.pressButton("common.back");
    await app.waitForText("home.resumeEvaluation");
    await app.phone.getText(inputs.deviceLabel).last().click();
    await app.waitForText("sessionDetail.wait.otherRecords");
    await captureState("detail-other-record-unsynced");
    await app.phone.setHardwareState({ isAirplaneMode: false });
    await app.waitForText("sessionDetail.saved.title", { recordNumber: 1 });
    await app.pressButton("common.close");
  });

  await test.step("Unreadable record", async () => {
    await app.executeStatement("alter table photos rename column taken_at to unreadable_time");
    await app.phone.getText(inputs.deviceLabel).last().click();
    await app.waitForText("common.loadError.title");
    await captureState("detail-unreadable");
    await app.executeStatement("alter table photos rename column unreadable_time to taken_at");
  });

  await test.step("An unfinished record that only the server has", async () => {
    await app.executeStatement("delete from sessions");
    await app.phone.launchApp();
    await app.phone.getText(inputs.deviceLabel).first().click();
    await app.waitForText("record.status.in_progress");
    await captureState("detail-remote-unfinished");
  });
});
