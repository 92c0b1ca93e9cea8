import type { TFunction } from "i18next";
import type { Pairing } from "../domain/pairing";
import type { Session } from "../domain/session";
import type { RecordViewModel } from "../record/recordViewModel";
import { html, type Html } from "./html";
import { renderEvidence, renderStepTable } from "./reportFindings";
import { renderBrandRule, renderLogo } from "./reportGraphics";
import { renderOverview } from "./reportOverview";
import type { PhotoDataUris } from "./reportPhotos";
import { REPORT_STYLES } from "./reportStyles";

interface ReportContent extends Pick<Pairing, "storeName" | "timeZone"> {
  record: RecordViewModel;
  photoDataUris: PhotoDataUris;
}

function renderHeader({ recordNumber }: Session, storeName: string, t: TFunction): Html {
  const numberLine =
    recordNumber === null
      ? html`<p class="secondary">${t("report.noRecordNumber")}</p>`
      : html`<p class="title">${t("report.recordNumber", { recordNumber })}</p>`;
  return html`
    <header class="row">
      ${renderLogo()}
      <div>
        <p class="title">${t("common.appName")}</p>
        <p class="secondary">${t("report.title")}</p>
      </div>
      <div class="grow trailing">
        ${numberLine}
        <p dir="auto"><b>${storeName}</b></p>
      </div>
    </header>
    ${renderBrandRule()}
  `;
}

function renderSignatureLine(label: string, t: TFunction): Html {
  return html`
    <div class="row signature caption">
      <p class="grow">${label}</p>
      <p class="signature-date">${t("report.signature.date")}</p>
    </div>
  `;
}

/** Repeats the record's identity, because the signatures can be on a later page. */
function renderFooter({ session, serials, offerText }: RecordViewModel, t: TFunction): Html {
  const identifiers = [...serials, t("report.recordId", { id: session.id })].join(" · ");
  return html`
    <footer>
      <p>${t(offerText === null ? "report.disclaimer.withoutOffer" : "report.disclaimer.withOffer")}</p>
      <div class="signatures">
        ${renderSignatureLine(t("report.signature.technician"), t)}
        ${renderSignatureLine(t("report.signature.customer"), t)}
      </div>
      <p class="caption"><bdi>${session.deviceLabel}</bdi> · ${identifiers}</p>
    </footer>
  `;
}

/** Returns a self-contained document for A4 or Letter. `record` must be built with the same `t` and `language`. */
export function buildReportHtml(content: ReportContent, t: TFunction, language: string): string {
  const { record, storeName, timeZone, photoDataUris } = content;
  const sections = [
    renderHeader(record.session, storeName, t),
    renderOverview(record, timeZone, t),
    renderStepTable(record, t),
    // Prevents a last page that holds only the signatures.
    html`<div class="unbreakable">${renderEvidence(record, photoDataUris, t)}${renderFooter(record, t)}</div>`,
  ];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t("report.title")} · ${record.session.deviceLabel}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.toString();
}
