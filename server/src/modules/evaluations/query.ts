import { and, count, desc, eq, getTableColumns, gte, isNull, lt, lte, or, sql, type SQL } from "drizzle-orm";
import { addMilliseconds, MINUTE_MS } from "../../clock.ts";
import type { Executor } from "../../db/database.ts";
import { sessions, type SessionRow } from "../../db/schema/sessions.ts";
import { ALL_STORES, type EvaluationFilter } from "../../domain/evaluationFilter.ts";
import { addDays, getDayStart } from "../../domain/storeTime.ts";
import { getPermittedStore, type Actor, type PermittedStore } from "../auth/actor.ts";
import { buildCursorCondition, buildPage, PAGE_SIZE, type Cursor } from "../portal/paging.ts";
import { buildSearchCondition, type IndexedCondition } from "./search.ts";

const MAX_OPEN_DURATION_MS = 60 * MINUTE_MS;
/** Without a first day, an exact count would read the whole history. */
const MAX_UNBOUNDED_COUNT = 100;

/** An EvaluationFilter as SQL on `sessions`, within the actor's stores. */
export interface EvaluationQuery {
  stores: PermittedStore[];
  /** The whole WHERE clause. */
  condition: SQL;
  /** Disjoint parts of `condition`, each of which one index range serves. */
  partitions: (SQL | undefined)[];
  /** For `forceIndex`. Unaided, MySQL prefers the index in list order even when it must scan all of it. */
  indexNames: string[];
  hasFirstDay: boolean;
}

function buildFieldConditions(filter: EvaluationFilter, now: Date): IndexedCondition[] {
  const { status, grade, technician, outcome, failedStep } = filter;
  const conditions: (IndexedCondition | "" | undefined)[] = [
    status && { condition: eq(sessions.status, status), indexName: "sessions_store_status" },
    grade && {
      condition: and(eq(sessions.grade, grade), eq(sessions.status, "completed")),
      indexName: "sessions_store_grade",
    },
    technician && { condition: eq(sessions.technicianName, technician), indexName: "sessions_store_technician" },
    outcome && {
      condition: outcome === "none" ? isNull(sessions.outcome) : eq(sessions.outcome, outcome),
      indexName: "sessions_store_outcome",
    },
    failedStep && { condition: sql`JSON_CONTAINS(${sessions.failedStepKeys}, ${JSON.stringify(failedStep)})` },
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
      indexName: "sessions_store_status",
    },
    filter.dateBasis === "purchase" ? buildPurchaseDateCondition(filter) : undefined,
  ];
  return conditions.filter((condition) => typeof condition === "object");
}

function buildPurchaseDateCondition({ from, to }: EvaluationFilter): IndexedCondition {
  const upperBound = to === undefined ? undefined : lte(sessions.purchaseDate, to);
  return from === undefined
    ? { condition: and(eq(sessions.outcome, "purchased"), upperBound), indexName: "sessions_store_outcome" }
    : { condition: and(gte(sessions.purchaseDate, from), upperBound), indexName: "sessions_store_purchase_date" };
}

/** Matches `store` and the evaluation dates, whose bounds depend on its time zone. */
function buildStoreCondition(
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

/** Throws not_found unless `filter.storeId` is permitted. Reads the database only to resolve `filter.search`. */
export async function buildEvaluationQuery(
  executor: Executor,
  actor: Actor,
  filter: EvaluationFilter,
  now: Date,
): Promise<EvaluationQuery> {
  const { storeId = ALL_STORES, search = "" } = filter;
  const stores = storeId === ALL_STORES ? actor.stores : [getPermittedStore(actor, storeId)];
  const storeConditions =
    stores.length === 0 ? [sql`FALSE`] : stores.map((store) => buildStoreCondition(store, filter));
  const terms = [await buildSearchCondition(executor, actor, search), ...buildFieldConditions(filter, now)];
  const fieldCondition = and(...terms.map((term) => term.condition));
  const condition = sql`${and(or(...storeConditions), fieldCondition)}`;
  const query = { stores, condition, hasFirstDay: filter.from !== undefined };

  const indexNames = terms.flatMap((term) => term.indexName ?? []);
  if (indexNames.includes("PRIMARY")) return { ...query, partitions: [condition], indexNames: ["PRIMARY"] };
  return {
    ...query,
    partitions: storeConditions.map((storeCondition) => and(storeCondition, fieldCondition)),
    indexNames: indexNames.length > 0 ? indexNames : ["sessions_store_time"],
  };
}

/** Returns up to `limit` rows after `cursor`, by descending `reportingTime` and `id`. */
export function listEvaluationRows(
  executor: Executor,
  { partitions, indexNames }: EvaluationQuery,
  { cursor, limit }: { cursor?: Cursor; limit: number },
): Promise<SessionRow[]> {
  const selects = partitions.map((partition) =>
    executor
      .select({ id: sessions.id, reportingTime: sessions.reportingTime })
      .from(sessions, { forceIndex: indexNames })
      .where(and(partition, buildCursorCondition(sessions.reportingTime, sessions.id, cursor)))
      .orderBy(desc(sessions.reportingTime), desc(sessions.id))
      .limit(limit),
  );
  // The partitions are merged as index entries, so only the rows of the page are read.
  const pageKeys = sql`(${sql.join(selects, sql` UNION ALL `)} ORDER BY reporting_time DESC, id DESC LIMIT ${limit})`;
  return executor
    .select(getTableColumns(sessions))
    .from(sql`${pageKeys} AS page_keys`)
    .innerJoin(sessions, eq(sessions.id, sql`page_keys.id`))
    .orderBy(sql`page_keys.reporting_time DESC, page_keys.id DESC`);
}

export async function listEvaluationPage(
  executor: Executor,
  query: EvaluationQuery,
  cursor: Cursor | undefined,
): Promise<{ items: SessionRow[]; nextCursor: string | null }> {
  const rows = await listEvaluationRows(executor, query, { cursor, limit: PAGE_SIZE + 1 });
  return buildPage(rows, ({ reportingTime, id }) => ({ time: reportingTime, id }));
}

/** The count is exact when the filter has a first day. Otherwise `isCountCapped` means "more than `totalCount`". */
export async function countEvaluations(
  executor: Executor,
  { condition, indexNames, hasFirstDay }: EvaluationQuery,
): Promise<{ totalCount: number; isCountCapped: boolean }> {
  const matches = executor.select({ id: sessions.id }).from(sessions, { forceIndex: indexNames }).where(condition);
  const [row] = await executor
    .select({ matchCount: count() })
    .from((hasFirstDay ? matches : matches.limit(MAX_UNBOUNDED_COUNT + 1)).as("matches"));
  const matchCount = row?.matchCount ?? 0;
  const isCountCapped = !hasFirstDay && matchCount > MAX_UNBOUNDED_COUNT;
  return { totalCount: isCountCapped ? MAX_UNBOUNDED_COUNT : matchCount, isCountCapped };
}
