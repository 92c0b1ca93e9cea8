import type { TFunction } from "i18next";
import { GRADE_TONES } from "../components/statusAppearance";
import { RESULTS } from "../domain/enums";
import { resolveTimeZone } from "../domain/storeTime";
import type { RecordViewModel } from "../record/recordViewModel";
import { html, type Html } from "./html";
import { renderUserText } from "./userText";

function renderField(label: string, value: string, className = ""): Html {
  return html`
    <div class="field ${className}">
      <dt>${label}</dt>
      <dd><bdi>${value}</bdi></dd>
    </div>
  `;
}

function renderFields({ session, fields }: RecordViewModel, timeZone: string, t: TFunction): Html {
  const { serial, secondarySerial } = session;
  // The page header shows these two.
  const remainingFields = fields.filter(({ key }) => key !== "recordNumber" && key !== "store");
  const fieldElements = [
    serial === null
      ? renderField(t("newSession.serial"), t("report.notRecorded"))
      : renderField(t("newSession.serial"), serial, "serial"),
    secondarySerial !== null && renderField(t("newSession.secondarySerial"), secondarySerial, "serial"),
    remainingFields.map(({ label, value }) => renderField(label, value)),
    renderField(t("report.timeZone"), resolveTimeZone(timeZone).replaceAll("_", " ")),
  ];
  return html`<dl class="fields">${fieldElements}</dl>`;
}

function renderOffer({ offerText, session }: RecordViewModel, t: TFunction): Html {
  if (offerText === null) {
    return html`
      <p class="offer">${t(`record.status.${session.status}`)}</p>
      <p class="caption">${t("report.noOffer")}</p>
    `;
  }
  return html`
    <p class="caption">${t("summary.offer")} (${session.currency})</p>
    <p class="offer">${offerText}</p>
  `;
}

function renderCancelReason(cancelReason: string, t: TFunction): Html {
  return html`
    <dl class="reason">
      <dt>${t("summary.cancel.reason")}</dt>
      <dd>${renderUserText(cancelReason)}</dd>
    </dl>
  `;
}

/** The device, its grade and offer or its cancellation, and who evaluated it when. */
export function renderOverview(record: RecordViewModel, timeZone: string, t: TFunction): Html {
  const { session, resultCounts, finalGrade: grade } = record;
  const countsText = RESULTS.map((result) =>
    t("record.labelledValue", { label: t(`record.resultCount.${result}`), value: resultCounts[result] }),
  ).join(" · ");

  return html`
    <section class="card">
      <div class="row">
        ${grade !== null && html`<p class="grade grade-${grade} ${GRADE_TONES[grade]}">${t(`status.grade.${grade}`)}</p>`}
        <div class="grow">
          <h1><bdi>${session.deviceLabel}</bdi></h1>
          <p class="secondary">
            ${grade !== null && html`<b class="${GRADE_TONES[grade]}">${t(`status.gradeLabel.${grade}`)}</b> ·`}
            ${countsText}
          </p>
        </div>
        <div class="trailing">${renderOffer(record, t)}</div>
      </div>
      ${session.cancelReason !== null && renderCancelReason(session.cancelReason, t)}
      ${renderFields(record, timeZone, t)}
      ${session.evaluationTarget === "other_device" && html`<p class="notice info">${t("report.otherDevice")}</p>`}
    </section>
  `;
}
