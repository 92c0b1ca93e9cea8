import { DrizzleQueryError, inArray } from "drizzle-orm";
import { closeDatabase, createDatabase, type Executor, type Transaction } from "../../db/database.ts";
import { getDatabaseErrorCode } from "../../db/errors.ts";
import { outcomes } from "../../db/schema/annotations.ts";
import { stepResults, type SessionRow } from "../../db/schema/sessions.ts";
import { runSnapshotRead } from "../../db/transaction.ts";
import type { EvaluationFilter } from "../../domain/evaluationFilter.ts";
import { getPermittedStore, type Actor, type PermittedStore } from "../auth/actor.ts";
import { buildEvaluationQuery, listEvaluationRows } from "../evaluations/query.ts";
import type { Cursor } from "../portal/paging.ts";

export interface ExportRequest {
  actor: Actor;
  filter: EvaluationFilter;
  now: Date;
}

/** The `workerData` of an export worker. */
export interface ExportJob {
  databaseUrl: string;
  request: ExportRequest;
}

export interface ExportRow {
  session: SessionRow;
  store: PermittedStore;
  steps: Pick<typeof stepResults.$inferSelect, "stepKey" | "result" | "note" | "subResults">[];
  voidReason: string | null;
}

const BATCH_SIZE = 100;
const LARGE_EXPORT_ROW_COUNT = 10_000;

async function loadExportRows(executor: Executor, actor: Actor, sessionRows: SessionRow[]): Promise<ExportRow[]> {
  const { sessionId, stepKey, result, note, subResults } = stepResults;
  const sessionIds = sessionRows.map(({ id }) => id);
  const stepRows = await executor
    .select({ sessionId, stepKey, result, note, subResults })
    .from(stepResults)
    .where(inArray(sessionId, sessionIds));
  const stepsBySessionId = Map.groupBy(stepRows, (step) => step.sessionId);

  const voidedSessionIds = sessionRows.filter(({ outcome }) => outcome === "voided").map(({ id }) => id);
  const outcomeRows = await executor
    .select()
    .from(outcomes)
    .where(inArray(outcomes.sessionId, voidedSessionIds))
    .orderBy(outcomes.id);
  const latestReasons = new Map(outcomeRows.map((outcome) => [outcome.sessionId, outcome.reason]));

  return sessionRows.map((session) => ({
    session,
    store: getPermittedStore(actor, session.storeId),
    steps: stepsBySessionId.get(session.id) ?? [],
    voidReason: latestReasons.get(session.id) ?? null,
  }));
}

/**
 * Yields the filtered list in batches, newest first. `transaction` must read one snapshot: completing a session changes
 * its `reportingTime`, which would move it across the cursor.
 */
async function* readExportBatches(
  transaction: Transaction,
  { actor, filter, now }: ExportRequest,
): AsyncGenerator<ExportRow[]> {
  const query = await buildEvaluationQuery(transaction, actor, filter, now);
  let cursor: Cursor | undefined;
  for (let rowCount = 0; ; rowCount += BATCH_SIZE) {
    // The purchase date index sorts every match for each batch, which is quadratic. A scan in list order is linear.
    const indexNames = rowCount < LARGE_EXPORT_ROW_COUNT ? query.indexNames : ["sessions_store_time"];
    const sessionRows = await listEvaluationRows(transaction, { ...query, indexNames }, { cursor, limit: BATCH_SIZE });
    const lastRow = sessionRows.at(-1);
    if (!lastRow) return;
    yield await loadExportRows(transaction, actor, sessionRows);
    if (sessionRows.length < BATCH_SIZE) return;
    cursor = { time: lastRow.reportingTime, id: lastRow.id };
  }
}

/** Passes each batch of one snapshot to `writeBatch`, on a connection that it opens and closes. */
export async function processExportBatches(
  { databaseUrl, request }: ExportJob,
  writeBatch: (rows: ExportRow[]) => void | Promise<void>,
): Promise<void> {
  const database = createDatabase(databaseUrl);
  try {
    await runSnapshotRead(database, async (transaction) => {
      for await (const rows of readExportBatches(transaction, request)) await writeBatch(rows);
    });
  } catch (error) {
    // An error loses its class when it leaves the thread, so the logger could not remove the query's parameters.
    throw error instanceof DrizzleQueryError ? new Error(`Export query failed: ${getDatabaseErrorCode(error)}`) : error;
  } finally {
    await closeDatabase(database);
  }
}
