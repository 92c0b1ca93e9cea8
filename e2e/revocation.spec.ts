import { expect, test } from "./support/fixtures";

const REVOCATION_MESSAGE = "Device unpaired by store – re-pair to sync";

test.beforeEach(({ consoleMonitor }) => consoleMonitor.allowFailedRequests(/\/sessions/));

test("acceptance check 11: a revocation is detected with nothing pending", async ({ pairedPhone: phone, store }) => {
  await expect(phone.getText("No evaluations yet")).toBeVisible();
  await phone.setHardwareState({ isInForeground: false });
  await store.revokePairings();

  await phone.setHardwareState({ isInForeground: true });

  await expect(phone.getText(REVOCATION_MESSAGE)).toBeVisible();
  await expect(phone.getButton("New evaluation")).toBeDisabled();
});

test.describe("with a pending record", () => {
  test.beforeEach(async ({ pairedPhone: phone, store }) => {
    await phone.setHardwareState({ isAirplaneMode: true });
    await phone.runEvaluation({ deviceLabel: "Pixel 8" });
    await phone.getButton("Close").click();
    await store.revokePairings();
    await phone.setHardwareState({ isAirplaneMode: false });
  });

  test("acceptance check 11: a revocation blocks new sessions and keeps the record", async ({ phone, store }) => {
    await expect(phone.getText(REVOCATION_MESSAGE)).toBeVisible();
    await expect(phone.getButton("New evaluation")).toBeDisabled();
    await expect(phone.getButton(/Pixel 8/)).toContainText("Uploads after re-pairing");
    expect(await store.listSessions()).toEqual([]);
  });

  test("acceptance check 11: re-pairing uploads the record", async ({ phone, store }) => {
    await phone.getButton("Re-pair").click();
    await phone.pairDevice(await store.issuePairingCode());

    await expect(phone.getButton(/Pixel 8/)).toContainText("Synced");
    await expect(phone.getText(REVOCATION_MESSAGE)).toBeHidden();
    await expect(phone.getButton("New evaluation")).toBeEnabled();
    expect(await store.listSessions()).toMatchObject([{ status: "completed", grade: "B", offerAmount: 12_000 }]);
  });
});
