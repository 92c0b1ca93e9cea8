import { randomUUID } from "node:crypto";
import { buildPhoto } from "../../server/test/support/documents";
import { clickButton } from "../support/portalActions";
import { signInAs } from "../support/portalPage";
import { uploadEvaluation } from "../support/uploadEvaluation";
import { test } from "./fixtures";
import { openOverlay, openPath } from "./portalNavigation";

test.beforeEach(({ page, store }) => signInAs(page, store, "owner"));

test("a used code, an expired code and a stale Counter", async ({
  page,
  request,
  store,
  consoleMonitor,
  captureState,
}) => {
  consoleMonitor.allowFailedRequests(/\/portal\/api\//);
  const codeGroup = page.getByRole("group", { name: "Pairing code" });
  await uploadEvaluation(request, store);
  await page.clock.install();
  await openPath(page, "counter");
  await clickButton(page, "Pair a device");
  const data = { code: await codeGroup.textContent(), technicianName: "Maya Chen", deviceId: randomUUID() };
  await request.post("/pairing/redeem", { data, failOnStatusCode: true });
  await page.getByRole("heading", { name: "Device paired" }).waitFor();
  await captureState("counter-code-used");

  await clickButton(page, "Pair a device");
  await codeGroup.waitFor();
  await page.clock.fastForward("10:00");
  await page.getByRole("heading", { name: "The code expired" }).waitFor();
  await captureState("counter-code-expired");

  await page.route("**/portal/api/**", (route) => route.abort());
  await page.getByText("This may be out of date.").waitFor();
  await clickButton(page, "Pair a device");
  await clickButton(page, "Declined");
  await captureState("counter-offline");
});

test("a record's unsaved input, failed requests and an expired sign-in", async ({
  page,
  request,
  store,
  consoleMonitor,
  captureState,
}) => {
  consoleMonitor.allowFailedRequests(/\/portal\/api\//);
  await page.route("**/photos/*/thumbnail", (route) => route.abort());
  await uploadEvaluation(request, store, { photos: [buildPhoto("front"), buildPhoto("rear")] });
  await openPath(page, "counter");
  await page.getByRole("link", { name: "Pixel 8" }).click();
  await page.getByText("Not loaded. Reload to retry.").waitFor();
  await captureState("record-photos-unavailable", { isScrolled: true });

  await openOverlay(page, "Record outcome");
  await page.getByRole("dialog").getByText("Declined").click();
  await captureState("record-decline-dialog");
  await page.getByRole("dialog").getByText("Voided").click();
  await clickButton(page, "Save outcome");
  await captureState("record-void-dialog-invalid");
  await page.keyboard.press("Escape");
  await page.getByText("Discard them?").waitFor();
  await captureState("dialog-discard-question");
  await clickButton(page, "Discard");

  await page.getByLabel("Add a comment").fill("Box included");
  await page.evaluate(() => history.back());
  await page.getByRole("dialog").waitFor();
  await captureState("record-comment-discard-dialog");
  await page.keyboard.press("Escape");
  // The record polls for its missing photo, so the next poll gets a 401.
  await page.context().clearCookies();
  await page.getByLabel("Email").waitFor();
  await captureState("sign-in-expired");
});

test("editing a member, a password reset and a failed page script", async ({
  page,
  store,
  consoleMonitor,
  captureState,
}) => {
  consoleMonitor.allowFailedRequests(/\/portal\//);
  const { email } = await store.createStaffMember("technician");
  async function openMemberDialog(name: string) {
    await openPath(page, "staff");
    await page.getByRole("row").filter({ hasText: email }).getByRole("button").click();
    await page.getByRole("menuitem", { name }).click();
    await page.getByRole("dialog").waitFor();
  }

  await openMemberDialog("Edit");
  await captureState("staff-edit-dialog");
  await openMemberDialog("Create reset link");
  await page.goto(await page.getByRole("textbox", { name: "Reset link" }).inputValue());
  await page.getByLabel("New password").waitFor();
  await captureState("reset-password");

  await page.route(/SettingsPage/, (route) => route.abort());
  await page.goto("/portal/settings");
  await page.getByText("This page didn’t open").waitFor();
  await captureState("page-error");
});
