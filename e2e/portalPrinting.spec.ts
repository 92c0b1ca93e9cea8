import { getDocumentProxy } from "unpdf";
import { STEP_KEYS } from "../server/src/domain/session";
import type { StepResult } from "../server/src/modules/sessions/schemas";
import { buildPhoto, buildStep } from "../server/test/support/documents";
import { expect, test } from "./support/fixtures";
import { printPageTexts } from "./support/pdf";
import { STEP_TITLES } from "./support/phonePage";
import { getButton } from "./support/portalLocators";
import { clickAndAwaitPrint, decodeQrCode, signInAs } from "./support/portalPage";
import { uploadEvaluation } from "./support/uploadEvaluation";

const IMEI = "004400001234564";
const MILLIMETERS_PER_POINT = 25.4 / 72;

// The scale factor approximates a 203 dpi label printer.
test.use({ deviceScaleFactor: 2 });
test.beforeEach(({ page, store }) => signInAs(page, store, "manager"));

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
