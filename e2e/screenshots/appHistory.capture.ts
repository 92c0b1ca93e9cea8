import { addHistory } from "../../bench/history";
import { STEP_KEYS } from "../../src/shared/domain/enums";
import { test } from "./fixtures";

test("a store unit with history that goes offline, fails to sync and is revoked", async ({
  app,
  page,
  store,
  inputs,
  consoleMonitor,
  captureState,
}) => {
  consoleMonitor.allowFailedRequests(/\/sessions/);

  await test.step("Another device", async () => {
    await app.pairAndStartEvaluation(await store.issuePairingCode({ kind: "store_unit" }));
    for (const stepKey of STEP_KEYS) {
      if (["display", "camera", "audio"].includes(stepKey)) await captureState(`other-device-${stepKey}`);
      await app.finishStep(stepKey);
    }
    await app.enterGradeAndOffer();
    await app.pressButton("summary.complete");
    await app.waitForText("status.sync.synced");
    await captureState("detail-store-unit", { isScrolled: true });
  });

  await test.step("History", async () => {
    await addHistory(page, 7);
    await app.executeStatement(
      `update sessions set grade = json_extract('["B","A","C","parts"]', '$[' || (-sequence % 4) || ']') where sequence < 0`,
    );
    await app.phone.launchApp();
    await app.waitForText("status.sync.synced");
    await page.getByLabel(`0 ${app.translateKey("home.unsynced")}`).waitFor();
    await captureState("home");
    await app.pressButton("home.search");
    await app.fillField("home.search", "Nokia");
    await app.waitForText("home.noMatchTitle");
    await captureState("home-search-no-match");
    await app.pressButton("home.closeSearch");
  });

  await test.step("Unsynced record", async () => {
    await app.phone.setHardwareState({ isAirplaneMode: true });
    await app.waitForText("home.offlineTitle");
    await captureState("home-offline");
    await app.pressButton("home.newEvaluation");
    await app.waitForText("newSession.otherDeviceHint");
    await captureState("new-session-store-unit");
    await app.submitDetails();
    await app.pressButton("steps.menu.open");
    await app.pressButton("summary.cancel.title");
    await app.fillField("summary.cancel.reason", inputs.note);
    await app.pressButton("summary.cancel.title");
    await app.waitForText("sessionDetail.sharePdf");
    await page.route("**/sessions/*", (route) => route.abort());
    await app.phone.setHardwareState({ isAirplaneMode: false });
    await app.phone.getText(new RegExp(app.translateKey("errors.code.no_response"))).waitFor();
    await captureState("detail-sync-failed");
    await app.pressButton("common.close");
    await app.waitForText("home.recent");
    await captureState("home-sync-failed");
  });

  await test.step("Menu", async () => {
    await app.pressButton("menu.title");
    await app.waitForText("menu.pairedAs");
    await captureState("menu", { isScrolled: true });
    await app.pressButton("menu.unpair");
    await app.waitForText("sync.unpair.lossConfirm");
    await captureState("unpair-loss-dialog");
  });

  await test.step("Revocation", async () => {
    await store.revokePairings();
    await page.unrouteAll();
    await app.phone.launchApp();
    await app.waitForText("errors.code.revoked");
    await captureState("home-revoked");
    await app.pressButton("sync.revoked.pairAgain");
    await app.waitForText("pairing.renewalMessage");
    await captureState("pairing-renewal");
  });

  await test.step("Unreadable history", async () => {
    await app.executeStatement("alter table sessions rename column device_label to unreadable_label");
    await app.phone.launchApp();
    await app.waitForText("common.retry");
    await captureState("database-unreadable");
  });
});
