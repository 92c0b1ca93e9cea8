import { and, eq, inArray, or, type SQL } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { sessions } from "../../db/schema/sessions.ts";
import { normalizeDigits } from "../../domain/digits.ts";
import type { Actor } from "../auth/actor.ts";
import {
  buildRecordNumberConditions,
  buildReferenceConditions,
  buildSerialSuffixConditions,
} from "./identifierConditions.ts";
import { findSessionIds, type IndexedCondition } from "./indexedCondition.ts";
import { findDeviceLabels, findModelSessionIds, MODEL_INDEX_NAME } from "./models.ts";

/** Up to this many matches are read whole and sorted. More are dense enough for a scan in list order to end early. */
const MAX_SORTED_MATCH_COUNT = 1000;
/** Each model adds a subquery to the list's statement. */
const MAX_MERGED_MODEL_COUNT = 40;

interface SearchCondition extends IndexedCondition {
  /** With MODEL_INDEX_NAME: `condition` split by model. Each part is one index range, in list order. */
  modelConditions?: (SQL | undefined)[];
}

function buildModelCondition(organizationId: string, deviceLabels: string[]): SearchCondition {
  const isInOrganization = eq(sessions.organizationId, organizationId);
  return {
    condition: and(isInOrganization, inArray(sessions.deviceLabel, deviceLabels)),
    indexName: MODEL_INDEX_NAME,
    modelConditions: deviceLabels.map((deviceLabel) => and(isInOrganization, eq(sessions.deviceLabel, deviceLabel))),
  };
}

/**
 * Matches the sessions that `search` names by serial, record number, model or reference. `hasOtherFilters` is true if
 * the list is narrowed by more than stores and evaluation dates, which is all that the model index can test.
 */
export async function buildSearchCondition(
  executor: Executor,
  actor: Actor,
  { search, hasOtherFilters }: { search: string; hasOtherFilters: boolean },
): Promise<SearchCondition> {
  const { organizationId } = actor;
  const text = normalizeDigits(search).replace(/\s+/g, " ").trim();
  if (text === "") return { condition: undefined };
  // Models and references are stored as typed, so the unnormalized text is searched too.
  const spellings = [...new Set([text, search.trim()])];
  const identifierConditions = [
    ...spellings.flatMap(buildReferenceConditions),
    ...buildSerialSuffixConditions(executor, text),
    ...buildRecordNumberConditions(actor, text),
  ];
  const limit = MAX_SORTED_MATCH_COUNT + 1;
  const sessionIds = await findSessionIds(executor, organizationId, identifierConditions, limit);
  const deviceLabels = await findDeviceLabels(executor, { organizationId, spellings });

  if (deviceLabels.length > 0) {
    const isOnlyModelSearch = sessionIds.length === 0 && !hasOtherFilters;
    if (isOnlyModelSearch && deviceLabels.length <= MAX_MERGED_MODEL_COUNT) {
      return buildModelCondition(organizationId, deviceLabels);
    }
    sessionIds.push(...(await findModelSessionIds(executor, { organizationId, spellings }, limit)));
  }

  if (sessionIds.length < limit) return { condition: inArray(sessions.id, sessionIds), indexName: "PRIMARY" };
  const alternatives = identifierConditions.map(({ condition }) => condition);
  return { condition: or(...alternatives, inArray(sessions.deviceLabel, deviceLabels)) };
}
