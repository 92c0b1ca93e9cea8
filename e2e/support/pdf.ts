import type { Page } from "@playwright/test";
import { extractText } from "unpdf";

/** Prints `page` to a PDF, and returns the text of each PDF page on one line. */
export async function printPageTexts(page: Page, format: "A4" | "Letter" = "Letter"): Promise<string[]> {
  const { text: pageTexts } = await extractText(new Uint8Array(await page.pdf({ format, preferCSSPageSize: true })));
  return pageTexts.map((pageText) => pageText.replace(/\s+/g, " "));
}
