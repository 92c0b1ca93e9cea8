import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { expect } from "./support/fixtures";
import { PhonePage } from "./support/phonePage";
import { decodeQrCode, expectNoAxeViolations, signInAs } from "./support/portalPage";
import { test } from "./support/productionServer";
import { startTapCounter } from "./support/stepTools";
import { uploadEvaluation } from "./support/uploadEvaluation";

const IMEI = "004400001234564";
const PHONE_OPTIONS = { viewport: { width: 390, height: 844 } };

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}

function expectHeading(page: Page, name: string) {
  return expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}

async function selectMenuItem(page: Page, menuName: string | RegExp, name: string) {
  await clickButton(page, menuName);
  await page.getByRole("menuitem", { name }).click();
}

async function submitSignIn(page: Page, { email, password }: { email: string; password: string }) {
  await page.getByLabel("Email").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await clickButton(page, "Sign in");
}

async function acceptInvitation(page: Page, invitationUrl: string, password: string) {
  await page.goto(invitationUrl);
  await page.getByLabel("New password").fill(password);
  await clickButton(page, "Accept invitation");
}

/** Invites a technician from the Staff page and returns the invitation's URL. */
async function inviteTechnician(page: Page, email: string) {
  await clickButton(page, "Invite someone");
  await page.getByRole("textbox", { name: "Name" }).fill("Ana Ruiz");
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await clickButton(page, "Create invitation");
  return page.getByLabel("Invitation link").inputValue();
}

test.beforeEach(({ consoleMonitor }) => consoleMonitor.allowFailedRequests(/\/portal\/api\/me$/));

test("acceptance check 11: a new organization on the production server pairs and revokes a device", async ({
  productionServer,
  page: ownerPage,
  createPage,
  consoleMonitor,
}) => {
  test.slow();
  const technician = { email: "ana@example.com", password: randomUUID() };
  const technicianPage = await createPage();
  const phone = new PhonePage(await createPage(PHONE_OPTIONS));

  await test.step("the owner accepts the invitation", async () => {
    await acceptInvitation(ownerPage, productionServer.invitationUrl, randomUUID());
    await expectHeading(ownerPage, "Overview");
  });

  await test.step("an invited technician accepts and signs in", async () => {
    await ownerPage.getByRole("link", { name: "Staff" }).click();
    await acceptInvitation(technicianPage, await inviteTechnician(ownerPage, technician.email), technician.password);
    await clickButton(ownerPage, "Done");
    await selectMenuItem(technicianPage, /^Account/, "Sign out");
    await submitSignIn(technicianPage, technician);
  });

  await test.step("the evaluation of a device paired from Counter arrives", async () => {
    await clickButton(technicianPage, "Pair a device");
    await phone.launchApp({ apiUrl: productionServer.url });
    await phone.pairDevice((await technicianPage.getByRole("group", { name: "Pairing code" }).textContent())!);
    await phone.runEvaluation({ deviceLabel: "Pixel 8", serial: IMEI });
    await expect(technicianPage.getByRole("article", { name: "No. 1" })).toContainText("Record saved");
    await phone.getButton("Close").click();
    await phone.setHardwareState({ isInForeground: false });
  });

  await test.step("the last six digits of the IMEI find it", async () => {
    await ownerPage.goto(`${productionServer.url}/portal/evaluations?search=999999`);
    await expect(ownerPage.getByText("Searched: Downtown")).toBeVisible();
    await ownerPage.getByRole("searchbox").fill(IMEI.slice(-6));
    await expect(ownerPage.getByRole("link", { name: "Pixel 8" })).toBeVisible();
  });

  await test.step("the app shows the revocation", async () => {
    consoleMonitor.allowFailedRequests(/\/sessions/);
    await ownerPage.getByRole("link", { name: "Devices" }).click();
    await expect(ownerPage.getByRole("row", { name: "Pixel 8" })).toContainText("Ana Ruiz");
    await clickButton(ownerPage, "Revoke Pixel 8");
    await clickButton(ownerPage, "Revoke");
    await expect(ownerPage.getByText("was revoked")).toBeVisible();
    await phone.setHardwareState({ isInForeground: true });
    await expect(phone.getText("Device unpaired by store – re-pair to sync")).toBeVisible();
    await expect(phone.getButton("New evaluation")).toBeDisabled();
  });
});

test("pairing from /pair takes 2 taps and no typing", async ({ page, store, createPage }) => {
  await signInAs(page, store, "technician");
  await page.goto("/portal/counter");
  await clickButton(page, "Pair a device");
  const phone = new PhonePage(await createPage(PHONE_OPTIONS));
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

test("a manager's reset link sets a new password once", async ({ page, store, createPage, consoleMonitor }) => {
  const { name, email } = await store.createStaffMember("technician");
  const password = randomUUID();
  await signInAs(page, store, "manager");
  await page.goto("/portal/staff");
  await selectMenuItem(page, `Actions for ${name}`, "Create reset link");
  const resetUrl = await page.getByRole("textbox", { name: "Reset link" }).inputValue();
  const technicianPage = await createPage();

  await technicianPage.goto(resetUrl);
  await technicianPage.getByLabel("New password").fill(password);
  await clickButton(technicianPage, "Save password");

  await selectMenuItem(technicianPage, /^Account/, "Sign out");
  await submitSignIn(technicianPage, { email, password });
  await expectHeading(technicianPage, "Counter");
  consoleMonitor.allowFailedRequests(/\/password-links\/lookup$/);
  await technicianPage.goto(resetUrl);
  await expectHeading(technicianPage, "This link no longer works");
});

test("a changed password replaces the previous one", async ({ page, store, consoleMonitor }) => {
  const technician = await store.createStaffMember("technician");
  const password = randomUUID();
  await page.goto("/portal/");
  await submitSignIn(page, technician);

  await selectMenuItem(page, /^Account/, "Change password");
  await page.getByLabel("Current password").fill(technician.password);
  await page.getByLabel("New password").fill(password);
  await clickButton(page, "Change password");

  await expect(page.getByText("Your password was changed.")).toBeVisible();
  await selectMenuItem(page, /^Account/, "Sign out");
  consoleMonitor.allowFailedRequests(/\/auth\/sign-in$/);
  await submitSignIn(page, technician);
  await expect(page.getByText("That email and password don’t match")).toBeVisible();
  await submitSignIn(page, { ...technician, password });
  await expectHeading(page, "Counter");
});

test("axe finds no violation on sign-in and /pair", async ({ page }) => {
  const headingsByPath = {
    "/portal/sign-in": "Sign in",
    "/pair": "This link has no pairing code",
    "/pair#code=K7M4QX&name=Ana": "Pair this device",
  };

  for (const [path, heading] of Object.entries(headingsByPath)) {
    await page.goto(path);
    await expectHeading(page, heading);
    await expectNoAxeViolations(page);
  }
});

test("axe finds no violation on an invitation and Change password", async ({ page, store }) => {
  await signInAs(page, store, "owner");
  await page.goto("/portal/staff");
  const invitationUrl = await inviteTechnician(page, `${randomUUID()}@example.com`);
  await expectNoAxeViolations(page);

  await page.goto(invitationUrl);
  await expectHeading(page, `Join ${store.name}`);
  await expectNoAxeViolations(page);

  await page.goto("/portal/change-password");
  await expectHeading(page, "Change password");
  await expectNoAxeViolations(page);
});

test("axe finds no violation on Staff, Devices, Activity and Settings", async ({ page, request, store }) => {
  await uploadEvaluation(request, store);
  await signInAs(page, store, "owner");
  const tableNamesByPath = { staff: "Staff", devices: "Devices", activity: "Activity", settings: "Stores" };

  for (const [path, name] of Object.entries(tableNamesByPath)) {
    await page.goto(`/portal/${path}`);
    await expect(page.getByRole("table", { name })).toBeVisible();
    await expectNoAxeViolations(page);
  }
});
