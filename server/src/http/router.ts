import { OpenAPIHono, type z } from "@hono/zod-openapi";
import type { Env, HonoRequest } from "hono";
import { createValidationError } from "./errors.ts";

const MAX_REPORTED_ISSUE_COUNT = 20;

interface JsonContent<Schema> {
  content: { "application/json": { schema: Schema } };
}

function convertSchemaError({ issues }: z.ZodError): Error {
  return createValidationError(
    issues
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map((issue) => ({ field: issue.path.join(".") || "body", message: issue.message })),
  );
}

/**
 * Validates a JSON body with the same errors as `router.openapi`, but synchronously: its asynchronous validation
 * bypasses the fast path of a schema from `z.compile`.
 */
export async function parseJsonBody<Body>(request: HonoRequest, schema: z.ZodType<Body>): Promise<Body> {
  if (!request.header("Content-Type")?.toLowerCase().startsWith("application/json")) {
    throw createValidationError([{ field: "Content-Type", message: "must be application/json" }]);
  }
  const body: unknown = await request.json().catch(() => {
    throw createValidationError([{ field: "body", message: "must be well-formed JSON" }]);
  });
  const result = schema.safeParse(body);
  if (!result.success) throw convertSchemaError(result.error);
  return result.data;
}

/** Creates a router that answers invalid input with 400 validation_failed and names the fields. */
export function createRouter<RouterEnv extends Env = Env>(): OpenAPIHono<RouterEnv> {
  return new OpenAPIHono<RouterEnv>({
    defaultHook: (result) => {
      if (!result.success) throw convertSchemaError(result.error);
    },
  });
}

/** Describes a request body. Without `required`, a request with no body would skip validation. */
export function describeJsonBody<Schema extends z.ZodType>(schema: Schema): JsonContent<Schema> & { required: true } {
  return { required: true, content: { "application/json": { schema } } };
}

export function describeJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> & { description: string } {
  return { description, content: { "application/json": { schema } } };
}

export const PHOTO_RESPONSE = {
  description: "The photo.",
  content: { "image/jpeg": { schema: { type: "string", format: "binary" } } },
} as const;
