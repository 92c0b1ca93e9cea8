import { clickButton, inviteTechnician, selectMenuItem, submitSignIn } from "../support/portalActions";
import { signInAs } from "../support/portalPage";
import { test } from "./fixtures";
import { openOverlay, openPath } from "./portalNavigation";

const LIST_PATHS = ["overview", "counter", "evaluations", "devices"];

test("pages and dialogs with the sample data", async ({ page, outputDirectory, consoleMonitor, captureState }) => {
  function signIn({ email, password }: { email: string; password: string }) {
    return page.request.post("/portal/api/auth/sign-in", { data: { email, password }, failOnStatusCode: true });
  }

  async function captureOverlay(name: string, buttonName: string | RegExp) {
    await openOverlay(page, buttonName);
    await captureState(name);
    await page.keyboard.press("Escape");
  }

  // The data exists already, so this request only returns the logins. The owner's is first.
  const { logins } = await (await page.request.post("/test/sample-data")).json();
  await signIn(logins[0]);

  await openPath(page, "overview");
  await captureState("overview", { isScrolled: true });
  await captureOverlay("overview-range-menu", /Last 30 days/);
  await captureOverlay("export-dialog", "Export");
  await captureOverlay("store-menu", /^Store: /);
  await captureOverlay("navigation-menu", /^(Open menu|Account: )/);
  await page.getByRole("img", { name: /^Bar chart/ }).hover();
  await page.getByText(/evaluated · /).waitFor();
  await captureState("overview-chart-tooltip");
  await page.getByText("Table", { exact: true }).click();
  await captureState("overview-table");
  await selectMenuItem(page, /Last 30 days/, "Custom dates…");
  await captureState("overview-range-dialog");

  await openPath(page, "counter");
  await captureState("counter");
  await clickButton(page, "Pair a device");
  await page.getByRole("img", { name: "Pairing QR code" }).waitFor();
  await captureState("counter-pairing-code");

  await openPath(page, "evaluations");
  await captureState("evaluations");
  await page.getByRole("navigation", { name: "Pages" }).scrollIntoViewIfNeeded();
  await captureState("evaluations-pager");
  await openPath(page, "evaluations");
  await clickButton(page, "Filters");
  await captureState("evaluations-filter-panel");
  await openOverlay(page, "Dates");
  await captureState("evaluations-calendar");
  await openPath(page, "evaluations?outcome=purchased&failedStep=touch");
  await captureState("evaluations-filtered");
  await page.getByRole("table").getByRole("link").first().click();
  await page.getByRole("list", { name: "Results" }).waitFor();
  await captureState("record", { isScrolled: true });
  await page.pdf({ path: `${outputDirectory}/record-report.pdf`, format: "A4" });
  await captureOverlay("record-outcome-dialog", "Change outcome");
  await captureOverlay("record-label-dialog", "Print label");
  await captureOverlay("record-serial-dialog", /^Correct /);
  await openOverlay(page, /^Open photo: /);
  await captureState("record-photo-viewer");
  await clickButton(page, "Zoom in");
  await captureState("record-photo-zoomed");
  await captureOverlay("record-photo-removal-dialog", "Remove photo");

  await openPath(page, "devices");
  await captureState("devices");
  await captureOverlay("devices-revoke-dialog", /^Revoke /);
  await openPath(page, "devices?scope=all");
  await captureState("devices-all");

  await openPath(page, "staff");
  await captureState("staff");
  await captureOverlay("staff-invitation-dialog", "Invite someone");
  await openOverlay(page, /^Actions for /);
  await captureState("staff-menu");
  await page.getByRole("menuitem", { name: "Deactivate" }).click();
  await page.getByRole("dialog").waitFor();
  await captureState("staff-deactivation-dialog");

  await openPath(page, "activity");
  await captureState("activity");

  await openPath(page, "settings");
  await captureState("settings");
  await captureOverlay("settings-store-dialog", "Add a store");
  await openOverlay(page, /^Edit /);
  await captureState("settings-edit-dialog");
  await page.getByRole("combobox", { name: "Time zone" }).fill("America/C");
  await captureState("settings-time-zone-list");

  await openPath(page, "evaluations?status=cancelled");
  const earlierRecordPath = await page.getByRole("table").getByRole("link").last().getAttribute("href");
  await signIn(logins.find(({ role }) => role === "technician"));
  consoleMonitor.allowFailedRequests(/\/portal\/api\/evaluations\//);
  await page.goto(earlierRecordPath!);
  await page.getByText("Technicians can open today’s evaluations only.").waitFor();
  await captureState("record-forbidden");
});

test("public pages, an empty store and failures", async ({ page, store, consoleMonitor, captureState }) => {
  consoleMonitor.allowFailedRequests(/\/portal\/api\//);

  await page.goto("/pair#code=K7M4QX&name=Maya%20Chen");
  await captureState("pair");
  await page.goto("/pair");
  await captureState("pair-invalid");
  await openPath(page, "reset-password");
  await captureState("password-link-invalid");
  await openPath(page, "sign-in");
  await captureState("sign-in");
  await submitSignIn(page, { email: "nobody@example.com", password: "incorrect password" });
  await page.getByRole("alert").waitFor();
  await captureState("sign-in-refused");

  await signInAs(page, store, "owner");
  for (const path of LIST_PATHS) {
    await openPath(page, path);
    await captureState(`empty-${path}`);
  }
  await openPath(page, "change-password");
  await captureState("change-password");
  await openPath(page, "unknown");
  await captureState("not-found");
  await openPath(page, "evaluations?search=Nokia");
  await captureState("evaluations-no-match");
  await openPath(page, "activity?to=2020-12-31&from=2020-12-20");
  await captureState("activity-no-match");
  await openPath(page, "overview?from=2020-01-01&to=2025-01-01");
  await captureState("overview-range-invalid");

  await openPath(page, "staff");
  await openOverlay(page, "Invite someone");
  await clickButton(page, "Create invitation");
  await captureState("staff-invitation-dialog-invalid");
  await clickButton(page, "Cancel");
  const invitationUrl = await inviteTechnician(page, `ana-${store.storeId}@example.com`);
  await captureState("staff-link-dialog");

  // These requests stay pending, because their handlers never answer.
  await page.route("**/portal/api/pairings*", () => {});
  await page.goto("/portal/devices");
  await page.getByRole("heading", { name: "Devices" }).waitFor();
  await captureState("loading-list");
  await page.route("**/portal/api/overview*", () => {});
  await page.goto("/portal/overview");
  await page.getByRole("heading", { name: "Overview" }).waitFor();
  await captureState("loading");
  await page.route("**/portal/api/overview*", (route) => route.abort());
  await openPath(page, "overview");
  await captureState("offline");

  await page.route("**/portal/api/exports", () => {});
  await openOverlay(page, "Export");
  await clickButton(page, "Download");
  await captureState("export-dialog-running");

  await page.context().clearCookies();
  await page.goto(invitationUrl);
  await page.getByLabel("New password").waitFor();
  await captureState("accept-invitation");
  await signInAs(page, store, "technician");
  await openPath(page, "staff");
  await captureState("forbidden");
  await page.route("**/portal/api/me", (route) => route.abort());
  await openPath(page, "counter");
  await captureState("start-offline");
});
