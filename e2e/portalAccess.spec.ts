import { randomUUID } from "node:crypto";
import { expect, test } from "./support/fixtures";
import { clickButton, expectHeading, inviteTechnician, selectMenuItem, submitSignIn } from "./support/portalActions";
import { expectNoAxeViolations, signInAs } from "./support/portalPage";
import { uploadEvaluation } from "./support/uploadEvaluation";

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
