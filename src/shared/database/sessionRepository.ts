import { and, eq } from "drizzle-orm";
import { AppError } from "../domain/appError";
import type { DataChangeListener } from "../domain/dataChange";
import type { Mutex } from "../domain/mutex";
import type { RecordScope } from "../domain/pairing";
import type { Session, SessionDraft, SessionSyncStatus } from "../domain/session";
import type { SessionEdit } from "../domain/sessionEdits";
import { PENDING_SYNC_STATUS } from "../domain/sessionFactory";
import { buildSearchText } from "../domain/sessionSearch";
import type { Database } from "./database";
import { pairings, photos, sessions, stepResults } from "./schema";
import { createSessionQueries, type SessionQueries } from "./sessionQueries";

export interface SessionRepository extends SessionQueries {
  /** Rejects with "session_open" when the scope already has an open session. */
  insertSession(session: Session): Promise<void>;
  /**
   * The only way to change a session's content. It writes the edit, the next revision and syncState "pending" in one
   * transaction, and rejects with "session_read_only" unless the session is open and belongs to the paired store and
   * device. A null edit writes nothing.
   */
  editSession(sessionId: string, buildEdit: (session: Session, timestamp: string) => SessionEdit | null): Promise<void>;
  saveDraft(sessionId: string, draft: Partial<SessionDraft>): Promise<void>;
  saveRecordNumber(sessionId: string, recordNumber: number): Promise<void>;
  /** Does nothing when the session was edited after `revision`, so that the newer revision stays pending. */
  saveSyncStatus(sessionId: string, revision: number, syncStatus: SessionSyncStatus): Promise<void>;
}

export function createSessionRepository(
  database: Database,
  sessionMutex: Mutex,
  onChange: DataChangeListener,
  getTimestamp: () => string,
): SessionRepository {
  const queries = createSessionQueries(database);
  // Each edit reads before it writes, and a completion must see the draft that was saved before it.
  const { runExclusive } = sessionMutex;
  const scopeQuery = database
    .select({ storeId: pairings.storeId, deviceId: pairings.deviceId })
    .from(pairings)
    .prepare();

  async function isPairedScope({ storeId, deviceId }: RecordScope): Promise<boolean> {
    const [scope] = await scopeQuery.all();
    return scope?.storeId === storeId && scope.deviceId === deviceId;
  }

  async function writeRevision(previousSession: Session, edit: SessionEdit, updatedAt: string): Promise<void> {
    const { id, revision } = previousSession;
    const { steps = previousSession.steps, photos: sessionPhotos = previousSession.photos, ...values } = edit;
    const searchText = buildSearchText({ ...previousSession, ...values });
    const changedSteps = steps.filter((step) => !previousSession.steps.includes(step));
    const removedPhotos = previousSession.photos.filter((photo) => !sessionPhotos.includes(photo));
    const addedPhotos = sessionPhotos.filter((photo) => !previousSession.photos.includes(photo));
    await database.batch([
      database
        .update(sessions)
        .set({ ...values, ...PENDING_SYNC_STATUS, revision: revision + 1, updatedAt, searchText })
        .where(eq(sessions.id, id)),
      ...changedSteps.map((step) =>
        database
          .insert(stepResults)
          .values({ ...step, sessionId: id })
          .onConflictDoUpdate({ target: [stepResults.sessionId, stepResults.stepKey], set: step }),
      ),
      ...removedPhotos.map((photo) => database.delete(photos).where(eq(photos.id, photo.id))),
      ...addedPhotos.map((photo) => database.insert(photos).values(photo)),
    ]);
  }

  return {
    ...queries,

    insertSession: (session) =>
      runExclusive(async () => {
        const openSession = await queries.findOpenSession(session);
        if (openSession !== null) {
          throw new AppError("session_open", `Cannot create a session: session ${openSession.id} is in progress`);
        }
        await database.insert(sessions).values({ ...session, searchText: buildSearchText(session) });
        onChange({ kind: "content", sessionId: session.id });
      }),

    editSession: (sessionId, buildEdit) =>
      runExclusive(async () => {
        const session = await queries.findSession(sessionId);
        if (session?.status !== "in_progress") {
          throw new AppError(
            "session_read_only",
            `Cannot edit session ${sessionId}: status is "${session?.status}", expected "in_progress"`,
          );
        }
        if (!(await isPairedScope(session))) {
          throw new AppError(
            "session_read_only",
            `Cannot edit session ${sessionId}: store ${session.storeId} and device ${session.deviceId} are not paired`,
          );
        }
        const updatedAt = getTimestamp();
        const edit = buildEdit(session, updatedAt);
        if (edit !== null) {
          await writeRevision(session, edit, updatedAt);
          onChange({ kind: "content", sessionId });
        }
      }),

    saveDraft: (sessionId, draft) =>
      runExclusive(async () => {
        await database
          .update(sessions)
          .set(draft)
          .where(and(eq(sessions.id, sessionId), eq(sessions.status, "in_progress")));
        onChange({ kind: "draft", sessionId });
      }),

    saveRecordNumber: (sessionId, recordNumber) =>
      runExclusive(async () => {
        await database.update(sessions).set({ recordNumber }).where(eq(sessions.id, sessionId));
        onChange({ kind: "sync_status", sessionId });
      }),

    saveSyncStatus: (sessionId, revision, syncStatus) =>
      runExclusive(async () => {
        await database
          .update(sessions)
          .set(syncStatus)
          .where(and(eq(sessions.id, sessionId), eq(sessions.revision, revision)));
        onChange({ kind: "sync_status", sessionId });
      }),
  };
}
