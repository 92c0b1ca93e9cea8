import { LIGHT_COLORS, LIGHT_TONES } from "../theme/colors";
import { html } from "./html";

const { text, textSecondary, outline, primary } = LIGHT_COLORS;
const TONE_RULES = Object.entries(LIGHT_TONES).map(([tone, { foreground }]) => `.${tone} { color: ${foreground}; }`);
/** Darker than the screens' divider, which a laser printer drops. */
const RULE_COLOR = "#CFCCC6";

/**
 * Limited to what the WebView of Android 7 and WebKit both print: no grid, gap, custom property or background.
 * Containers that can span pages are blocks or tables, because WebKit does not paginate flex containers.
 * An ordinary report stays below 900 pixels: the height of Letter when WebKit prints a pixel as 0.8 points, not 0.75.
 */
export const REPORT_STYLES = html`
  <style>
    @page {
      margin: 36pt;
      @bottom-right {
        content: counter(page) " / " counter(pages);
        font:
          9px Roboto,
          Arial,
          sans-serif;
        color: ${textSecondary};
      }
    }
    * {
      box-sizing: border-box;
      margin: 0;
      padding: 0;
    }
    body {
      color: ${text};
      font:
        11.5px/16px -apple-system,
        Roboto,
        "Helvetica Neue",
        Arial,
        sans-serif;
      word-wrap: break-word;
      -webkit-text-size-adjust: 100%;
    }
    svg {
      flex: none;
      fill: none;
      stroke-linecap: round;
      stroke-linejoin: round;
    }
    h1 {
      font-size: 20px;
      line-height: 25px;
    }
    h2,
    thead th {
      color: ${primary};
      font-size: 11.5px;
    }
    dt,
    .caption {
      color: ${textSecondary};
      font-size: 10px;
      line-height: 14px;
    }
    tr,
    .unbreakable {
      page-break-inside: avoid;
    }
    .secondary {
      color: ${textSecondary};
    }
    .danger {
      font-weight: 700;
    }
    .row {
      display: flex;
      align-items: center;
    }
    .grow {
      flex: 1;
      min-width: 0;
    }
    .trailing {
      margin-left: 16px;
      text-align: right;
    }
    .title {
      font-size: 17px;
      line-height: 21px;
      font-weight: 700;
    }
    .logo {
      width: 40px;
      height: 40px;
      margin-right: 10px;
      border: 1px solid ${RULE_COLOR};
      border-radius: 11px;
    }
    .brand-rule {
      display: block;
      width: 100%;
      height: 4px;
      margin: 10px 0 12px;
    }
    .icon {
      width: 14px;
      height: 14px;
      margin-right: 6px;
      stroke: currentColor;
      stroke-width: 1.5;
    }
    .card {
      padding: 12px 14px 10px;
      border: 1px solid ${RULE_COLOR};
      border-radius: 14px;
    }
    .grade {
      flex: none;
      width: 50px;
      margin-right: 12px;
      border: 2px solid;
      border-radius: 12px;
      font-size: 28px;
      line-height: 46px;
      font-weight: 700;
      text-align: center;
    }
    .grade-parts {
      width: auto;
      padding: 0 10px;
      font-size: 15px;
    }
    .offer {
      font-size: 26px;
      line-height: 30px;
      font-weight: 700;
      white-space: nowrap;
    }
    .fields {
      display: flex;
      flex-wrap: wrap;
      margin-top: 10px;
      padding-top: 2px;
      border-top: 1px solid ${RULE_COLOR};
    }
    .field {
      width: 25%;
      padding: 6px 8px 0 0;
    }
    .field dd {
      font-weight: 600;
    }
    .serial dd {
      font-family: Menlo, "Liberation Mono", monospace;
      font-size: 11px;
    }
    .reason,
    .notice {
      margin-top: 8px;
    }
    .notice {
      padding-left: 8px;
      border-left: 3px solid;
      font-weight: 600;
    }
    table {
      width: 100%;
      margin-top: 10px;
      border-collapse: collapse;
      table-layout: fixed;
    }
    th,
    td {
      padding: 5px 8px 5px 0;
      border-bottom: 1px solid ${RULE_COLOR};
      text-align: left;
      vertical-align: top;
    }
    td:last-child {
      padding-right: 0;
    }
    thead th {
      border-bottom-color: ${primary};
    }
    .step-column {
      width: 96px;
    }
    .result-column {
      width: 120px;
    }
    .result {
      font-weight: 700;
    }
    .phrase {
      display: inline-block;
    }
    .user-text {
      text-align: left;
    }
    .evidence {
      display: flex;
      padding-top: 16px;
    }
    .condition {
      margin-top: 7px;
    }
    figure {
      flex: none;
      margin-left: 12px;
      text-align: center;
    }
    figcaption {
      margin-top: 4px;
    }
    .frame {
      height: 152px;
      justify-content: center;
    }
    .frame img {
      max-width: 160px;
      max-height: 152px;
      border-radius: 10px;
    }
    .frame.absent {
      width: 114px;
      padding: 10px;
      border: 1px dashed ${outline};
      border-radius: 10px;
    }
    .touch-map svg {
      display: block;
      width: 102px;
      height: 152px;
    }
    footer {
      padding-top: 10px;
    }
    .signatures {
      display: flex;
      justify-content: space-between;
      margin: 40px 0 8px;
    }
    .signature {
      width: 47%;
      align-items: flex-start;
      padding-top: 3px;
      border-top: 1px solid ${text};
    }
    .signature-date {
      width: 72px;
      margin-left: 12px;
    }
    ${TONE_RULES}
  </style>
`;
