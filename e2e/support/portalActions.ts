import { expect, type Page } from "@playwright/test";
import { getButton } from "./portalLocators";

export function clickButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function expectHeading(page: Page, name: string) {
  return expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}

export async function selectMenuItem(page: Page, menuName: string | RegExp, name: string) {
  await clickButton(page, menuName);
  await page.getByRole("menuitem", { name }).click();
}

export async function submitSignIn(page: Page, { email, password }: { email: string; password: string }) {
  await page.getByLabel("Email").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await clickButton(page, "Sign in");
}

export async function acceptInvitation(page: Page, invitationUrl: string, password: string) {
  await page.goto(invitationUrl);
  await page.getByLabel("New password").fill(password);
  await clickButton(page, "Accept invitation");
}

/** Invites a technician from the Staff page and returns the invitation's URL. */
export async function inviteTechnician(page: Page, email: string) {
  await clickButton(page, "Invite someone");
  await page.getByRole("textbox", { name: "Name" }).fill("Ana Ruiz");
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await clickButton(page, "Create invitation");
  return page.getByLabel("Invitation link").inputValue();
}
