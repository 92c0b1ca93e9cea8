import { expect, test } from "./support/fixtures";

test("acceptance check 1: a valid code and a name open Home with the store name", async ({ phone, createStore }) => {
  const store = await createStore({ name: "Uptown Trade-In" });

  await phone.submitPairingForm(await store.issuePairingCode(), "Maya Chen");

  await expect(phone.getHeading("Uptown Trade-In")).toBeVisible();
  await expect(phone.getText("Maya Chen")).toBeVisible();
  await expect(phone.getText("No evaluations yet")).toBeVisible();
});

test("acceptance check 2: an expired code is refused on Pairing", async ({ phone, store, consoleMonitor }) => {
  consoleMonitor.allowFailedRequests(/\/pairing\/redeem$/);

  await phone.submitPairingForm(await store.issuePairingCode({ isExpired: true }));

  await expect(phone.getText("Code invalid or expired")).toBeVisible();
  await expect(phone.getHeading("Pair with your store")).toBeVisible();
});

test("lists the device's records from the server after a reinstall", async ({ pairedPhone, createPhone, store }) => {
  await pairedPhone.runEvaluation({ deviceLabel: "Galaxy S24" });
  await expect(pairedPhone.getText("Record saved as No. 1")).toBeVisible();
  const { deviceId } = await pairedPhone.getHardwareState();
  await pairedPhone.page.close();

  const reinstalledPhone = await createPhone({ hardwareState: { deviceId } });
  await reinstalledPhone.pairDevice(await store.issuePairingCode());
  await reinstalledPhone.getButton(/Galaxy S24/).click();

  await expect(reinstalledPhone.getText("From the store’s records")).toBeVisible();
  await expect(reinstalledPhone.getText("$120.00")).toBeVisible();
});
