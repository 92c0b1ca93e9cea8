import type { TFunction } from "i18next";
import { getStatusAppearance } from "../components/statusAppearance";
import { LENSES, type Lens, type Result } from "../domain/enums";
import type { RecordViewModel, StepViewModel } from "../record/recordViewModel";
import { html, type Html } from "./html";
import { renderResultIcon, renderTouchMap } from "./reportGraphics";
import type { PhotoDataUris } from "./reportPhotos";
import { renderUserText } from "./userText";

function renderStatus(result: Result | null, text: string, t: TFunction): Html {
  const { tone } = getStatusAppearance({ kind: "result", value: result ?? "na" }, t);
  return html`<p class="row ${tone}">${renderResultIcon(result)}<span class="grow">${text}</span></p>`;
}

function renderStepRow({ title, result, note, subResultGroups, readings }: StepViewModel, t: TFunction): Html {
  const resultText = result === null ? t("record.noResult") : t(`status.result.${result}`);
  const subResults = subResultGroups.map(({ subResult, text }, index) => [
    index > 0 && " · ",
    html`<span class="phrase ${subResult === "fail" && "danger"}">${text}</span>`,
  ]);
  return html`
    <tr>
      <th scope="row">${title}</th>
      <td class="result">${renderStatus(result, resultText, t)}</td>
      <td>
        ${renderUserText(note)}
        <p class="secondary">${subResults}</p>
        <p class="secondary">${readings.join(" · ")}</p>
      </td>
    </tr>
  `;
}

export function renderStepTable({ steps }: RecordViewModel, t: TFunction): Html {
  return html`
    <table>
      <thead>
        <tr>
          <th class="step-column">${t("report.column.step")}</th>
          <th class="result-column">${t("report.column.result")}</th>
          <th>${t("report.column.observations")}</th>
        </tr>
      </thead>
      <tbody>
        ${steps.map((step) => renderStepRow(step, t))}
      </tbody>
    </table>
  `;
}

function renderPhoto({ session }: RecordViewModel, lens: Lens, dataUri: string | undefined, t: TFunction): Html {
  const title = t(`record.photoTitle.${session.evaluationTarget}.${lens}`);
  const wasTaken = session.photos.some((photo) => photo.lens === lens);
  const frame =
    dataUri === undefined
      ? html`<p class="row frame absent caption">${t(wasTaken ? "report.photoUnavailable" : "report.noPhoto")}</p>`
      : html`<p class="row frame"><img src="${dataUri}" alt="${title}" /></p>`;
  return html`
    <figure>
      ${frame}
      <figcaption class="caption">${title}</figcaption>
    </figure>
  `;
}

function renderTouchFigure(cellMap: string, t: TFunction): Html {
  return html`
    <figure class="touch-map">
      ${renderTouchMap(cellMap, t("record.touchMap"))}
      <figcaption class="caption">${t("record.touchMap")}<br />${t("record.touchMapLegend")}</figcaption>
    </figure>
  `;
}

/** The condition checks, the photos and the touch map, side by side. */
export function renderEvidence(record: RecordViewModel, photoDataUris: PhotoDataUris, t: TFunction): Html {
  const conditionChecks = record.conditionChecks.map(
    ({ result, text }) => html`<div class="condition">${renderStatus(result, text, t)}</div>`,
  );
  return html`
    <section class="evidence">
      <div class="grow">
        <h2>${t("record.conditionTitle")}</h2>
        ${conditionChecks}
      </div>
      ${LENSES.map((lens) => renderPhoto(record, lens, photoDataUris[lens], t))}
      ${record.touchCellMap !== null && renderTouchFigure(record.touchCellMap, t)}
    </section>
  `;
}
