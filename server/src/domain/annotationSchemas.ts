import { z } from "zod";
import { MAX_AMOUNT } from "./money.ts";
import { normalizeSerialInput, SERIAL_PATTERN } from "./serial.ts";
import { createTrimmedTextSchema } from "./textSchema.ts";

// An annotation is what staff append to a read-only record.
// The API and the portal's forms share these schemas, so their messages are user-facing text.

export const OUTCOME_KINDS = ["purchased", "declined", "voided"] as const;
export const SERIAL_FIELDS = ["serial", "secondarySerial"] as const;
export const MAX_REASON_LENGTH = 500;
export const MAX_COMMENT_LENGTH = 2000;

export const reasonSchema = createTrimmedTextSchema(MAX_REASON_LENGTH, "Enter a reason.");

export const outcomeInputSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("purchased"),
    amountPaid: z.int().min(0).max(MAX_AMOUNT).describe("In minor units of the store's currency."),
    purchaseDate: z.iso
      .date()
      .optional()
      .describe("Default: the evaluation's `defaultPurchaseDate`. Another date needs a manager."),
  }),
  z.object({ kind: z.literal("declined") }),
  z.object({ kind: z.literal("voided"), reason: reasonSchema }),
]);

export const commentInputSchema = z.object({ text: createTrimmedTextSchema(MAX_COMMENT_LENGTH, "Write a comment.") });

export const serialCorrectionInputSchema = z.object({
  field: z.enum(SERIAL_FIELDS),
  serial: z.string().overwrite(normalizeSerialInput).regex(SERIAL_PATTERN, "Enter 8 to 20 letters and digits."),
  reason: reasonSchema,
});

export const photoRemovalInputSchema = z.object({ reason: reasonSchema });

export type OutcomeKind = (typeof OUTCOME_KINDS)[number];
export type SerialField = (typeof SERIAL_FIELDS)[number];
export type OutcomeInput = z.infer<typeof outcomeInputSchema>;
export type SerialCorrectionInput = z.infer<typeof serialCorrectionInputSchema>;
