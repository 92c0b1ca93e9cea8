import { MAX_XLSX_ROW_COUNT } from "../../../src/domain/exportFormats.ts";
import { ApiError, type ErrorCode } from "./client.ts";

const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  credentials_invalid: "That email and password don’t match an active account.",
  unauthorized: "You were signed out. Sign in again.",
  forbidden: "Your role doesn’t allow this. Ask a manager or an owner.",
  not_found: "This no longer exists, or it isn’t in one of your stores.",
  outcome_conflict: "Only a completed evaluation can be purchased or declined.",
  email_taken: "This email address already has an account. If it’s in your staff list, use its menu there.",
  last_owner: "This is the only active owner. Make someone else an owner first.",
  staff_conflict: "Someone else just changed this person. Reload the page and try again.",
  store_name_taken: "Another store already has this name.",
  currency_locked: "The currency can’t change, because a device has paired with this store.",
  link_invalid: "The link was already used, has expired or was copied incompletely. Ask a manager for a new one.",
  payload_too_large: "That is too long to save. Shorten it and try again.",
  export_too_large: `An Excel export holds up to ${MAX_XLSX_ROW_COUNT.toLocaleString("en-US")} records, and this list has more. Choose CSV, or fewer dates.`,
  export_busy: "Other exports are running. Try again in a minute, or choose the other format.",
  rate_limited: "There were 20 failed attempts from this network. Wait 10 minutes, then try again.",
};

/** Returns the text shown to the user for a failed request. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return "We can’t reach the server. Check your connection and try again.";
  const { problem } = error;
  if (problem?.code === "validation_failed") return `Check what you entered (${problem.detail}).`;
  return (problem && ERROR_MESSAGES[problem.code]) ?? "The server ran into a problem. Try again in a moment.";
}
