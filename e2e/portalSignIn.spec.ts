import type { Page } from "@playwright/test";
import { buildPhoto } from "../server/test/support/documents";
import { expect, test } from "./support/fixtures";
import { clickButton, expectHeading, selectMenuItem, submitSignIn } from "./support/portalActions";
import { getButton } from "./support/portalLocators";
import { signInAs } from "./support/portalPage";
import { uploadEvaluation } from "./support/uploadEvaluation";

const TYPED_TEXT = "Typed before the expiry";

/** Deletes the cookie, as the browser does at its expiry, and clicks the button that then gets a 401. */
async function submitWithExpiredSignIn(page: Page, buttonName: string) {
  await page.context().clearCookies();
  await clickButton(page, buttonName);
  await expectHeading(page, "Sign in");
}

/** Makes the portal refetch its queries, as a return to its tab does. */
function dispatchVisibilityChange(page: Page) {
  return page.evaluate(() => window.dispatchEvent(new Event("visibilitychange")));
}

async function fillVoidReason(page: Page) {
  await clickButton(page, "Record outcome");
  await page.getByRole("dialog").getByText("Voided").click();
  await page.getByLabel("Reason").fill(TYPED_TEXT);
}

test("a signed-in visit loads the user with one request", async ({ page, store }) => {
  await signInAs(page, store, "technician");
  const apiPaths: string[] = [];
  page.on("request", (request) => apiPaths.push(...(request.url().match(/\/portal\/api\/.*/) ?? [])));

  await page.goto("/portal/change-password");

  await expectHeading(page, "Change password");
  expect(apiPaths).toEqual(["/portal/api/me"]);
});

test("a signed-out visit continues to its page after the sign-in", async ({ page, store }) => {
  await page.goto("/portal/devices?scope=all");

  await submitSignIn(page, await store.createStaffMember("manager"));

  await expect(page).toHaveURL("/portal/devices?scope=all");
});

test.describe("after the sign-in ends", () => {
  test.beforeEach(({ consoleMonitor }) => consoleMonitor.allowFailedRequests(/\/portal\/api\/(?!me$)/));

  test("the same user gets an unsaved comment back", async ({ page, request, store }) => {
    const technician = await signInAs(page, store, "technician");
    await page.goto(await uploadEvaluation(request, store));
    await page.getByLabel("Add a comment").fill(TYPED_TEXT);

    await submitWithExpiredSignIn(page, "Save comment");
    await submitSignIn(page, technician);

    await expect(page.getByLabel("Add a comment")).toHaveValue(TYPED_TEXT);
  });

  test("the same user can submit the outcome dialog again", async ({ page, request, store }) => {
    const technician = await signInAs(page, store, "technician");
    await page.goto(await uploadEvaluation(request, store));
    await fillVoidReason(page);

    await submitWithExpiredSignIn(page, "Save outcome");
    await submitSignIn(page, technician);
    await clickButton(page, "Save outcome");

    await expect(page.getByRole("note")).toHaveText(`Voided: ${TYPED_TEXT}`);
  });

  const DIALOGS = [
    { path: "counter", buttonName: "Purchased", fieldName: /^Amount paid/ },
    { path: "record", buttonName: "Correct IMEI", fieldName: "Reason" },
    { path: "record", buttonName: "Remove photo: Rear camera", fieldName: "Reason" },
    { path: "staff", buttonName: "Invite someone", fieldName: "Name" },
    { path: "settings", buttonName: "Add a store", fieldName: "Name" },
  ];
  for (const { path, buttonName, fieldName } of DIALOGS) {
    test(`the same user gets the dialog of "${buttonName}" back`, async ({ page, request, store }) => {
      const owner = await signInAs(page, store, "owner");
      const recordPath = await uploadEvaluation(request, store, { photos: [buildPhoto("front"), buildPhoto("rear")] });
      await page.goto(path === "record" ? recordPath : `/portal/${path}`);
      await clickButton(page, buttonName);
      const field = page.getByRole("textbox", { name: fieldName });
      await field.fill(TYPED_TEXT);

      await page.context().clearCookies();
      await dispatchVisibilityChange(page);
      await expectHeading(page, "Sign in");
      await submitSignIn(page, owner);

      await expect(field).toHaveValue(TYPED_TEXT);
    });
  }

  test("a restored dialog that is cancelled opens empty", async ({ page, store }) => {
    const owner = await signInAs(page, store, "owner");
    await page.goto("/portal/settings");
    await clickButton(page, "Add a store");
    await page.getByLabel("Name").fill(TYPED_TEXT);
    await submitWithExpiredSignIn(page, "Add store");
    await submitSignIn(page, owner);

    await clickButton(page, "Cancel");
    await clickButton(page, "Add a store");

    await expect(page.getByLabel("Name")).toHaveValue("");
  });

  test("another user gets neither the page nor its input", async ({ page, request, store }) => {
    await signInAs(page, store, "technician");
    await page.goto(await uploadEvaluation(request, store));
    await page.getByLabel("Add a comment").fill(TYPED_TEXT);
    await fillVoidReason(page);
    await submitWithExpiredSignIn(page, "Save outcome");

    await submitSignIn(page, await store.createStaffMember("technician"));

    await expectHeading(page, "Counter");
    await page.getByRole("link", { name: "Pixel 8" }).click();
    await expect(page.getByLabel("Add a comment")).toHaveValue("");
    await expect(page.getByRole("dialog")).toBeHidden();
    expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain(TYPED_TEXT);
  });

  test("another user's sign-in after a page load discards the stored input", async ({ page, request, store }) => {
    await signInAs(page, store, "technician");
    await page.goto(await uploadEvaluation(request, store));
    await page.getByLabel("Add a comment").fill(TYPED_TEXT);
    await page.context().clearCookies();
    await page.goto("/portal/sign-in");

    await submitSignIn(page, await store.createStaffMember("technician"));

    await expectHeading(page, "Counter");
    expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain(TYPED_TEXT);
  });

  test("a sign-out in a second tab discards the input of the first", async ({ page, request, store }) => {
    const technician = await signInAs(page, store, "technician");
    const recordPath = await uploadEvaluation(request, store);
    await page.goto(recordPath);
    await page.getByLabel("Add a comment").fill(TYPED_TEXT);
    const secondTab = await page.context().newPage();
    await secondTab.goto("/portal/counter");

    await selectMenuItem(secondTab, /^Account/, "Sign out");
    await submitSignIn(page, technician);

    await page.getByRole("link", { name: "Pixel 8" }).click();
    await expect(page.getByLabel("Add a comment")).toHaveValue("");
  });

  test("another user's sign-in in a second tab replaces the page", async ({ page, request, store }) => {
    await signInAs(page, store, "technician");
    await page.goto(await uploadEvaluation(request, store));
    await fillVoidReason(page);

    await signInAs(page, store, "manager");
    await dispatchVisibilityChange(page);

    await expectHeading(page, "Overview");
    await expect(page.getByRole("dialog")).toBeHidden();
  });

  test("a deactivated user's page is removed", async ({ page, request, store, createPage }) => {
    const technician = await signInAs(page, store, "technician");
    await page.goto(await uploadEvaluation(request, store));
    await fillVoidReason(page);
    const managerPage = await createPage();
    await signInAs(managerPage, store, "manager");
    await managerPage.goto("/portal/staff");

    await selectMenuItem(managerPage, `Actions for ${technician.name}`, "Deactivate");
    await clickButton(managerPage, "Deactivate");
    await expect(managerPage.getByText("Deactivated")).toBeVisible();
    await clickButton(page, "Save outcome");

    await expectHeading(page, "Sign in");
    await expect(page.locator("body")).not.toContainText("Pixel 8");
  });

  test("a sign-out has discarded an unsaved comment", async ({ page, request, store }) => {
    const technician = await signInAs(page, store, "technician");
    const recordPath = await uploadEvaluation(request, store);
    await page.goto(recordPath);
    await page.getByLabel("Add a comment").fill(TYPED_TEXT);

    await selectMenuItem(page, /^Account/, "Sign out");
    await submitSignIn(page, technician);
    await expect(getButton(page, "Pair a device")).toBeVisible();
    await page.goto(recordPath);

    await expect(page.getByLabel("Add a comment")).toHaveValue("");
  });
});
