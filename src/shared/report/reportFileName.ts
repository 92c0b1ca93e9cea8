import type { Session } from "../domain/session";
import { getReportingTime } from "../domain/sessionProgress";
import { formatStoreTime } from "../domain/storeTime";

/** In code points. The ASCII prefix and up to 4 bytes for each other one stay below the file systems' 255 bytes. */
const MAX_BASE_NAME_LENGTH = 72;
const SHORT_ID_LENGTH = 8;
/** This locale's numeric date is ISO 8601, which sorts chronologically. */
const ISO_DATE_LOCALE = "sv-SE";
const SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}]+/gu;
/** Emoji leave these marks behind. */
const EMOJI_MODIFIER_PATTERN = /\uFE0F|\u20E3/g;

/** Such as "Gradebench-2027-01-09-No-1042-Pixel-8.pdf". The start of the id replaces a missing record number. */
export function buildReportFileName(session: Session, timeZone: string): string {
  const date = formatStoreTime(getReportingTime(session), "numericDate", timeZone, ISO_DATE_LOCALE);
  const identifier =
    session.recordNumber === null ? session.id.slice(0, SHORT_ID_LENGTH) : `No ${session.recordNumber}`;
  const baseName = `Gradebench ${date} ${identifier} ${session.deviceLabel}`
    .normalize("NFKC")
    // "Galaxy S24+" and "Galaxy S24" are different models.
    .replaceAll("+", " Plus ")
    .replace(EMOJI_MODIFIER_PATTERN, "")
    .replace(SEPARATOR_PATTERN, "-");
  const truncatedName = Array.from(baseName).slice(0, MAX_BASE_NAME_LENGTH).join("");
  return `${truncatedName.replace(/-$/, "")}.pdf`;
}
