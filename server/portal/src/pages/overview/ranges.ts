import { z } from "zod";
import { countDays, MAX_OVERVIEW_DAY_COUNT, type DayRange } from "../../../../src/domain/dayRange.ts";
import { evaluationFilterSchema } from "../../../../src/domain/evaluationFilter.ts";
import { RANGE_PRESETS } from "../../../../src/domain/rangePresets.ts";

const daySchema = evaluationFilterSchema.shape.from;

/** The URL holds a preset, so that a bookmark follows the calendar, or the two days of a custom range. */
export const rangeFilterSchema = z.object({
  range: z.enum(RANGE_PRESETS).catch("last-30-days"),
  from: daySchema.catch(undefined),
  to: daySchema.catch(undefined),
});

/** Returns the message for each invalid field of `range`. */
export function validateRange(range: DayRange): Partial<DayRange> {
  if (!daySchema.safeParse(range.from).success) return { from: "Enter the first day, with a four-digit year." };
  if (!daySchema.safeParse(range.to).success) return { to: "Enter the last day, with a four-digit year." };
  if (countDays(range) < 1) return { to: "The last day can’t be before the first day." };
  if (countDays(range) > MAX_OVERVIEW_DAY_COUNT) return { to: `Choose ${MAX_OVERVIEW_DAY_COUNT} days or fewer.` };
  return {};
}
