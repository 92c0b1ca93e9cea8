import { desc, eq } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { outcomes } from "../../db/schema/annotations.ts";
import { hasMinimumRole } from "../../domain/roles.ts";
import { getStoreDay } from "../../domain/storeTime.ts";
import { ApiError, createValidationError } from "../../http/errors.ts";
import type { EvaluationRequest } from "../evaluations/access.ts";

/**
 * Returns the date of the latest purchase that was the current outcome at any time today, else today. A correction
 * therefore stays in its month, and so does a purchase that is restored on the day of a mistaken void or decline.
 */
export async function findDefaultPurchaseDate(
  executor: Executor,
  { sessionId, now }: EvaluationRequest,
  timeZone: string,
): Promise<string> {
  const today = getStoreDay(now, timeZone);
  const outcomeRows = await executor
    .select({ purchaseDate: outcomes.purchaseDate, createdAt: outcomes.createdAt })
    .from(outcomes)
    .where(eq(outcomes.sessionId, sessionId))
    .orderBy(desc(outcomes.id));
  for (const { purchaseDate, createdAt } of outcomeRows) {
    if (purchaseDate !== null) return purchaseDate;
    if (getStoreDay(createdAt, timeZone) !== today) break;
  }
  return today;
}

/** Throws unless `requestedDate` is the default, or a manager chose it between the evaluation's day and today. */
export async function resolvePurchaseDate(
  executor: Executor,
  request: EvaluationRequest,
  { requestedDate, reportingTime, timeZone }: { requestedDate?: string; reportingTime: Date; timeZone: string },
): Promise<string> {
  const defaultDate = await findDefaultPurchaseDate(executor, request, timeZone);
  if (requestedDate === undefined || requestedDate === defaultDate) return defaultDate;

  const { role } = request.actor;
  if (!hasMinimumRole(role, "manager")) {
    throw new ApiError("forbidden", `purchaseDate must be ${defaultDate} for role "${role}"`);
  }
  const evaluationDate = getStoreDay(reportingTime, timeZone);
  const today = getStoreDay(request.now, timeZone);
  if (requestedDate < evaluationDate || requestedDate > today) {
    throw createValidationError([{ field: "purchaseDate", message: `must be from ${evaluationDate} to ${today}` }]);
  }
  return requestedDate;
}
