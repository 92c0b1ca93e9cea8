const CONNECTION_ERROR_CODES = new Set([
  "EAI_AGAIN",
  "ECONNREFUSED",
  "ECONNRESET",
  "EHOSTUNREACH",
  "ENOTFOUND",
  "EPIPE",
  "ETIMEDOUT",
  "ER_CON_COUNT_ERROR",
  "ER_SERVER_SHUTDOWN",
  "PROTOCOL_CONNECTION_LOST",
]);

/** Returns the mysql2 or socket code of `error`, such as "ER_DUP_ENTRY". Drizzle wraps it in `cause`. */
export function getDatabaseErrorCode(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  return "code" in error && typeof error.code === "string" ? error.code : getDatabaseErrorCode(error.cause);
}

export function isDuplicateKeyError(error: unknown): boolean {
  return getDatabaseErrorCode(error) === "ER_DUP_ENTRY";
}

/** mysql2 marks a statement on a closed connection, such as the ROLLBACK after an outage, with `fatal` but no code. */
function isFatalError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return ("fatal" in error && error.fatal === true) || isFatalError(error.cause);
}

export function isConnectionError(error: unknown): boolean {
  return isFatalError(error) || CONNECTION_ERROR_CODES.has(getDatabaseErrorCode(error) ?? "");
}
