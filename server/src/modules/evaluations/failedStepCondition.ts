import { and, eq, inArray, sql, type SQL } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { getStepBit, sessions } from "../../db/schema/sessions.ts";
import type { EvaluationFilter } from "../../domain/evaluationFilter.ts";
import type { PermittedStore } from "../auth/actor.ts";
import { countMatches, type IndexedCondition } from "./indexedCondition.ts";

export const FAILED_STEP_INDEX_NAME = "sessions_store_failed_steps";

/** Sorting this many index entries costs about as much as scanning a store's history for one page of them. */
const MAX_SORTED_MATCHES_PER_STORE = 500;

/** Returns the stored masks that have `stepBit`. GROUP BY reads one index entry for each store and mask. */
async function findMasks(executor: Executor, isInStores: SQL, stepBit: number): Promise<number[]> {
  const rows = await executor
    .select({ mask: sessions.failedStepMask })
    .from(sessions, { forceIndex: FAILED_STEP_INDEX_NAME })
    .where(isInStores)
    .groupBy(sessions.storeId, sessions.failedStepMask);
  const masks = new Set(rows.flatMap(({ mask }) => mask ?? []));
  return [...masks].filter((mask) => (mask & stepBit) !== 0);
}

/**
 * Matches `filter.failedStep`, if it is set. A scan in list order tests the step's bit, and reads the whole history when
 * matches are rare. Those are instead found by a seek to each mask that has the bit.
 */
export async function buildFailedStepConditions(
  executor: Executor,
  stores: PermittedStore[],
  { failedStep, grade, from }: EvaluationFilter,
): Promise<IndexedCondition[]> {
  if (failedStep === undefined) return [];
  const stepBit = getStepBit(failedStep);
  const bitTest = { condition: sql`(${sessions.failedStepMask} & ${stepBit}) <> 0` };
  if (from !== undefined) return [bitTest];

  const storeIds = stores.map(({ id }) => id);
  const isInStores = inArray(sessions.storeId, storeIds);
  const condition = inArray(sessions.failedStepMask, await findMasks(executor, isInStores, stepBit));
  const maxMatchCount = MAX_SORTED_MATCHES_PER_STORE * stores.length;
  const matchCount = await countMatches(
    executor,
    [and(isInStores, condition, grade && eq(sessions.grade, grade))],
    [FAILED_STEP_INDEX_NAME],
    maxMatchCount + 1,
  );
  return [matchCount <= maxMatchCount ? { condition, indexName: FAILED_STEP_INDEX_NAME } : bitTest];
}
