export type ErrorCode =
  // A request got no usable response.
  | "offline"
  | "no_response"
  | "timeout"
  | "cancelled"
  | "unexpected_response"
  // The server refused a request.
  | "code_invalid"
  | "unauthorized"
  | "revoked"
  | "conflict"
  | "photo_rejected"
  | "rate_limited"
  | "rejected"
  | "server_error"
  // Local storage failed.
  | "photo_missing"
  | "tokens_unreadable"
  | "storage_full"
  | "database_too_new"
  // A domain rule refused an operation.
  | "not_paired"
  | "already_paired"
  | "session_open"
  | "session_read_only"
  | "session_incomplete"
  | "note_required"
  | "unsynced_records"
  | "unknown";

/** A failure that the user interface can explain. `message` is for developers; `code` selects the user's text. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "AppError";
    this.code = code;
  }
}

// SQLite, Android and iOS report a full disk only in the message text.
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i;

function getRootMessage(error: unknown): string {
  const hasCause = typeof error === "object" && error !== null && "cause" in error && error.cause !== undefined;
  return hasCause ? getRootMessage(error.cause) : String(error);
}

export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof AppError) {
    return error.code;
  }
  return STORAGE_FULL_PATTERN.test(getRootMessage(error)) ? "storage_full" : "unknown";
}

export function isConnectionError(code: ErrorCode): boolean {
  return code === "offline" || code === "no_response" || code === "timeout";
}
