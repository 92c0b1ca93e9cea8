import AxeBuilder from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";
import decodeQrImage from "jsqr";
import sharp from "sharp";
import type { Role } from "../../server/src/domain/roles";
import type { TestStore } from "./testStore";

/** Signs a new staff member in through the API, which shares its cookies with `page`, and returns the member. */
export async function signInAs(page: Page, store: TestStore, role: Role): ReturnType<TestStore["createStaffMember"]> {
  const member = await store.createStaffMember(role);
  const { email, password } = member;
  await page.request.post("/portal/api/auth/sign-in", { data: { email, password }, failOnStatusCode: true });
  return member;
}

/** Runs axe on the current page in both themes. */
export async function expectNoAxeViolations(page: Page): Promise<void> {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
    // Mantine applies the theme asynchronously. /pair has only media queries.
    if (page.url().includes("/portal/")) {
      await expect(page.locator("html")).toHaveAttribute("data-mantine-color-scheme", colorScheme);
    }
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations, `${page.url()} in the ${colorScheme} theme`).toEqual([]);
  }
}

/** Returns the content of the QR code in a screenshot of `locator`. */
export async function decodeQrCode(locator: Locator): Promise<string | undefined> {
  const image = sharp(await locator.screenshot()).ensureAlpha();
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return decodeQrImage(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

/** Clicks `locator` and waits for a call of `window.print`, which is stubbed because its dialog blocks `page.pdf`. */
export async function clickAndAwaitPrint(locator: Locator): Promise<void> {
  const stub = await locator.page().evaluateHandle(() => ({
    printCall: new Promise<void>((resolve) => {
      window.print = resolve;
    }),
  }));
  await locator.click();
  await stub.evaluate(({ printCall }) => printCall);
}
