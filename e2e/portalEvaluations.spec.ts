import type { Page } from "@playwright/test";
import { getDocumentProxy } from "unpdf";
import { STEP_KEYS } from "../server/src/domain/session";
import type { StepResult } from "../server/src/modules/sessions/schemas";
import { buildPhoto, buildStep } from "../server/test/support/documents";
import { expect, test } from "./support/fixtures";
import { printPageTexts } from "./support/pdf";
import { STEP_TITLES } from "./support/phonePage";
import { clickAndAwaitPrint, decodeQrCode, expectNoAxeViolations, signInAs } from "./support/portalPage";
import { uploadEvaluation } from "./support/uploadEvaluation";

const IMEI = "004400001234564";
const MILLIMETERS_PER_POINT = 25.4 / 72;

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

// The browser's zone differs from the store's. The scale factor approximates a 203 dpi label printer.
test.use({ timezoneId: "Asia/Tokyo", deviceScaleFactor: 2 });
test.beforeEach(({ page, store }) => signInAs(page, store, "manager"));

test("acceptance check 11: a device paired from Counter syncs, is found by IMEI and is revoked", async ({
  page,
  store,
  phone,
  createPage,
  consoleMonitor,
}) => {
  const counter = await createPage();
  await signInAs(counter, store, "technician");
  await counter.goto("/portal/counter");
  await getButton(counter, "Pair a device").click();
  const code = (await counter.getByRole("group", { name: "Pairing code" }).textContent())!;
  expect(await decodeQrCode(counter.getByRole("img", { name: "Pairing QR code" }))).toContain(`/pair#code=${code}`);
  await phone.pairDevice(code);
  await expect(counter.getByRole("heading", { name: "Device paired" })).toBeVisible();

  const card = counter.getByRole("article", { name: "No. 1" });
  await phone.startEvaluation({ deviceLabel: "Pixel 8", serial: IMEI });
  await phone.recordResult("Display", "Fail");
  await expect(card).toContainText("step 2 of 8 · Display failed");
  await phone.passStepsUntil("Summary", "Touch");
  await phone.completeEvaluation();
  await expect(card).toContainText("Record saved");
  await expect(card).toContainText("Still paired");
  await phone.getButton("Close").click();
  await phone.setHardwareState({ isInForeground: false });

  await page.goto("/portal/evaluations");
  await page.getByRole("searchbox").fill(IMEI.slice(-6));
  await expect(page).toHaveURL(/search=234564/);
  await page.getByRole("link", { name: "Pixel 8" }).click();
  await expect(page.getByText("7 passed, 1 failed")).toBeVisible();

  consoleMonitor.allowFailedRequests(/\/sessions/);
  await page.getByRole("link", { name: "Devices" }).click();
  await getButton(page, /^Revoke /).click();
  await getButton(page, "Revoke").click();
  await expect(page.getByText("was revoked")).toBeVisible();
  await phone.setHardwareState({ isInForeground: true });
  await expect(phone.getText("Device unpaired by store – re-pair to sync")).toBeVisible();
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

test("filters stay in the URL and are removable, and an empty result states its scope", async ({
  page,
  request,
  store,
}) => {
  await uploadEvaluation(request, store, { grade: "A" });
  await uploadEvaluation(request, store, { grade: "C" });
  await page.goto("/portal/evaluations?status=unknown");

  await page.getByRole("combobox", { name: "Grade" }).selectOption("A");
  await expect(page).toHaveURL(/grade=A/);
  await page.reload();
  await expect(page.getByText("1 evaluation", { exact: true })).toBeVisible();
  await page.getByRole("searchbox").fill("9999");
  await expect(page.getByText(`Searched: ${store.name}, all dates.`)).toBeVisible();

  await getButton(page, "Remove filter: “9999”").click();
  await expect(page.getByRole("searchbox")).toHaveValue("");
  await getButton(page, "Remove filter: Grade A").click();
  await expect(page.getByText("2 evaluations", { exact: true })).toBeVisible();
});

test("a record shows its time in the store's zone", async ({ page, request, store }) => {
  const completedAt = new Date();
  const expectedTime = completedAt.toLocaleString("en-US", {
    dateStyle: "medium",
    timeStyle: "short",
    timeZone: "America/Chicago",
  });

  await page.goto(await uploadEvaluation(request, store, { completedAt: completedAt.toISOString() }));

  await expect(page.getByText(`Completed ${expectedTime}`)).toBeVisible();
});

test("a manager removes a photo that never arrived", async ({ page, request, store }) => {
  await page.goto(await uploadEvaluation(request, store, { photos: [buildPhoto("front"), buildPhoto("rear")] }));
  await expect(page.getByText("1 of 2 photos received")).toBeVisible();

  await getButton(page, "Remove photo: Rear camera").click();
  await page.getByLabel("Reason").fill("The phone was erased");
  await getButton(page, "Remove photo").click();

  await expect(page.getByText("Rear camera photo removed: The phone was erased")).toBeVisible();
  await expect(page.getByText("1 of 2 photos received")).toBeHidden();
});

test("the report is one page with 8 results, notes, sub-results, the grade and the outcome", async ({
  page,
  request,
  store,
}) => {
  const stepOverrides: Record<string, Partial<StepResult>> = {
    display: { result: "fail", note: "Трещина <b>&" },
    audio: { subResults: { speaker: "pass", earpiece: "fail" } },
    connectivity: { result: "na", note: "No SIM" },
  };
  const steps = STEP_KEYS.map((stepKey) => buildStep({ stepKey, ...stepOverrides[stepKey] }));
  await uploadEvaluation(request, store, { steps, photos: [buildPhoto("front")] });
  await page.goto("/portal/counter");
  await getButton(page, "Purchased").click();
  await getButton(page, "Save outcome").click();

  await clickAndAwaitPrint(page.getByRole("link", { name: "Report" }));
  const pageTexts = await printPageTexts(page);

  expect(pageTexts).toHaveLength(1);
  expect(await printPageTexts(page, "A4")).toHaveLength(1);
  const expectedTexts = [
    "Display Fail Трещина <b>&",
    ...STEP_TITLES.slice(1, -1).map((stepTitle) => `${stepTitle} Pass`),
    "Connectivity Not applicable No SIM",
    "Fail: Earpiece",
    "Grade B",
    "Purchased for $120.00",
    IMEI,
    store.name,
    "not a receipt",
  ];
  for (const expectedText of expectedTexts) expect(pageTexts[0]).toContain(expectedText);
  expect(pageTexts[0]).not.toMatch(/Print report|was marked as/);
});

test("the report has staff comments only when asked for", async ({ page, request, store }) => {
  await page.goto(await uploadEvaluation(request, store));
  await page.getByLabel("Add a comment").fill("Box included");
  await getButton(page, "Save comment").click();
  await expect(page.getByText("Comment by")).toBeVisible();
  expect((await printPageTexts(page))[0]).not.toContain("Box included");

  await page.getByLabel("Include comments in the printed report").check();

  expect((await printPageTexts(page))[0]).toContain("Box included");
});

test("the report continues eight 500-character notes on more pages and splits none", async ({
  page,
  request,
  store,
}) => {
  const steps = STEP_KEYS.map((stepKey) => buildStep({ stepKey, note: `${stepKey.padEnd(499, " scratch")}.` }));
  await page.goto(await uploadEvaluation(request, store, { steps }));

  await clickAndAwaitPrint(getButton(page, "Print report"));

  const pageTexts = await printPageTexts(page);
  expect(pageTexts).toHaveLength(2);
  for (const { note } of steps) expect(pageTexts).toContainEqual(expect.stringContaining(note));
});

test("the label is one 50 × 25 mm page, shortens only the model and links to the record", async ({
  page,
  request,
  store,
}) => {
  const deviceLabel = "Samsung Galaxy Z Fold6 Special Edition 1 TB Crafted Black WW";
  const steps = STEP_KEYS.map((stepKey) => buildStep({ stepKey, result: "fail" }));
  await page.goto(await uploadEvaluation(request, store, { deviceLabel, steps, grade: "parts" }));
  await getButton(page, "Correct IMEI").click();
  await page.getByRole("textbox", { name: "IMEI or serial" }).fill("zx12 ab34-cd56 ef78 gh90");
  await page.getByLabel("Reason").fill("Read from the housing");
  await getButton(page, "Save correction").click();

  await clickAndAwaitPrint(getButton(page, "Print label"));

  expect(await printPageTexts(page)).toEqual([
    expect.stringMatching(`^No. 1 For parts Samsung Galaxy .*… ZX12AB34CD56EF78GH90 ${STEP_TITLES.join(", ")} failed`),
  ]);
  const pdf = await getDocumentProxy(new Uint8Array(await page.pdf({ preferCSSPageSize: true })));
  expect((await pdf.getPage(1)).view.map((points) => Math.round(points * MILLIMETERS_PER_POINT))).toEqual([
    0, 0, 50, 25,
  ]);
  await page.emulateMedia({ media: "print" });
  expect(await decodeQrCode(page.getByRole("img", { name: "QR code" }))).toBe(page.url());
});

test("axe finds no violation on Counter and Evaluations", async ({ page, request, store }) => {
  await uploadEvaluation(request, store, { photos: [buildPhoto("front"), buildPhoto("rear")] });
  await uploadEvaluation(request, store, { status: "in_progress", completedAt: null });

  await page.goto("/portal/evaluations?search=pixel");
  await expect(page.getByText("Seen before")).toBeVisible();
  await expectNoAxeViolations(page);

  await page.goto("/portal/counter");
  await getButton(page, "Pair a device").click();
  await expect(page.getByRole("timer")).toBeVisible();
  await expectNoAxeViolations(page);
});

test("axe finds no violation on a record and its dialogs", async ({ page, request, store }) => {
  await uploadEvaluation(request, store);
  await page.goto(await uploadEvaluation(request, store, { photos: [buildPhoto("front"), buildPhoto("rear")] }));
  await expect(page.getByText("Seen before")).toBeVisible();
  await expectNoAxeViolations(page);

  for (const buttonName of ["Record outcome", "Print label", "Correct IMEI", /^Open photo/, /^Remove photo/]) {
    await getButton(page, buttonName).click();
    await expect(page.getByRole("dialog")).toBeVisible();
    await expectNoAxeViolations(page);
    await getButton(page, "Close").click();
  }
});
