import path from "node:path";
import type { Page } from "@playwright/test";

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1440, height: 900 },
};
/** A resize reaches React through resize observers, and the layout that follows can trigger them again. */
const LAYOUT_FRAME_COUNT = 5;
/** Consecutive screenshots of one scroll view overlap by this many pixels. */
const SCROLL_OVERLAP = 64;
/** A smaller remainder holds only padding. */
const MIN_SCROLL_DISTANCE = 24;

type ViewportName = keyof typeof VIEWPORTS;
type ColorScheme = "light" | "dark";
export type Display = `${ViewportName}-${ColorScheme}`;

export async function applyDisplay(page: Page, display: Display): Promise<void> {
  // split() loses the types of the template literal's parts.
  const [viewportName, colorScheme] = display.split("-") as [ViewportName, ColorScheme];
  await page.setViewportSize(VIEWPORTS[viewportName]);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async (frameCount) => {
    await document.fonts.ready;
    for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  }, LAYOUT_FRAME_COUNT);
}

/** Saves `<name>.png`, then `<name>~2.png` and so on while the scroll view at the center of `page` has more content. */
export async function saveScrolledScreenshots(page: Page, directory: string, name: string): Promise<void> {
  const scrollView = await page.evaluateHandle(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    while (element && !(element.tagName === "DIV" && /auto|scroll/.test(getComputedStyle(element).overflowY))) {
      element = element.parentElement;
    }
    return element ?? document.documentElement;
  });
  const { initialOffset, maxOffset, height } = await scrollView.evaluate((element) => ({
    initialOffset: element.scrollTop,
    maxOffset: element.scrollHeight - element.clientHeight,
    height: element.clientHeight,
  }));
  const stepHeight = Math.max(height - SCROLL_OVERLAP, SCROLL_OVERLAP);
  const scrollCount = Math.ceil(Math.max(maxOffset - MIN_SCROLL_DISTANCE, 0) / stepHeight);
  for (let index = 0; index <= scrollCount; index++) {
    await scrollView.evaluate((element, offset) => (element.scrollTop = offset), index * stepHeight);
    await saveScreenshot(page, directory, index === 0 ? name : `${name}~${index + 1}`);
  }
  await scrollView.evaluate((element, offset) => (element.scrollTop = offset), initialOffset);
}

export async function saveScreenshot(page: Page, directory: string, name: string): Promise<void> {
  await page.screenshot({ path: path.join(directory, `${name}.png`), animations: "disabled" });
}
