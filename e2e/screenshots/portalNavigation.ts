import { expect, type Page } from "@playwright/test";
import { getButton } from "../support/portalLocators";

async function waitUntilLoaded(page: Page): Promise<void> {
  await page.getByRole("heading").first().waitFor();
  await expect(page.getByRole("status", { name: "Loading" })).toHaveCount(0);
}

export async function openPath(page: Page, path: string): Promise<void> {
  // Charts and photos load after the page's data.
  await page.goto(`/portal/${path}`, { waitUntil: "networkidle" });
  await waitUntilLoaded(page);
}

/** Clicks the first button named `buttonName` and waits for the dialog or menu that it opens. */
export async function openOverlay(page: Page, buttonName: string | RegExp): Promise<void> {
  await getButton(page, buttonName).first().click();
  await page.getByRole("dialog").or(page.getByRole("menu")).waitFor();
}
