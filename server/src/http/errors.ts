/** Every error that the server returns. Clients depend on the codes, so a code is never renamed. */
export const ERROR_CATALOGUE = {
  validation_failed: { status: 400, title: "The request is invalid" },
  code_invalid: { status: 400, title: "The pairing code is unknown" },
  photo_invalid: { status: 400, title: "The file is not an acceptable JPEG image" },
  credentials_invalid: { status: 400, title: "The email address or the password is wrong" },
  unauthorized: { status: 401, title: "The credentials are missing, unknown or expired" },
  revoked: { status: 403, title: "The pairing has ended" },
  forbidden: { status: 403, title: "The user may not do this" },
  not_found: { status: 404, title: "The resource does not exist" },
  session_conflict: { status: 409, title: "The document conflicts with the stored session" },
  photo_not_declared: { status: 409, title: "The session does not declare the photo" },
  outcome_conflict: { status: 409, title: "Only a completed evaluation can be purchased or declined" },
  email_taken: { status: 409, title: "The email address already has an account" },
  last_owner: { status: 409, title: "The organization needs another active owner first" },
  staff_conflict: { status: 409, title: "The staff member's status does not allow this" },
  store_name_taken: { status: 409, title: "Another store of the organization has this name" },
  currency_locked: { status: 409, title: "The currency is fixed once a device has paired with the store" },
  link_invalid: { status: 410, title: "The link is unknown, used or expired" },
  code_expired: { status: 410, title: "The pairing code has expired or was already used" },
  payload_too_large: { status: 413, title: "The request body is too large" },
  export_too_large: { status: 422, title: "The export has more rows than its format allows" },
  export_busy: { status: 429, title: "Too many exports are running" },
  rate_limited: { status: 429, title: "Too many requests" },
  internal_error: { status: 500, title: "The server failed to process the request" },
  database_unavailable: { status: 503, title: "The database is unavailable" },
} as const;

export type ErrorCode = keyof typeof ERROR_CATALOGUE;

export interface FieldError {
  /** A dotted path, such as "steps.2.note". */
  field: string;
  message: string;
}

interface ApiErrorOptions {
  fieldErrors?: FieldError[];
  retryAfterSeconds?: number;
}

/** Thrown anywhere below a route. The error handler sends it as application/problem+json. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly options: ApiErrorOptions;

  constructor(code: ErrorCode, detail: string = ERROR_CATALOGUE[code].title, options: ApiErrorOptions = {}) {
    super(detail);
    this.code = code;
    this.options = options;
  }
}

export function createValidationError(fieldErrors: FieldError[]): ApiError {
  const detail = fieldErrors.map(({ field, message }) => `${field}: ${message}`).join("; ");
  return new ApiError("validation_failed", detail, { fieldErrors });
}
