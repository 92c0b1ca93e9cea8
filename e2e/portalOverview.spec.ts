import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { parseExport } from "../server/test/support/exportParser";
import { expect, test } from "./support/fixtures";
import { expectNoAxeViolations, signInAs } from "./support/portalPage";
import { uploadEvaluation } from "./support/uploadEvaluation";

async function startExport(page: Page, optionLabels: string[]) {
  await page.getByRole("button", { name: "Export" }).click();
  for (const name of optionLabels) await page.getByRole("radio", { name }).check();
  await page.getByRole("button", { name: "Download" }).click();
}

async function downloadExport(page: Page, optionLabels: string[]) {
  const [download] = await Promise.all([page.waitForEvent("download"), startExport(page, optionLabels)]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test.use({ timezoneId: "Asia/Tokyo" });

test.beforeEach(async ({ page, request, store }) => {
  await signInAs(page, store, "manager");
  const recordPath = await uploadEvaluation(request, store, { deviceLabel: "小米 14", grade: "A" });
  await page.request.post(`${recordPath.replace("/portal", "/portal/api")}/outcomes`, {
    data: { kind: "purchased", amountPaid: 31_050 },
    failOnStatusCode: true,
  });
  await uploadEvaluation(request, store, { deviceLabel: "Pixel 8" });
  await page.goto("/portal/overview");
});

test("a figure opens the list that it counts", async ({ page }) => {
  await page.getByRole("link", { name: "Paid out $310.50" }).click();

  await expect(page.getByText("1 evaluation", { exact: true })).toBeVisible();
  await expect(page.getByRole("table", { name: "Evaluations" })).toContainText("小米 14");
});

test("the list of a figure shows its filters while the filter panel is closed", async ({ page }) => {
  await page.getByRole("link", { name: "Paid out $310.50" }).click();

  await expect(page.getByRole("button", { name: "Remove filter: By purchase date" })).toBeVisible();
});

test("a bar of the chart opens its day", async ({ page }) => {
  await page.goto("/portal/overview?range=today");
  const chart = page.getByRole("img", { name: "Bar chart" });
  await chart.hover();
  await expect(page.getByText("2 evaluated · 1 purchased")).toBeVisible();

  await chart.click();

  await expect(page.getByText("2 evaluations", { exact: true })).toBeVisible();
});

test("a preset survives a reload", async ({ page }) => {
  await page.getByRole("button", { name: "Last 30 days" }).click();
  await page.getByRole("menuitem", { name: "Last month" }).click();
  await expect(page).toHaveURL(/range=last-month/);

  await page.reload();

  await expect(page.getByRole("button", { name: "Last month" })).toBeVisible();
  await expect(page.getByRole("heading", { name: "No evaluations on these dates" })).toBeVisible();
});

test("Overview exports its purchases as XLSX", async ({ page }) => {
  const { fileName, bytes } = await downloadExport(page, ["By purchase date"]);

  expect(fileName).toMatch(/^gradebench-purchases-harbor-street-buyback-.+\.xlsx$/);
  expect(await parseExport("xlsx", bytes)).toMatchObject([{ Model: "小米 14", "Amount paid": 310.5 }]);
});

test("Evaluations exports its filtered list as CSV", async ({ page }) => {
  await page.goto("/portal/evaluations?grade=A");

  const { bytes } = await downloadExport(page, ["CSV"]);

  expect(await parseExport("csv", bytes)).toMatchObject([{ Model: "小米 14", "Amount paid": "310.50" }]);
});

test("the dialog shows a running export, then its failure", async ({ page, consoleMonitor }) => {
  consoleMonitor.allowFailedRequests(/\/exports$/);
  await page.route("**/exports", async (route) => {
    await expect(page.getByText("Exporting…")).toBeVisible();
    await route.abort();
  });

  await startExport(page, []);

  await expect(page.getByRole("alert")).toContainText("We can’t reach the server");
});

test("the chart, its table and the export dialog have no axe violations", async ({ page }) => {
  await expect(page.getByRole("img", { name: "Bar chart" })).toBeVisible();
  await expectNoAxeViolations(page);

  await page.getByText("Table", { exact: true }).click();
  await expectNoAxeViolations(page);

  await page.getByRole("button", { name: "Export" }).click();
  await expect(page.getByRole("dialog", { name: "Export" })).toBeVisible();
  await expectNoAxeViolations(page);
});
