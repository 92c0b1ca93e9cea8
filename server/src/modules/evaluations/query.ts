import { and, desc, eq, getTableColumns, or, sql, type SQL } from "drizzle-orm";
import type { Executor, Transaction } from "../../db/database.ts";
import { sessions, type SessionRow } from "../../db/schema/sessions.ts";
import { ALL_STORES, type EvaluationFilter } from "../../domain/evaluationFilter.ts";
import { getPermittedStore, type Actor, type PermittedStore } from "../auth/actor.ts";
import { buildCursorCondition, buildPage, PAGE_SIZE, type Cursor } from "../portal/paging.ts";
import { buildFailedStepConditions, FAILED_STEP_INDEX_NAME } from "./failedStepCondition.ts";
import { buildFieldConditions, buildStateConditions, buildStoreCondition } from "./filterConditions.ts";
import { countMatches } from "./indexedCondition.ts";
import { MODEL_INDEX_NAME } from "./models.ts";
import { buildScanWindowConditions } from "./scanWindows.ts";
import { buildSearchCondition } from "./search.ts";

/** Without a first day, an exact count would read the whole history. */
const MAX_UNBOUNDED_COUNT = 100;
const STATE_INDEX_NAME = "sessions_store_state";
/** These ranges do not grow with the history, so their matches are read whole and sorted. */
const BOUNDED_INDEX_NAMES = ["PRIMARY", "sessions_store_purchase_date", FAILED_STEP_INDEX_NAME];

/** An EvaluationFilter as SQL on `sessions`, within the actor's stores. */
export interface EvaluationQuery {
  stores: PermittedStore[];
  /** The whole WHERE clause. */
  condition: SQL;
  /** `condition` is one of `storeConditions`, one of `stateConditions` if there are any, and `fieldCondition`. */
  parts: {
    storeConditions: (SQL | undefined)[];
    stateConditions: (SQL | undefined)[];
    fieldCondition?: SQL;
    /** `fieldCondition` split by model, when it is only a search for models. */
    modelConditions?: (SQL | undefined)[];
  };
  /** For `forceIndex`. Unaided, MySQL prefers the index in list order even when it must scan all of it. */
  indexNames: string[];
  /** True if a filter has no index or two have different ones, so that a range can hold entries that do not match. */
  isScan: boolean;
  hasFirstDay: boolean;
  now: Date;
}

/** Throws not_found unless `filter.storeId` is permitted. Reads the database for a search or a failed step. */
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
  const stateConditions = buildStateConditions(filter);
  const fieldTerms = [
    ...buildFieldConditions(filter, now),
    ...(await buildFailedStepConditions(executor, stores, filter)),
  ];
  const hasOtherFilters = stateConditions.length > 0 || fieldTerms.length > 0;
  const searchTerm = await buildSearchCondition(executor, actor, { search, hasOtherFilters });
  const terms = [searchTerm, ...fieldTerms];
  const fieldCondition = and(...terms.map((term) => term.condition));
  const indexNames = terms.flatMap((term) => term.indexName ?? []);
  if (stateConditions.length > 0) indexNames.push(STATE_INDEX_NAME);
  if (indexNames.length === 0) indexNames.push("sessions_store_time");
  const boundedIndexName = BOUNDED_INDEX_NAMES.find((name) => indexNames.includes(name));
  return {
    stores,
    condition: sql`${and(or(...storeConditions), or(...stateConditions), fieldCondition)}`,
    parts: { storeConditions, stateConditions, fieldCondition, modelConditions: searchTerm.modelConditions },
    indexNames: boundedIndexName ? [boundedIndexName] : indexNames,
    isScan: indexNames.length > 1 || terms.some((term) => term.condition && !term.indexName),
    hasFirstDay: filter.from !== undefined,
    now,
  };
}

/** Splits `condition` into disjoint conditions, each of which one index range serves. */
function listPartitions({ condition, parts, indexNames }: EvaluationQuery): (SQL | undefined)[] {
  if (indexNames.some((name) => BOUNDED_INDEX_NAMES.includes(name))) return [condition];
  const { storeConditions, stateConditions, fieldCondition, modelConditions } = parts;
  if (modelConditions && indexNames.includes(MODEL_INDEX_NAME)) {
    return modelConditions.map((modelCondition) => and(modelCondition, or(...storeConditions)));
  }
  const stateRanges = indexNames.includes(STATE_INDEX_NAME) ? stateConditions : [or(...stateConditions)];
  return storeConditions.flatMap((storeCondition) =>
    stateRanges.map((stateCondition) => and(storeCondition, stateCondition, fieldCondition)),
  );
}

/** Returns the newest `limit` rows of the disjoint `partitions`. */
function mergePartitions(
  executor: Executor,
  partitions: (SQL | undefined)[],
  indexNames: string[],
  limit: number,
): Promise<SessionRow[]> {
  const selects = partitions.map((partition) =>
    executor
      .select({ id: sessions.id, reportingTime: sessions.reportingTime })
      .from(sessions, { forceIndex: indexNames })
      .where(partition)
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

/**
 * Returns up to `limit` rows after `cursor`, by descending `reportingTime` and `id`. `transaction` must read one
 * snapshot: completing a session changes its `reportingTime`, which would move it between scan windows.
 */
export async function listEvaluationRows(
  transaction: Transaction,
  query: EvaluationQuery,
  { cursor, limit }: { cursor?: Cursor; limit: number },
): Promise<SessionRow[]> {
  const partitions = listPartitions(query);
  const isAfterCursor = buildCursorCondition(sessions.reportingTime, sessions.id, cursor);
  const windows =
    query.isScan && partitions.length > 1 ? buildScanWindowConditions(cursor?.time ?? query.now) : [undefined];
  const rows: SessionRow[] = [];
  for (const isInWindow of windows) {
    const windowPartitions = partitions.map((partition) => and(partition, isAfterCursor, isInWindow));
    rows.push(...(await mergePartitions(transaction, windowPartitions, query.indexNames, limit - rows.length)));
    if (rows.length === limit) break;
  }
  return rows;
}

export async function listEvaluationPage(
  transaction: Transaction,
  query: EvaluationQuery,
  cursor: Cursor | undefined,
): Promise<{ items: SessionRow[]; nextCursor: string | null }> {
  const rows = await listEvaluationRows(transaction, query, { cursor, limit: PAGE_SIZE + 1 });
  return buildPage(rows, ({ reportingTime, id }) => ({ time: reportingTime, id }));
}

/** The count is exact when the filter has a first day. Otherwise `isCountCapped` means "more than `totalCount`". */
export async function countEvaluations(
  executor: Executor,
  query: EvaluationQuery,
): Promise<{ totalCount: number; isCountCapped: boolean }> {
  const { condition, parts, indexNames, hasFirstDay } = query;
  // Given all models of a frequent search at once, MySQL scans the model index from its start.
  const conditions = parts.modelConditions ? listPartitions(query) : [condition];
  const limit = hasFirstDay ? undefined : MAX_UNBOUNDED_COUNT + 1;
  const matchCount = await countMatches(executor, conditions, indexNames, limit);
  const isCountCapped = !hasFirstDay && matchCount > MAX_UNBOUNDED_COUNT;
  return { totalCount: isCountCapped ? MAX_UNBOUNDED_COUNT : matchCount, isCountCapped };
}
