import { and, gte, lt, type SQL } from "drizzle-orm";
import { addMilliseconds, DAY_MS } from "../../clock.ts";
import { sessions } from "../../db/schema/sessions.ts";

/**
 * Splits all reporting times into three windows, newest first, at 7 and 60 days before `referenceTime`. Without a
 * window, every partition of a scan reads on until it has a page of its own, although their merged page ends far sooner.
 */
export function listScanWindows(referenceTime: Date): (SQL | undefined)[] {
  const firstBoundary = addMilliseconds(referenceTime, -7 * DAY_MS);
  const secondBoundary = addMilliseconds(referenceTime, -60 * DAY_MS);
  return [
    gte(sessions.reportingTime, firstBoundary),
    and(lt(sessions.reportingTime, firstBoundary), gte(sessions.reportingTime, secondBoundary)),
    lt(sessions.reportingTime, secondBoundary),
  ];
}
