import { and, eq, gte, isNotNull, isNull, lt, lte, type SQL } from "drizzle-orm";
import { addMilliseconds, MINUTE_MS } from "../../clock.ts";
import { sessions } from "../../db/schema/sessions.ts";
import { OUTCOME_FILTER_VALUES, type EvaluationFilter } from "../../domain/evaluationFilter.ts";
import { SESSION_STATUSES } from "../../domain/session.ts";
import { addDays, getDayStart } from "../../domain/storeTime.ts";
import type { PermittedStore } from "../auth/actor.ts";
import type { IndexedCondition } from "./indexedCondition.ts";

const MAX_OPEN_DURATION_MS = 60 * MINUTE_MS;

export function buildFieldConditions(filter: EvaluationFilter, now: Date): IndexedCondition[] {
  const { grade, technician } = filter;
  const conditions: (IndexedCondition | "" | undefined)[] = [
    grade && {
      condition: and(eq(sessions.grade, grade), eq(sessions.status, "completed")),
      indexName: "sessions_store_grade",
    },
    technician && { condition: eq(sessions.technicianName, technician), indexName: "sessions_store_technician" },
    filter.missingSerial && {
      condition: eq(sessions.isSerialMissing, true),
      indexName: "sessions_store_missing_serial",
    },
    filter.missingPhotos && {
      condition: eq(sessions.hasMissingPhotos, true),
      indexName: "sessions_store_missing_photos",
    },
    filter.openOverHour && {
      condition: and(
        eq(sessions.status, "in_progress"),
        isNull(sessions.outcome),
        lt(sessions.reportingTime, addMilliseconds(now, -MAX_OPEN_DURATION_MS)),
      ),
    },
    filter.dateBasis === "purchase" ? buildPurchaseDateCondition(filter) : undefined,
  ];
  return conditions.filter((condition) => typeof condition === "object");
}

function buildPurchaseDateCondition({ from, to }: EvaluationFilter): IndexedCondition {
  return {
    condition: and(
      from === undefined ? isNotNull(sessions.purchaseDate) : gte(sessions.purchaseDate, from),
      to === undefined ? undefined : lte(sessions.purchaseDate, to),
    ),
    indexName: from && "sessions_store_purchase_date",
  };
}

/**
 * Returns a condition for each pair of status and outcome that `filter` allows, or none if it restricts neither.
 * Each pair is one range of the index sessions_store_state.
 */
export function buildStateConditions(filter: EvaluationFilter): (SQL | undefined)[] {
  const outcome = filter.outcome ?? (filter.openOverHour && "none");
  const isCompleted = outcome === "purchased" || outcome === "declined";
  const status = filter.status ?? (isCompleted ? "completed" : filter.openOverHour && "in_progress");
  if (status === undefined && outcome === undefined) return [];
  return (status ? [status] : SESSION_STATUSES).flatMap((statusValue) =>
    (outcome ? [outcome] : OUTCOME_FILTER_VALUES).map((outcomeValue) =>
      and(
        eq(sessions.status, statusValue),
        outcomeValue === "none" ? isNull(sessions.outcome) : eq(sessions.outcome, outcomeValue),
      ),
    ),
  );
}

/** Matches `store` and the evaluation dates, whose bounds depend on its time zone. */
export function buildStoreCondition(
  { id, timeZone }: PermittedStore,
  { dateBasis, from, to }: EvaluationFilter,
): SQL | undefined {
  if (dateBasis === "purchase") return eq(sessions.storeId, id);
  return and(
    eq(sessions.storeId, id),
    from === undefined ? undefined : gte(sessions.reportingTime, getDayStart(from, timeZone)),
    to === undefined ? undefined : lt(sessions.reportingTime, getDayStart(addDays(to, 1), timeZone)),
  );
}
