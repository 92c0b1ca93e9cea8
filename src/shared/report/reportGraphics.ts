// Everything filled is inline SVG, because it is printed even where CSS backgrounds are not.
import type { Result } from "../domain/enums";
import { TOUCH_COLUMN_COUNT } from "../domain/touchGrid";
import { LIGHT_COLORS, TOOL_COLORS } from "../theme/colors";
import { LOGO_GEOMETRY } from "../theme/logoGeometry";
import { html, type Html } from "./html";

const RESULT_ICON_PATHS: Record<Result, string> = {
  pass: "M4.8 8.3l2.2 2.2 4.2-4.6",
  fail: "M5.4 5.4l5.2 5.2m0-5.2l-5.2 5.2",
  na: "M5 8h6",
};

export function renderLogo(): Html {
  const { viewBoxSize, phonePath, phoneStrokeWidth, tickPath, tickStrokeWidth } = LOGO_GEOMETRY;
  return html`
    <svg class="logo" viewBox="0 0 ${viewBoxSize} ${viewBoxSize}" aria-hidden="true">
      <path d="${phonePath}" stroke="${LIGHT_COLORS.logoOutline}" stroke-width="${phoneStrokeWidth}" />
      <path d="${tickPath}" stroke="${LIGHT_COLORS.accent}" stroke-width="${tickStrokeWidth}" />
    </svg>
  `;
}

export function renderBrandRule(): Html {
  return html`
    <svg class="brand-rule" aria-hidden="true">
      <linearGradient id="brand-gradient">
        <stop offset="0" stop-color="${LIGHT_COLORS.gradientStart}" />
        <stop offset="0.7" stop-color="${LIGHT_COLORS.gradientEnd}" />
        <stop offset="1" stop-color="${LIGHT_COLORS.glow}" />
      </linearGradient>
      <rect width="100%" height="100%" rx="2" fill="url(#brand-gradient)" />
    </svg>
  `;
}

/** Only a failure is filled, so that it is distinguishable without color. A null `result` is an empty dashed circle. */
export function renderResultIcon(result: Result | null): Html {
  const isFilled = result === "fail";
  const shapes =
    result === null
      ? html`<circle cx="8" cy="8" r="7" stroke-dasharray="1.4 3" />`
      : html`
          <circle cx="8" cy="8" r="7" fill="${isFilled ? "currentColor" : "none"}" />
          <path d="${RESULT_ICON_PATHS[result]}" stroke="${isFilled ? LIGHT_COLORS.card : "currentColor"}" />
        `;
  return html`<svg class="icon" viewBox="0 0 16 16" aria-hidden="true">${shapes}</svg>`;
}

export function renderTouchMap(cellMap: string, label: string): Html {
  const cells = Array.from(cellMap, (cell, index) => {
    const x = (index % TOUCH_COLUMN_COUNT) + 0.12;
    const y = Math.floor(index / TOUCH_COLUMN_COUNT) + 0.12;
    const fill = cell === "1" ? TOOL_COLORS.cellTouched : "none";
    const stroke = cell === "1" ? TOOL_COLORS.cellTouched : LIGHT_COLORS.text;
    return html`<rect x="${x}" y="${y}" width="0.76" height="0.76" rx="0.2" fill="${fill}" stroke="${stroke}" />`;
  });
  const viewBox = `0 0 ${TOUCH_COLUMN_COUNT} ${cellMap.length / TOUCH_COLUMN_COUNT}`;
  return html`<svg viewBox="${viewBox}" stroke-width="0.06" role="img" aria-label="${label}">${cells}</svg>`;
}
