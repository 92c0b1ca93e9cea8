import type { Page } from "@playwright/test";
import { buildPhoto } from "../server/test/support/documents";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/portalLocators";
import { expectNoAxeViolations, signInAs } from "./support/portalPage";
import { uploadEvaluation } from "./support/uploadEvaluation";

function getPairingCode(page: Page) {
  return page.getByRole("group", { name: "Pairing code" });
}

async function issuePairingCode(page: Page) {
  await page.goto("/portal/counter");
  await getButton(page, "Pair a device").click();
  return (await getPairingCode(page).textContent())!;
}

test.beforeEach(({ page, store }) => signInAs(page, store, "technician"));

test("Counter shows the pairing and the progress of an evaluation without a reload", async ({ page, phone }) => {
  await phone.pairDevice(await issuePairingCode(page));
  await expect(page.getByRole("heading", { name: "Device paired" })).toBeVisible();

  const card = page.getByRole("article", { name: "No. 1" });
  await phone.startEvaluation({ deviceLabel: "Pixel 8" });
  await phone.recordResult("Display", "Fail");
  await expect(card).toContainText("step 2 of 8 · Display failed");

  await phone.passStepsUntil("Summary", "Touch");
  await phone.completeEvaluation();
  await expect(card).toContainText("Record saved");
  await expect(card).toContainText("Still paired");
});

test("an unused code survives a reload", async ({ page }) => {
  const code = await issuePairingCode(page);

  await page.reload();

  await expect(getPairingCode(page)).toHaveText(code);
});

test("another user of the same tab does not see the code", async ({ page, store }) => {
  await issuePairingCode(page);

  await signInAs(page, store, "technician");
  await page.reload();

  await expect(page.getByRole("heading", { name: "Ready for the next device" })).toBeVisible();
});

test("an unused code expires after 10 minutes", async ({ page }) => {
  await page.clock.install();
  await issuePairingCode(page);

  await page.clock.fastForward("10:00");

  await expect(page.getByRole("heading", { name: "The code expired" })).toBeVisible();
});

test("Counter keeps its list and warns while the server is unreachable", async ({
  page,
  request,
  store,
  consoleMonitor,
}) => {
  await uploadEvaluation(request, store);
  await page.goto("/portal/counter");
  await expect(page.getByRole("article")).toBeVisible();
  consoleMonitor.allowFailedRequests(/\/portal\/api\/counter/);

  await page.route("**/portal/api/counter*", (route) => route.abort());

  await expect(page.getByText("This may be out of date.")).toBeVisible();
  await expect(page.getByRole("article")).toBeVisible();
  await page.unrouteAll();
  await expect(page.getByText("This may be out of date.")).toBeHidden();
});

test("a technician records a decline and then a purchase, once for each double click", async ({
  page,
  request,
  store,
}) => {
  await uploadEvaluation(request, store, { offerAmount: 32_000 });
  await signInAs(page, store, "technician");
  await page.goto("/portal/counter");

  await getButton(page, "Declined").dblclick();
  await getButton(page, "Change outcome").click();
  await expect(page.getByLabel("Amount paid")).toHaveValue("320.00");
  await page.getByLabel("Amount paid").fill("335,50");
  await getButton(page, "Save outcome").dblclick();

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByRole("article")).toContainText("Purchased");
  await expect(page.getByText("$")).toHaveCount(0);
  await page.getByRole("link", { name: "Pixel 8" }).click();
  const events = page.getByRole("list", { name: "History" }).getByRole("listitem");
  await expect(events).toHaveText([/^Purchased for \$335\.50/, /^Declined/, /^Record received/, /^Device paired/]);
});

test("a click on the Seen before notice opens the record", async ({ page, request, store }) => {
  await uploadEvaluation(request, store);
  const recordPath = await uploadEvaluation(request, store);
  await signInAs(page, store, "technician");
  await page.goto("/portal/counter");

  // Without `force`, Playwright refuses to click through the link's hit area.
  await page.getByText("Seen before").click({ force: true });

  await expect(page).toHaveURL(recordPath);
});

test("axe finds no violation on Counter", async ({ page, request, store }) => {
  await uploadEvaluation(request, store, { photos: [buildPhoto("front"), buildPhoto("rear")] });
  await uploadEvaluation(request, store, { status: "in_progress", completedAt: null });
  await signInAs(page, store, "manager");

  await issuePairingCode(page);

  await expect(page.getByText("Seen before")).toBeVisible();
  await expectNoAxeViolations(page);
});
