import { expect, test } from "./support/fixtures";
import { STEP_TITLES } from "./support/phonePage";

test.beforeEach(({ pairedPhone }) => pairedPhone.startEvaluation({ deviceLabel: "Pixel 8" }));

test("acceptance check 4: Next stays disabled without a result", async ({ phone }) => {
  // Without `force`, Playwright waits until the button is enabled.
  await phone.getButton("Next").click({ force: true });

  await expect(phone.getButton("Next")).toBeDisabled();
  await expect(phone.getHeading("Display")).toBeVisible();
});

test("acceptance check 5: Not applicable with an empty note is refused", async ({ phone }) => {
  await phone.passStepsUntil("Touch");

  await phone.getOption("Your result", "Not applicable").click();

  await expect(phone.getText("Note required")).toBeVisible();
  await expect(phone.getOption("Your result", "Not applicable")).not.toBeChecked();
  await expect(phone.getButton("Next")).toBeDisabled();
});

test("scrolls Note required into view on a small phone", async ({ phone }) => {
  await phone.page.setViewportSize({ width: 320, height: 568 });

  await phone.getOption("Your result", "Not applicable").click();

  await expect(phone.getText("Note required")).toBeInViewport({ ratio: 1 });
});

test("acceptance check 8: Complete is disabled without a grade, and completes with B and 120.00", async ({
  phone,
  store,
}) => {
  await phone.passStepsUntil("Summary");
  await phone.getField("Offer").fill("120.00");
  await expect(phone.getText("Choose a grade to finish.")).toBeVisible();
  await expect(phone.getButton("Complete")).toBeDisabled();

  await phone.getOption("Grade", "Grade B").click();
  await phone.getButton("Complete").click();

  await expect(phone.getHeading("Completed")).toBeVisible();
  await expect(phone.getText("Synced")).toBeVisible();
  expect(await store.listSessions()).toMatchObject([
    {
      deviceLabel: "Pixel 8",
      status: "completed",
      grade: "B",
      offerAmount: 12_000,
      currency: "USD",
      steps: STEP_TITLES.map((stepTitle) => ({ stepKey: stepTitle.toLowerCase(), result: "pass" })),
    },
  ]);
});

test("acceptance check 10: a relaunch offers to resume, with the earlier results intact", async ({ phone }) => {
  await phone.recordResult("Display", "Pass");
  await phone.recordResult("Touch", "Fail", "Dead zone at the top edge");
  await expect(phone.getHeading("Battery")).toBeVisible();

  await phone.launchApp();

  await expect(phone.getText("Resume evaluation?")).toBeVisible();
  await phone.getButton("Resume").click();
  await expect(phone.getHeading("Battery")).toBeVisible();
  await phone.getButton("Back").click();
  await expect(phone.getOption("Your result", "Fail")).toBeChecked();
  await expect(phone.getField("Note")).toHaveValue("Dead zone at the top edge");
  await phone.getButton("Back").click();
  await expect(phone.getHeading("Display")).toBeVisible();
  await expect(phone.getOption("Your result", "Pass")).toBeChecked();
});
