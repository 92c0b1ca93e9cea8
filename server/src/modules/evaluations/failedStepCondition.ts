import { and, desc, eq, inArray, sql } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { getStepBit, recordCounters, sessions } from "../../db/schema/sessions.ts";
import type { EvaluationFilter } from "../../domain/evaluationFilter.ts";
import type { PermittedStore } from "../auth/actor.ts";
import { countMatches, type IndexedCondition } from "./indexedCondition.ts";

export const FAILED_STEP_INDEX_NAME = "sessions_store_failed_steps";

/** Sorting this many index entries costs about as much as scanning a store's history for one page of them. */
const MAX_SORTED_MATCHES_PER_STORE = 500;
/** With a search, the scan reads whole rows and needs more of them for a page. */
const MAX_SORTED_MATCHES_PER_STORE_WITH_SEARCH = 2500;

/** Returns the stored masks that have `stepBit`. GROUP BY reads one index entry for each store and mask. */
async function findMasks(executor: Executor, storeIds: string[], stepBit: number): Promise<number[]> {
  const rows = await executor
    .select({ mask: sessions.failedStepMask })
    .from(sessions, { forceIndex: FAILED_STEP_INDEX_NAME })
    .where(inArray(sessions.storeId, storeIds))
    .groupBy(sessions.storeId, sessions.failedStepMask);
  const masks = new Set(rows.flatMap(({ mask }) => mask ?? []));
  return [...masks].filter((mask) => (mask & stepBit) !== 0);
}

/** Returns the store with the most sessions, or undefined if none has a session. */
async function findLargestStoreId(executor: Executor, storeIds: string[]): Promise<string | undefined> {
  const [counter] = await executor
    .select()
    .from(recordCounters)
    .where(inArray(recordCounters.storeId, storeIds))
    .orderBy(desc(recordCounters.lastRecordNumber))
    .limit(1);
  return counter?.storeId;
}

/**
 * Matches `filter.failedStep`, if it is set. A scan in list order tests the step's bit, and reads the whole history when
 * matches are rare. Those are instead found by a seek to each mask that has the bit.
 */
export async function buildFailedStepConditions(
  executor: Executor,
  stores: PermittedStore[],
  { failedStep, grade, from, search }: EvaluationFilter,
): Promise<IndexedCondition[]> {
  if (failedStep === undefined) return [];
  const stepBit = getStepBit(failedStep);
  const bitTest = { condition: sql`(${sessions.failedStepMask} & ${stepBit}) <> 0` };
  if (from !== undefined) return [bitTest];

  const storeIds = stores.map(({ id }) => id);
  const [masks, largestStoreId] = await Promise.all([
    findMasks(executor, storeIds, stepBit),
    findLargestStoreId(executor, storeIds),
  ]);
  if (largestStoreId === undefined) return [bitTest];

  const condition = inArray(sessions.failedStepMask, masks);
  const maxMatchCount = search ? MAX_SORTED_MATCHES_PER_STORE_WITH_SEARCH : MAX_SORTED_MATCHES_PER_STORE;
  // One store is the sample, because counting the matches of all would cost as much as sorting them.
  const matchCount = await countMatches(
    executor,
    [and(eq(sessions.storeId, largestStoreId), condition, grade && eq(sessions.grade, grade))],
    [FAILED_STEP_INDEX_NAME],
    maxMatchCount + 1,
  );
  return [matchCount <= maxMatchCount ? { condition, indexName: FAILED_STEP_INDEX_NAME } : bitTest];
}
