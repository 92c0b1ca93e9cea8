import sharp from "sharp";
import { LANGUAGES } from "../src/shared/i18n";
import { buildSampleReport, buildSampleSession, CANCELLED_VALUES } from "../test/recordFixtures";
import { expect, test } from "./support/fixtures";
import { printPageTexts } from "./support/pdf";
import { STEP_TITLES } from "./support/phonePage";

const PAPER_FORMATS = ["A4", "Letter"] as const;

async function createPhotoDataUri(width: number, height: number) {
  const image = sharp({ create: { width, height, channels: 3, background: "gray" } });
  return `data:image/jpeg;base64,${(await image.jpeg().toBuffer()).toString("base64")}`;
}

test("acceptance check 9: a completed session is read-only, and its PDF lists 8 results and the grade", async ({
  pairedPhone: phone,
}) => {
  await phone.setHardwareState({ isAirplaneMode: true });
  await phone.startEvaluation({ deviceLabel: "Pixel 8" });
  await phone.recordResult("Display", "Fail", "Трещина <b>&");
  await phone.recordResult("Touch", "Not applicable", "Screen protector");
  await phone.passStepsUntil("Summary", "Battery");
  await phone.completeEvaluation({ gradeLabel: "Grade B", offer: "120.00" });
  await phone.launchApp();
  await phone.getButton(/Pixel 8/).click();

  await expect(phone.getText("Трещина <b>&")).toBeVisible();
  await expect(phone.page.getByRole("textbox").or(phone.page.getByRole("radio"))).toHaveCount(0);
  await expect(phone.getButton(/Display|Edit/)).toHaveCount(0);

  const [reportPage] = await Promise.all([phone.page.waitForEvent("popup"), phone.getButton("Share PDF").click()]);
  await expect(reportPage.getByRole("heading", { name: "Pixel 8" })).toBeVisible();
  const pageTexts = await printPageTexts(reportPage);

  expect(pageTexts).toHaveLength(1);
  const expectedResults = [
    "Display Fail Трещина <b>&",
    "Touch Not applicable Screen protector",
    ...STEP_TITLES.slice(2).map((stepTitle) => `${stepTitle} Pass`),
  ];
  for (const expectedText of [...expectedResults, "Grade B", "$120.00"]) {
    expect(pageTexts[0]).toContain(expectedText);
  }
});

for (const language of LANGUAGES) {
  test(`an ordinary report in ${language} is one page on A4 and on Letter`, async ({ page }) => {
    const photoDataUris = { front: await createPhotoDataUri(1440, 1920), rear: await createPhotoDataUri(1920, 1440) };
    await page.setContent(buildSampleReport({}, { language, photoDataUris }));

    for (const format of PAPER_FORMATS) {
      expect(await printPageTexts(page, format), format).toHaveLength(1);
    }
  });
}

test("a cancelled report with the longest reason is one page", async ({ page }) => {
  await page.setContent(buildSampleReport({ ...CANCELLED_VALUES, cancelReason: "No ID card".repeat(50), steps: [] }));

  expect(await printPageTexts(page)).toHaveLength(1);
});

test("eight notes of 500 characters continue on more pages, and none is split or cut", async ({ page }) => {
  const steps = buildSampleSession().steps.map((step) => ({
    ...step,
    note: `${step.stepKey.padEnd(499, " scratch")}.`,
  }));
  await page.setContent(buildSampleReport({ steps }));

  const pageTexts = await printPageTexts(page);

  expect(pageTexts.length).toBeGreaterThan(1);
  expect(pageTexts).toEqual(expect.arrayContaining(steps.map(({ note }) => expect.stringContaining(note))));
});
