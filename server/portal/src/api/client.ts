import createClient from "openapi-fetch";
import type { components, paths } from "./schema.generated.ts";

export type Schemas = components["schemas"];
export type ErrorCode = Schemas["Problem"]["code"];

const REQUEST_TIMEOUT_MS = 30_000;

export const api = createClient<paths>({
  fetch: (request) =>
    fetch(request, { signal: AbortSignal.any([request.signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]) }),
});

/** An error response. `problem` is undefined when the body is not the server's own, as from a proxy. */
export class ApiError extends Error {
  readonly status: number;
  readonly problem: Schemas["Problem"] | undefined;

  constructor(status: number, body: Schemas["Problem"] | string | undefined) {
    super(`Request failed with status ${status}`);
    this.status = status;
    this.problem = typeof body === "object" ? body : undefined;
  }
}

interface ApiResult {
  response: Response;
  data?: unknown;
  error?: Schemas["Problem"];
}

type SuccessData<Result> = Result extends { data: infer Data } ? Data : never;

/** Resolves to the body of a successful response, and throws an ApiError for any other. */
export async function getResponseData<Result extends ApiResult>(
  request: Promise<Result>,
): Promise<SuccessData<Result>> {
  const { data, error, response } = await request;
  if (!response.ok) throw new ApiError(response.status, error);
  // `response.ok` does not narrow the union, and `error` is undefined for an error response without a body.
  return data as SuccessData<Result>;
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.problem?.code === code;
}

/** Reports whether the same request can succeed later: a network failure, a timeout or a 5xx. */
export function isTransientError(error: unknown): boolean {
  return !(error instanceof ApiError) || error.status >= 500;
}
