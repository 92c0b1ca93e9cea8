import { buildPhoto } from "../server/test/support/documents";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/portalLocators";
import { expectNoAxeViolations, signInAs } from "./support/portalPage";
import { uploadEvaluation } from "./support/uploadEvaluation";

// The browser's zone differs from the store's.
test.use({ timezoneId: "Asia/Tokyo" });
test.beforeEach(({ page, store }) => signInAs(page, store, "manager"));

test("filters stay in the URL and are removable, and an empty result states its scope", async ({
  page,
  request,
  store,
}) => {
  await uploadEvaluation(request, store, { grade: "A" });
  await uploadEvaluation(request, store, { grade: "C" });
  await page.goto("/portal/evaluations?status=unknown");

  await getButton(page, "Filters").click();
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

test("the Dates field names the year of an earlier range", async ({ page }) => {
  await page.goto("/portal/evaluations?from=2020-01-01&to=2020-01-31");

  await expect(page.getByRole("button", { name: "Dates", exact: true })).toHaveText("Jan 1 – Jan 31, 2020");
});

test("zooming in keeps the center of the photo in view", async ({ page, request, store }) => {
  await page.goto(await uploadEvaluation(request, store, { photos: [buildPhoto("front")] }));
  await getButton(page, /^Open photo: /).click();
  const viewport = page.getByRole("group", { name: "Photo" });

  await getButton(page, "Zoom in").click();

  const scrollRatio = await viewport.evaluate(
    (element) => element.scrollTop / (element.scrollHeight - element.clientHeight),
  );
  expect(scrollRatio).toBeCloseTo(0.5, 1);
});

test("a discarded comment is not restored", async ({ page, request, store }) => {
  await page.goto(await uploadEvaluation(request, store));
  await page.getByLabel("Add a comment").fill("Box included");

  await page.getByRole("link", { name: "Counter" }).click();
  await getButton(page, "Discard").click();
  await page.getByRole("link", { name: "Pixel 8" }).click();

  await expect(page.getByLabel("Add a comment")).toHaveValue("");
});

test("axe finds no violation on Evaluations", async ({ page, request, store }) => {
  await uploadEvaluation(request, store, { photos: [buildPhoto("front"), buildPhoto("rear")] });
  await uploadEvaluation(request, store, { status: "in_progress", completedAt: null });

  await page.goto("/portal/evaluations?search=pixel");
  await getButton(page, "Filters").click();

  await expect(page.getByText("Seen before")).toBeVisible();
  await expectNoAxeViolations(page);
});

test("axe finds no violation on a record", async ({ page, request, store }) => {
  await uploadEvaluation(request, store);
  await page.goto(await uploadEvaluation(request, store, { photos: [buildPhoto("front"), buildPhoto("rear")] }));
  await expect(page.getByText("Seen before")).toBeVisible();
  await expectNoAxeViolations(page);
});

for (const buttonName of ["Record outcome", "Print label", "Correct IMEI", "Open photo", "Remove photo"]) {
  test(`axe finds no violation on the dialog of "${buttonName}"`, async ({ page, request, store }) => {
    await page.goto(await uploadEvaluation(request, store, { photos: [buildPhoto("front"), buildPhoto("rear")] }));

    await getButton(page, new RegExp(`^${buttonName}`)).click();

    await expect(page.getByRole("dialog")).toBeVisible();
    await expectNoAxeViolations(page);
  });
}
