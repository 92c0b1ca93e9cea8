import { z } from "@hono/zod-openapi";
import { MAX_AMOUNT } from "../../domain/money.ts";
import { normalizeSerial, SERIAL_PATTERN } from "../../domain/serial.ts";
import {
  CONDITION_CHECK_KEYS,
  CONDITION_RESULTS,
  EVALUATION_TARGETS,
  GRADES,
  LENSES,
  SESSION_STATUSES,
  STEP_KEYS,
  STEP_RESULTS,
  SUB_RESULTS,
} from "../../domain/session.ts";
import { createRequiredTextSchema, createTextSchema, idSchema } from "../../http/schemas.ts";

const MAX_MAP_KEY_COUNT = 32;
const MIN_DATETIME_MS = Date.parse("1000-01-01T00:00:00.000Z");
const MAX_DATETIME_MS = Date.parse("9999-12-31T23:59:59.000Z");
/** The form that the app sends. */
const NORMALIZED_TIME_PATTERN = /^[12].{18}\.\d{3}Z$/;

/** Converts to UTC with milliseconds. A time outside MySQL's DATETIME range is clamped instead of refused. */
function normalizeDeviceTime(text: string): string {
  if (NORMALIZED_TIME_PATTERN.test(text)) return text;
  return new Date(Math.min(Math.max(Date.parse(text), MIN_DATETIME_MS), MAX_DATETIME_MS)).toISOString();
}

function createMapSchema<Value extends z.ZodType>(valueSchema: Value) {
  return z
    .record(createTextSchema(40), valueSchema, {
      error: (issue) => (issue.code === "invalid_key" ? "must have a key of at most 40 characters" : undefined),
    })
    .refine((map) => Object.keys(map).length <= MAX_MAP_KEY_COUNT, `must have at most ${MAX_MAP_KEY_COUNT} keys`)
    .openapi({ maxProperties: MAX_MAP_KEY_COUNT });
}

const deviceTimeSchema = z.iso.datetime({ offset: true, abort: true }).overwrite(normalizeDeviceTime);
const serialSchema = z.string().overwrite(normalizeSerial).regex(SERIAL_PATTERN, "must be 8 to 20 letters and digits");

const stepResultSchema = z
  .object({
    stepKey: z.enum(STEP_KEYS),
    result: z.enum(STEP_RESULTS).nullable(),
    note: createTextSchema(500),
    subResults: createMapSchema(z.enum(SUB_RESULTS)),
    readings: createMapSchema(
      z.union([createTextSchema(200), z.number(), z.boolean()], "must be a string, a number or a boolean"),
    ).openapi({
      description:
        "Known keys must have the types of the step's schema, DisplayReadings to ConnectivityReadings. " +
        "Other keys are stored as sent.",
    }),
    recordedAt: deviceTimeSchema,
  })
  .openapi("StepResult");

const declaredPhotoSchema = z
  .object({ id: idSchema, lens: z.enum(LENSES), takenAt: deviceTimeSchema })
  .openapi("DeclaredPhoto");

export const sessionDocumentSchema = z
  .object({
    id: idSchema,
    storeId: idSchema,
    deviceId: idSchema,
    revision: z.int32().min(1).openapi({ description: "Rises with each write on the device." }),
    technicianName: createRequiredTextSchema(60),
    deviceLabel: createRequiredTextSchema(60),
    evaluationTarget: z.enum(EVALUATION_TARGETS),
    serial: serialSchema.nullable(),
    secondarySerial: serialSchema.nullable(),
    customerRef: createTextSchema(40).nullable(),
    status: z.enum(SESSION_STATUSES),
    cancelReason: createTextSchema(500).nullable(),
    grade: z.enum(GRADES).nullable(),
    offerAmount: z.int().min(0).max(MAX_AMOUNT).nullable().openapi({ description: "In minor units of `currency`." }),
    currency: z.string(),
    conditionChecks: z.partialRecord(z.enum(CONDITION_CHECK_KEYS), z.enum(CONDITION_RESULTS)),
    startedAt: deviceTimeSchema,
    completedAt: deviceTimeSchema.nullable().openapi({ description: "The time of completion or cancellation." }),
    updatedAt: deviceTimeSchema,
    steps: z.array(stepResultSchema).max(STEP_KEYS.length),
    photos: z.array(declaredPhotoSchema).max(LENSES.length),
  })
  .openapi("SessionDocument");

export const sessionReceiptSchema = z
  .object({
    id: idSchema,
    revision: z.int().openapi({ description: "The stored revision." }),
    recordNumber: z.int().openapi({ description: "Sequential in the store, assigned on first receipt." }),
    missingPhotoIds: z.array(idSchema).openapi({ description: "The declared photos that still need an upload." }),
  })
  .openapi("SessionReceipt");

const storedSessionSchema = z
  .object({ ...sessionDocumentSchema.shape, ...sessionReceiptSchema.shape })
  .openapi("StoredSession");

export const sessionPageSchema = z
  .object({ items: z.array(storedSessionSchema), nextCursor: z.string().nullable() })
  .openapi("SessionPage");

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,10}$/, "must be the nextCursor of an earlier page")
    .optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export type SessionDocument = z.infer<typeof sessionDocumentSchema>;
export type SessionReceipt = z.infer<typeof sessionReceiptSchema>;
export type StoredSession = z.infer<typeof storedSessionSchema>;
export type SessionPage = z.infer<typeof sessionPageSchema>;
export type PageQuery = z.infer<typeof pageQuerySchema>;
export type StepResult = z.infer<typeof stepResultSchema>;
export type DeclaredPhoto = z.infer<typeof declaredPhotoSchema>;
