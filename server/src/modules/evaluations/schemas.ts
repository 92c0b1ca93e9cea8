import { z } from "@hono/zod-openapi";
import { OUTCOME_KINDS } from "../../domain/annotationSchemas.ts";
import { GRADES, LENSES, SESSION_STATUSES, STEP_KEYS } from "../../domain/session.ts";
import { idSchema } from "../../http/schemas.ts";
import { storeSchema } from "../auth/schemas.ts";
import { sessionDocumentSchema } from "../sessions/schemas.ts";

const timeSchema = z.iso.datetime();
const amountSchema = z.int().nullable().openapi({ description: "In minor units of the store's currency." });
const serialsSchema = z.object({ serial: z.string().nullable(), secondarySerial: z.string().nullable() });

export const evaluationParamsSchema = z.object({ sessionId: idSchema });

/** The fields that a customer at the counter may see. */
export const evaluationSummarySchema = z.object({
  id: idSchema,
  recordNumber: z.int(),
  deviceLabel: z.string(),
  technicianName: z.string(),
  status: z.enum(SESSION_STATUSES),
  grade: z.enum(GRADES).nullable().openapi({ description: "Null unless the status is completed." }),
  outcome: z.enum(OUTCOME_KINDS).nullable(),
  reportingTime: timeSchema,
});

const staffSummarySchema = evaluationSummarySchema.extend({
  ...serialsSchema.shape,
  store: storeSchema,
  customerRef: z.string().nullable(),
  failedStepKeys: z.array(z.enum(STEP_KEYS)),
  offerAmount: amountSchema,
  amountPaid: amountSchema,
  purchaseDate: z.iso.date().nullable(),
});

export const evaluationListItemSchema = staffSummarySchema
  .extend({ hasMissingPhotos: z.boolean(), hasPreviousEvaluations: z.boolean() })
  .openapi("EvaluationListItem");

const otherEvaluationSchema = evaluationSummarySchema
  .pick({ status: true, grade: true, outcome: true })
  .extend({
    id: idSchema.nullable().openapi({ description: "Null unless the caller may open the evaluation." }),
    storeName: z.string(),
    day: z.iso.date(),
    isPrevious: z.boolean(),
  })
  .openapi("OtherEvaluation");

const historyEventSchema = z
  .object({
    kind: z.enum(["pairing", "receipt", "outcome", "comment", "serial_correction", "photo_removal"]),
    title: z.string(),
    reason: z.string().nullable(),
    attribution: z.string().nullable(),
    time: timeSchema,
  })
  .openapi("HistoryEvent");

const evaluationPhotoSchema = z
  .object({ id: idSchema, lens: z.enum(LENSES), state: z.enum(["received", "missing", "removed"]) })
  .openapi("EvaluationPhoto");

export const evaluationSchema = staffSummarySchema
  .extend({
    ...sessionDocumentSchema.pick({ evaluationTarget: true, cancelReason: true, conditionChecks: true, steps: true })
      .shape,
    url: z.url().openapi({ description: "The record's page in the portal." }),
    recordedSerials: serialsSchema.openapi({ description: "As the device sent them, before any correction." }),
    voidReason: z.string().nullable(),
    defaultPurchaseDate: z.iso.date().openapi({ description: "Dates a purchase recorded now without `purchaseDate`." }),
    durationMs: z.int().nullable(),
    hasClockSkew: z.boolean(),
    photos: z.array(evaluationPhotoSchema),
    otherEvaluations: z.array(otherEvaluationSchema),
    history: z.array(historyEventSchema).openapi({ description: "Newest first." }),
  })
  .openapi("Evaluation");

export type EvaluationSummary = z.infer<typeof evaluationSummarySchema>;
export type StaffSummary = z.infer<typeof staffSummarySchema>;
export type OtherEvaluation = z.infer<typeof otherEvaluationSchema>;
export type HistoryEvent = z.infer<typeof historyEventSchema>;
export type Evaluation = z.infer<typeof evaluationSchema>;
