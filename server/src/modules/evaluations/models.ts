import { and, eq, like, or, sql, type SQL } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { escapeLikePattern } from "../../db/likePattern.ts";
import { sessions } from "../../db/schema/sessions.ts";

export const MODEL_INDEX_NAME = "sessions_device_label";

/** Selects the organization's models that contain every word of one of `spellings`. */
export interface ModelSearch {
  organizationId: string;
  spellings: string[];
}

function matchEveryWord(text: string): SQL | undefined {
  const labelWithoutSpaces = sql`REPLACE(${sessions.deviceLabel}, ' ', '')`;
  return and(...text.split(" ").map((word) => like(labelWithoutSpaces, `%${escapeLikePattern(word)}%`)));
}

/** GROUP BY reads one index entry for each distinct model. */
function selectModels(executor: Executor, { organizationId, spellings }: ModelSearch) {
  return executor
    .select({ deviceLabel: sessions.deviceLabel })
    .from(sessions, { forceIndex: MODEL_INDEX_NAME })
    .where(eq(sessions.organizationId, organizationId))
    .groupBy(sessions.organizationId, sessions.deviceLabel)
    .having(or(...spellings.map(matchEveryWord)));
}

export async function findDeviceLabels(executor: Executor, search: ModelSearch): Promise<string[]> {
  return (await selectModels(executor, search)).map(({ deviceLabel }) => deviceLabel);
}

/** Returns up to `limit` ids of the sessions whose model matches `search`. */
export async function findModelSessionIds(executor: Executor, search: ModelSearch, limit: number): Promise<string[]> {
  const models = selectModels(executor, search).as("models");
  const isOfModel = and(
    eq(sessions.organizationId, search.organizationId),
    eq(sessions.deviceLabel, models.deviceLabel),
  );
  // LEFT JOIN makes MySQL seek to each model. With IN or an inner join, it scans the index when the models are frequent.
  const rows = await executor
    .select({ id: sessions.id })
    .from(models)
    .leftJoin(sessions, isOfModel, { forceIndex: MODEL_INDEX_NAME })
    .limit(limit);
  return rows.flatMap(({ id }) => id ?? []);
}
