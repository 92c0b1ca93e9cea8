import { z } from "@hono/zod-openapi";
import { countDays, MAX_OVERVIEW_DAY_COUNT } from "../../domain/dayRange.ts";
import { evaluationFilterSchema } from "../../domain/evaluationFilter.ts";
import { GRADES, STEP_KEYS } from "../../domain/session.ts";
import { idSchema } from "../../http/schemas.ts";

export const overviewScopeSchema = evaluationFilterSchema
  .pick({ from: true, to: true })
  .required()
  .extend({ storeId: idSchema })
  .refine((range) => countDays(range) >= 1 && countDays(range) <= MAX_OVERVIEW_DAY_COUNT, {
    path: ["to"],
    message: `must end a range of 1 to ${MAX_OVERVIEW_DAY_COUNT} days`,
  });

const figureSchema = z
  .object({ count: z.int(), filter: z.object(evaluationFilterSchema.shape).openapi("EvaluationFilter") })
  .openapi("Figure", { description: "`count` is the `totalCount` of GET /portal/api/evaluations for `filter`." });

const amountPaidSchema = z.int().openapi({ description: "The sum over `purchases`, in minor units." });

export const overviewSchema = z
  .object({
    evaluations: figureSchema,
    completed: figureSchema,
    purchases: figureSchema,
    amountPaid: amountPaidSchema,
    medianDurationMs: z.number().nullable().openapi({ description: "Over `completed`." }),
    days: z.array(z.object({ day: z.iso.date(), evaluations: figureSchema, purchased: figureSchema })),
    grades: z.array(z.object({ grade: z.enum(GRADES), evaluations: figureSchema })),
    failedSteps: z.array(z.object({ stepKey: z.enum(STEP_KEYS), evaluations: figureSchema })),
    technicians: z.array(
      z.object({
        name: z.string(),
        evaluations: figureSchema,
        completed: figureSchema,
        purchases: figureSchema,
        amountPaid: amountPaidSchema,
      }),
    ),
    alerts: z.object({
      noOutcome: figureSchema,
      missingPhotos: figureSchema,
      openOverHour: figureSchema,
      missingSerial: figureSchema,
    }),
  })
  .openapi("Overview", {
    description: "`purchases` and `amountPaid` follow the purchase date; all else follows the evaluation date.",
  });

export type OverviewScope = z.infer<typeof overviewScopeSchema>;
export type Figure = z.infer<typeof figureSchema>;
export type Overview = z.infer<typeof overviewSchema>;
