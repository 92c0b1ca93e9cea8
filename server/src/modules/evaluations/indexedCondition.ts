import { and, count, eq, sql, type SQL } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { sessions } from "../../db/schema/sessions.ts";

/** A condition on sessions, and the index that serves it. */
export interface IndexedCondition {
  condition: SQL | undefined;
  indexName?: string;
}

/** Returns a derived table of up to `limit` ids that meet one of `alternatives`. MySQL stops reading at the limit. */
function buildMatchTable(
  executor: Executor,
  alternatives: { condition: SQL | undefined; indexName?: string | string[] }[],
  limit: number | undefined,
): SQL {
  const selects = alternatives.map(({ condition, indexName }) => {
    const select = executor.select({ id: sessions.id }).from(sessions, { forceIndex: indexName }).where(condition);
    return limit === undefined ? select : select.limit(limit);
  });
  const limitClause = limit === undefined ? undefined : sql`LIMIT ${limit}`;
  return sql`(${sql.join(selects, sql` UNION ALL `)} ${limitClause}) AS matches`;
}

/** Counts the sessions that meet one of the disjoint `conditions`. It stops at `limit`. */
export async function countMatches(
  executor: Executor,
  conditions: (SQL | undefined)[],
  indexNames: string[],
  limit?: number,
): Promise<number> {
  const alternatives = conditions.map((condition) => ({ condition, indexName: indexNames }));
  const [row] = await executor.select({ matchCount: count() }).from(buildMatchTable(executor, alternatives, limit));
  return row?.matchCount ?? 0;
}

/** Returns up to `limit` ids of the organization's sessions that meet any of `alternatives`. An id may repeat. */
export async function findSessionIds(
  executor: Executor,
  organizationId: string,
  alternatives: IndexedCondition[],
  limit: number,
): Promise<string[]> {
  const scopedAlternatives = alternatives.map(({ condition, indexName }) => ({
    condition: and(eq(sessions.organizationId, organizationId), condition),
    indexName,
  }));
  const rows = await executor
    .select({ id: sql<string>`id` })
    .from(buildMatchTable(executor, scopedAlternatives, limit));
  return rows.map(({ id }) => id);
}
