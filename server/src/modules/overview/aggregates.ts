import { and, count, desc, gte, sql, type SQL } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { sessions } from "../../db/schema/sessions.ts";
import type { EvaluationQuery } from "../evaluations/query.ts";

// Every statement reads one index range of the store and the dates, so its cost is independent of the history's size.

interface DayCounts {
  dayIndex: number;
  evaluationCount: number;
  purchasedCount: number;
}

interface TechnicianTotals {
  name: string;
  evaluationCount: number;
  completedCount: number;
  purchaseCount: number;
  amountPaid: number;
}

function sumValues(expression: SQL | SQL.Aliased): SQL<number> {
  return sql`COALESCE(SUM(${expression}), 0)`.mapWith(Number);
}

/** Counts, in one pass, the rows of `query` that also match each of `conditions`. */
export async function countMatches(executor: Executor, query: EvaluationQuery, conditions: SQL[]): Promise<number[]> {
  const [row = {}] = await executor
    .select(Object.fromEntries(conditions.map((condition, index) => [index, sumValues(condition)])))
    .from(sessions, { forceIndex: query.indexNames })
    .where(query.condition);
  return Object.values(row);
}

/** Groups by the index in `dayStarts`, which ascend. CONVERT_TZ would need time zone tables, which many servers lack. */
export function countByDay(executor: Executor, query: EvaluationQuery, dayStarts: Date[]): Promise<DayCounts[]> {
  const epochSeconds = sql`TIMESTAMPDIFF(SECOND, '1970-01-01', ${sessions.reportingTime})`;
  const boundaries = dayStarts.map((dayStart) => sql`${dayStart.getTime() / 1000}`);
  return executor
    .select({
      dayIndex: sql`INTERVAL(${epochSeconds}, ${sql.join(boundaries, sql`, `)}) - 1`.mapWith(Number).as("day_index"),
      evaluationCount: count(),
      purchasedCount: count(sessions.purchaseDate),
    })
    .from(sessions, { forceIndex: query.indexNames })
    .where(query.condition)
    .groupBy(({ dayIndex }) => dayIndex);
}

/** Leaves out a session that ends before its start, which a change of the device's clock causes. */
export async function findMedianDurationMs(executor: Executor, query: EvaluationQuery): Promise<number | null> {
  const durationMs = sql`TIMESTAMPDIFF(MICROSECOND, ${sessions.startedAt}, ${sessions.completedAt}) DIV 1000`;
  const durations = executor
    .select({
      durationMs: durationMs.as("duration_ms"),
      rank: sql`ROW_NUMBER() OVER (ORDER BY ${durationMs})`.as("duration_rank"),
      rowCount: sql`COUNT(*) OVER ()`.as("row_count"),
    })
    .from(sessions, { forceIndex: query.indexNames })
    .where(and(query.condition, gte(sessions.completedAt, sessions.startedAt)))
    .as("durations");
  const [row] = await executor
    .select({ medianMs: sql`AVG(${durations.durationMs})`.mapWith(Number) })
    .from(durations)
    .where(sql`${durations.rank} * 2 BETWEEN ${durations.rowCount} AND ${durations.rowCount} + 2`);
  return row?.medianMs ?? null;
}

/** Merges both queries in SQL, so that names group by the collation with which the technician filter compares. */
export function sumByTechnician(
  executor: Executor,
  evaluationQuery: EvaluationQuery,
  purchaseQuery: EvaluationQuery,
): Promise<TechnicianTotals[]> {
  const selectRows = (query: EvaluationQuery, isPurchase: boolean) =>
    executor
      .select({
        name: sessions.technicianName,
        status: sessions.status,
        amountPaid: sessions.amountPaid,
        isPurchase: sql`${isPurchase}`.as("is_purchase"),
      })
      .from(sessions, { forceIndex: query.indexNames })
      .where(query.condition);
  const rows = selectRows(evaluationQuery, false).unionAll(selectRows(purchaseQuery, true)).as("technician_rows");
  return executor
    .select({
      name: rows.name,
      evaluationCount: sumValues(sql`NOT ${rows.isPurchase}`),
      completedCount: sumValues(sql`NOT ${rows.isPurchase} AND ${rows.status} = 'completed'`),
      purchaseCount: sumValues(rows.isPurchase),
      amountPaid: sumValues(sql`IF(${rows.isPurchase}, ${rows.amountPaid}, 0)`),
    })
    .from(rows)
    .groupBy(rows.name)
    .orderBy(({ evaluationCount, name }) => [desc(evaluationCount), name]);
}
