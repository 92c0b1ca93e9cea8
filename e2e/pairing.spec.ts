import { expect, PHONE_VIEWPORT, test } from "./support/fixtures";
import { PhonePage } from "./support/phonePage";
import { clickButton } from "./support/portalActions";
import { decodeQrCode, signInAs } from "./support/portalPage";
import { startTapCounter } from "./support/tapCounter";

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

test("pairing from /pair takes 2 taps and no typing", async ({ page, store, createPage }) => {
  await signInAs(page, store, "technician");
  await page.goto("/portal/counter");
  await clickButton(page, "Pair a device");
  const phone = new PhonePage(await createPage({ viewport: PHONE_VIEWPORT }));
  await phone.page.goto((await decodeQrCode(page.getByRole("img", { name: "Pairing QR code" })))!);
  const getPageTapCount = await startTapCounter(phone);
  // Chromium has no handler for the app's URL scheme, so the test intercepts the link and delivers it.
  const appLinks = await phone.page.evaluateHandle(() => {
    const urls: string[] = [];
    window.navigation.addEventListener("navigate", (event) => {
      event.preventDefault();
      urls.push(event.destination.url);
    });
    return urls;
  });

  await phone.page.getByRole("link", { name: "Open Gradebench" }).click();
  const pageTapCount = await getPageTapCount();
  await phone.launchApp({ link: (await appLinks.jsonValue())[0]! });
  const getAppTapCount = await startTapCounter(phone);
  await expect(phone.getField("Technician name")).toHaveValue("Test Technician");
  await phone.getButton("Pair device").click();

  await expect(phone.getHeading(store.name)).toBeVisible();
  expect(pageTapCount + (await getAppTapCount())).toBe(2);
});
