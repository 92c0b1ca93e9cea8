import { z } from "zod";
import { OUTCOME_KINDS } from "./annotationSchemas.ts";
import { GRADES, SESSION_STATUSES, STEP_KEYS } from "./session.ts";

export const ALL_STORES = "all";
export const OUTCOME_FILTER_VALUES = [...OUTCOME_KINDS, "none"] as const;
export const MAX_SEARCH_LENGTH = 100;

const daySchema = z.iso.date().refine((day) => day >= "1970" && day < "3000", "must be in the years 1970 to 2999");
const flagSchema = z.literal("true");

/** Selects evaluations, in the Evaluations page's URL and in the API's query strings. Fields combine with AND. */
export const evaluationFilterSchema = z
  .object({
    storeId: z.union([z.guid(), z.literal(ALL_STORES)]).describe("Default: all permitted stores."),
    search: z.string().max(MAX_SEARCH_LENGTH).describe("An IMEI or serial, a record number, a model or a reference."),
    dateBasis: z
      .enum(["evaluation", "purchase"])
      .describe("The date that `from` and `to` bound; evaluation by default. `purchase` selects purchases only."),
    from: daySchema.describe("The first day, in each store's time zone."),
    to: daySchema.describe("The last day, inclusive."),
    status: z.enum(SESSION_STATUSES),
    grade: z.enum(GRADES).describe("Selects completed evaluations only, since any other grade is a draft."),
    technician: z.string().min(1).max(120),
    outcome: z.enum(OUTCOME_FILTER_VALUES),
    failedStep: z.enum(STEP_KEYS),
    missingSerial: flagSchema.describe("No serial was recorded or added by a correction."),
    missingPhotos: flagSchema.describe("A declared photo is neither uploaded nor removed."),
    openOverHour: flagSchema.describe("In progress for more than an hour, and not voided."),
  })
  .partial();

export type EvaluationFilter = z.infer<typeof evaluationFilterSchema>;

/** Returns the portal path of the list that `filter` selects. */
export function buildEvaluationsPath(filter: EvaluationFilter): string {
  return `/evaluations?${new URLSearchParams(Object.entries(filter).filter(([, value]) => value !== undefined))}`;
}
