import { and, desc, eq, inArray, lt, type SQL } from "drizzle-orm";
import type { Database, Executor } from "../../db/database.ts";
import { sessions, stepResults, type SessionRow } from "../../db/schema/sessions.ts";
import { runSnapshotRead } from "../../db/transaction.ts";
import type { AuthenticatedPairing } from "../pairing/authentication.ts";
import { getMissingPhotoIds, listPhotos, type PhotoRow } from "../photos/declarations.ts";
import type { PageQuery, SessionPage, StepResult, StoredSession } from "./schemas.ts";

type StepRow = typeof stepResults.$inferSelect;

/** Matches the sessions that `pairing` may access: those of its store and its device. */
export function matchDeviceSessions(pairing: AuthenticatedPairing): SQL | undefined {
  return and(eq(sessions.storeId, pairing.storeId), eq(sessions.deviceId, pairing.deviceId));
}

export function listSteps(executor: Executor, sessionIds: string[]): Promise<StepRow[]> {
  // MySQL sorts an ENUM by its declaration order, which is the order of the steps.
  return executor
    .select()
    .from(stepResults)
    .where(inArray(stepResults.sessionId, sessionIds))
    .orderBy(stepResults.sessionId, stepResults.stepKey);
}

export function buildStepResult({ stepKey, result, note, subResults, readings, recordedAt }: StepRow): StepResult {
  return { stepKey, result, note, subResults, readings, recordedAt: recordedAt.toISOString() };
}

function buildStoredSession(row: SessionRow, stepRows: StepRow[], photoRows: PhotoRow[]): StoredSession {
  return {
    id: row.id,
    storeId: row.storeId,
    deviceId: row.deviceId,
    revision: row.revision,
    recordNumber: row.recordNumber,
    technicianName: row.technicianName,
    deviceLabel: row.deviceLabel,
    evaluationTarget: row.evaluationTarget,
    serial: row.serial,
    secondarySerial: row.secondarySerial,
    customerRef: row.customerRef,
    status: row.status,
    cancelReason: row.cancelReason,
    grade: row.grade,
    offerAmount: row.offerAmount,
    currency: row.currency,
    conditionChecks: row.conditionChecks,
    startedAt: row.startedAt.toISOString(),
    completedAt: row.completedAt?.toISOString() ?? null,
    updatedAt: row.updatedAt.toISOString(),
    steps: stepRows.map(buildStepResult),
    photos: photoRows.map(({ id, lens, takenAt }) => ({ id, lens, takenAt: takenAt.toISOString() })),
    missingPhotoIds: getMissingPhotoIds(photoRows),
  };
}

/** Loads the steps and photos of `rows` and returns whole documents in the same order. */
export async function loadStoredSessions(executor: Executor, rows: SessionRow[]): Promise<StoredSession[]> {
  if (rows.length === 0) return [];
  const sessionIds = rows.map((row) => row.id);
  const stepsBySession = Map.groupBy(await listSteps(executor, sessionIds), (step) => step.sessionId);
  const photosBySession = Map.groupBy(await listPhotos(executor, sessionIds), (photo) => photo.sessionId);
  return rows.map((row) =>
    buildStoredSession(row, stepsBySession.get(row.id) ?? [], photosBySession.get(row.id) ?? []),
  );
}

/** Returns a page of the device's sessions by descending record number, which is also the cursor. */
export function listDeviceSessions(
  database: Database,
  pairing: AuthenticatedPairing,
  { cursor, limit }: PageQuery,
): Promise<SessionPage> {
  return runSnapshotRead(database, async (transaction) => {
    const rows = await transaction
      .select()
      .from(sessions, { forceIndex: "sessions_store_device" })
      .where(and(matchDeviceSessions(pairing), cursor ? lt(sessions.recordNumber, Number(cursor)) : undefined))
      .orderBy(desc(sessions.recordNumber))
      .limit(limit + 1);
    const items = await loadStoredSessions(transaction, rows.slice(0, limit));
    return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.recordNumber) : null };
  });
}
