import { AxiosError, isAxiosError, isCancel } from "axios";
import { AppError, type ErrorCode } from "../domain/appError";
import type { ProblemCode } from "./syncApi";

const ERROR_CODES_BY_PROBLEM: Partial<Record<string, ErrorCode>> = {
  code_invalid: "code_invalid",
  code_expired: "code_invalid",
  revoked: "revoked",
  session_conflict: "conflict",
  photo_invalid: "photo_rejected",
} satisfies Partial<Record<ProblemCode, ErrorCode>>;

function getResponseErrorCode(status: number, problemCode: string | null): ErrorCode {
  if (status === 401) {
    return "unauthorized";
  }
  if (status === 429) {
    return "rate_limited";
  }
  // 511 is the status of a Wi-Fi sign-in page.
  if (status >= 500 && status !== 511) {
    return "server_error";
  }
  return problemCode === null ? "unexpected_response" : (ERROR_CODES_BY_PROBLEM[problemCode] ?? "rejected");
}

/** `problemCode` is null when the body is not one of the server's problem documents. */
export function createResponseError(status: number, problemCode: string | null): AppError {
  return new AppError(
    getResponseErrorCode(status, problemCode),
    `Request failed: status ${status}, problem code ${problemCode}`,
  );
}

/** Keeps only the message of `error`, because an axios error holds the request and its tokens. */
export function createTransportError(error: unknown): AppError {
  const message = `Request got no response: ${String(error)}`;
  if (isCancel(error)) {
    return new AppError("cancelled", message);
  }
  const isTimeout = isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
  return new AppError(isTimeout ? "timeout" : "no_response", message);
}
