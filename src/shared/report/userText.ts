import { html, type Html } from "./html";

/** Renders each non-blank line of a multiline field as a paragraph in that line's own writing direction. */
export function renderUserText(text: string): Html[] {
  return text
    .split("\n")
    .filter((line) => line.trim() !== "")
    .map((line) => html`<p class="user-text" dir="auto">${line}</p>`);
}
