import { and, gte, lt, type SQL } from "drizzle-orm";
import { addMilliseconds, DAY_MS } from "../../clock.ts";
import { sessions } from "../../db/schema/sessions.ts";

/**
 * Splits all reporting times into three windows, newest first, at 7 and 60 days before `referenceTime`. Without a
 * window, each partition is scanned until it has `limit` matches, of which the merged page uses only a few.
 */
export function buildScanWindowConditions(referenceTime: Date): (SQL | undefined)[] {
  const firstBoundary = addMilliseconds(referenceTime, -7 * DAY_MS);
  const secondBoundary = addMilliseconds(referenceTime, -60 * DAY_MS);
  return [
    gte(sessions.reportingTime, firstBoundary),
    and(lt(sessions.reportingTime, firstBoundary), gte(sessions.reportingTime, secondBoundary)),
    lt(sessions.reportingTime, secondBoundary),
  ];
}
