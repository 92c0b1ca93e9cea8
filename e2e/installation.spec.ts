import { randomUUID } from "node:crypto";
import { expect, PHONE_VIEWPORT } from "./support/fixtures";
import { PhonePage } from "./support/phonePage";
import {
  acceptInvitation,
  clickButton,
  expectHeading,
  inviteTechnician,
  selectMenuItem,
  submitSignIn,
} from "./support/portalActions";
import { test } from "./support/productionServer";

const IMEI = "004400001234564";

test("acceptance check 11: a new organization on the production server pairs and revokes a device", async ({
  productionServer,
  page: ownerPage,
  createPage,
  consoleMonitor,
}) => {
  test.slow();
  const technician = { email: "ana@example.com", password: randomUUID() };
  const technicianPage = await createPage();
  const phone = new PhonePage(await createPage({ viewport: PHONE_VIEWPORT }));

  await test.step("the owner accepts the invitation", async () => {
    await acceptInvitation(ownerPage, productionServer.invitationUrl, randomUUID());
    await expectHeading(ownerPage, "Overview");
  });

  await test.step("an invited technician accepts and signs in", async () => {
    await ownerPage.getByRole("link", { name: "Staff" }).click();
    await acceptInvitation(technicianPage, await inviteTechnician(ownerPage, technician.email), technician.password);
    await clickButton(ownerPage, "Done");
    await selectMenuItem(technicianPage, /^Account/, "Sign out");
    await submitSignIn(technicianPage, technician);
  });

  await test.step("the evaluation of a device paired from Counter arrives", async () => {
    await clickButton(technicianPage, "Pair a device");
    await phone.launchApp({ apiUrl: productionServer.url });
    await phone.pairDevice((await technicianPage.getByRole("group", { name: "Pairing code" }).textContent())!);
    await phone.runEvaluation({ deviceLabel: "Pixel 8", serial: IMEI });
    await expect(technicianPage.getByRole("article", { name: "No. 1" })).toContainText("Record saved");
    await phone.getButton("Close").click();
    await phone.setHardwareState({ isInForeground: false });
  });

  await test.step("the last six digits of the IMEI find it", async () => {
    await ownerPage.goto(`${productionServer.url}/portal/evaluations?search=999999`);
    await expect(ownerPage.getByText("Searched: Downtown")).toBeVisible();
    await ownerPage.getByRole("searchbox").fill(IMEI.slice(-6));
    await expect(ownerPage.getByRole("link", { name: "Pixel 8" })).toBeVisible();
  });

  await test.step("the app shows the revocation", async () => {
    consoleMonitor.allowFailedRequests(/\/sessions/);
    await ownerPage.getByRole("link", { name: "Devices" }).click();
    await expect(ownerPage.getByRole("row", { name: "Pixel 8" })).toContainText("Ana Ruiz");
    await clickButton(ownerPage, "Revoke Pixel 8");
    await clickButton(ownerPage, "Revoke");
    await expect(ownerPage.getByText("was revoked")).toBeVisible();
    await phone.setHardwareState({ isInForeground: true });
    await expect(phone.getText("Device unpaired by store – re-pair to sync")).toBeVisible();
    await expect(phone.getButton("New evaluation")).toBeDisabled();
  });
});
