import { z } from "zod";

/** A required text field of a portal form. `maxLength` counts code points, and the messages are user-facing text. */
export function createTrimmedTextSchema(maxLength: number, blankMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, blankMessage)
    .refine((text) => [...text].length <= maxLength, `Use ${maxLength.toLocaleString("en-US")} characters or fewer.`)
    .meta({ maxLength });
}
