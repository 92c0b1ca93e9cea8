import { z } from "@hono/zod-openapi";
import type { Context, ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import type { Logger } from "pino";
import { isConnectionError } from "../db/errors.ts";
import { ApiError, createValidationError, ERROR_CATALOGUE, type ErrorCode } from "./errors.ts";

const PROBLEM_MEDIA_TYPE = "application/problem+json";

const problemSchema = z
  .object({
    status: z.int(),
    code: z.enum(Object.keys(ERROR_CATALOGUE)),
    title: z.string(),
    detail: z.string(),
    errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
  })
  .openapi("Problem");

interface ProblemResponse {
  description: string;
  content: { [PROBLEM_MEDIA_TYPE]: { schema: typeof problemSchema } };
}

/** Returns the OpenAPI `responses` entries for `codes`, grouped by status. */
export function describeProblems<Code extends ErrorCode>(
  ...codes: Code[]
): Record<(typeof ERROR_CATALOGUE)[Code]["status"], ProblemResponse> {
  const responses: Record<number, ProblemResponse> = {};
  for (const [status, statusCodes] of Map.groupBy(codes, (code) => ERROR_CATALOGUE[code].status)) {
    responses[status] = {
      description: statusCodes.map((code) => `\`${code}\`: ${ERROR_CATALOGUE[code].title}.`).join(" "),
      content: { [PROBLEM_MEDIA_TYPE]: { schema: problemSchema } },
    };
  }
  return responses;
}

export function sendProblem(context: Context, { code, message, options }: ApiError): Response {
  const { status, title } = ERROR_CATALOGUE[code];
  if (options.retryAfterSeconds !== undefined) context.header("Retry-After", String(options.retryAfterSeconds));
  const problem: z.infer<typeof problemSchema> = { status, code, title, detail: message, errors: options.fieldErrors };
  return context.json(problem, status, { "Content-Type": PROBLEM_MEDIA_TYPE });
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    if (error instanceof ApiError) return sendProblem(context, error);
    // Hono's validators throw these for a malformed body and for an undeclared Content-Type.
    if (error instanceof HTTPException && [400, 415].includes(error.status)) {
      const field = error.status === 415 ? "Content-Type" : "body";
      return sendProblem(context, createValidationError([{ field, message: error.message }]));
    }
    logger.error({ err: error, requestId: context.get("requestId") }, "request failed");
    return sendProblem(context, new ApiError(isConnectionError(error) ? "database_unavailable" : "internal_error"));
  };
}
