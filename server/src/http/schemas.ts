import { z } from "@hono/zod-openapi";

/** Any UUID-shaped string. A device id derived from a hash has no valid version or variant bits. */
export const idSchema = z.guid("must be a UUID").openapi({ format: "uuid" });

/** Compares UUIDs without case, as MySQL does. */
export function isSameId(leftId: string, rightId: string): boolean {
  return leftId.toLowerCase() === rightId.toLowerCase();
}

/**
 * Accepts any text of at most `maxLength` code points, the unit of MySQL's VARCHAR.
 * A lone surrogate has no UTF-8 encoding and becomes U+FFFD.
 */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.toWellFormed())
    .refine(
      (text) => text.length <= maxLength || [...text].length <= maxLength,
      `must have at most ${maxLength} characters`,
    )
    .openapi({ maxLength });
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength)
    .refine((text) => text.trim() !== "", "must not be blank")
    .openapi({ minLength: 1, maxLength });
}
