import { and, asc, count, desc, eq, getTableColumns, gte, inArray, lt, sql, type SQL } from "drizzle-orm";
import { STEP_KEYS, type SyncState } from "../domain/enums";
import type { RecordScope } from "../domain/pairing";
import type { Session, SessionListItem } from "../domain/session";
import type { Database } from "./database";
import { photos, sessions, stepResults } from "./schema";
import { buildScopeFilter, buildSearchFilter, buildSyncStateFilter } from "./sessionFilters";

const PAGE_SIZE = 30;

const { sequence, searchText, ...sessionColumns } = getTableColumns(sessions);
const { sessionId: stepSessionId, ...stepColumns } = getTableColumns(stepResults);

export interface LocalSessionPage {
  items: SessionListItem[];
  nextCursor: number | null;
}

export interface SessionQueries {
  findSession(sessionId: string): Promise<Session | null>;
  findOpenSession(scope: RecordScope): Promise<Session | null>;
  /** Returns one page, newest first. `cursor` is the previous page's `nextCursor`. */
  listSessions(scope: RecordScope, searchTerms: string[], cursor: number | null): Promise<LocalSessionPage>;
  listSessionsUpdatedSince(scope: RecordScope, timestamp: string): Promise<SessionListItem[]>;
  /** Returns the pending and failed sessions, oldest first. */
  listUploadQueue(): Promise<Pick<Session, "id" | "syncState">[]>;
  listExistingIds(sessionIds: string[]): Promise<string[]>;
  hasAnySession(): Promise<boolean>;
  countBySyncState(...syncStates: SyncState[]): Promise<number>;
}

export function createSessionQueries(database: Database): SessionQueries {
  async function findSession(sessionId: string): Promise<Session | null> {
    // One transaction, so that the steps and photos belong to the revision that is read.
    const [[sessionRow], stepRows, photoRows] = await database.batch([
      database.select(sessionColumns).from(sessions).where(eq(sessions.id, sessionId)),
      database.select(stepColumns).from(stepResults).where(eq(stepSessionId, sessionId)),
      database.select().from(photos).where(eq(photos.sessionId, sessionId)).orderBy(asc(photos.lens)),
    ]);
    const steps = STEP_KEYS.flatMap((stepKey) => stepRows.filter((step) => step.stepKey === stepKey));
    return sessionRow === undefined ? null : { ...sessionRow, steps, photos: photoRows };
  }

  async function listIds(filter: SQL | undefined): Promise<string[]> {
    const rows = await database.select({ id: sessions.id }).from(sessions).where(filter);
    return rows.map(({ id }) => id);
  }

  return {
    findSession,

    async findOpenSession(scope) {
      // The status is a literal, because SQLite may not match a bound parameter to a partial index.
      const [sessionId] = await listIds(and(buildScopeFilter(scope), sql`${sessions.status} = 'in_progress'`));
      return sessionId === undefined ? null : findSession(sessionId);
    },

    async listSessions(scope, searchTerms, cursor) {
      const cursorFilter = cursor === null ? undefined : lt(sequence, cursor);
      const rows = await database
        .select({ sequence, session: sessionColumns })
        .from(sessions)
        .where(and(buildScopeFilter(scope), cursorFilter, ...searchTerms.map(buildSearchFilter)))
        .orderBy(desc(sequence))
        .limit(PAGE_SIZE + 1);
      const pageRows = rows.slice(0, PAGE_SIZE);
      const lastRow = rows.length > PAGE_SIZE ? pageRows.at(-1) : undefined;
      return { items: pageRows.map(({ session }) => session), nextCursor: lastRow?.sequence ?? null };
    },

    async listSessionsUpdatedSince(scope, timestamp) {
      return database
        .select(sessionColumns)
        .from(sessions)
        .where(and(buildScopeFilter(scope), gte(sessions.updatedAt, timestamp)));
    },

    async listUploadQueue() {
      return database
        .select({ id: sessions.id, syncState: sessions.syncState })
        .from(sessions)
        .where(buildSyncStateFilter("pending", "failed"))
        .orderBy(asc(sequence));
    },

    listExistingIds: (sessionIds) => listIds(inArray(sessions.id, sessionIds)),

    async hasAnySession() {
      const rows = await database.select({ sequence }).from(sessions).limit(1);
      return rows.length > 0;
    },

    async countBySyncState(...syncStates) {
      const [row] = await database
        .select({ sessionCount: count() })
        .from(sessions)
        .where(buildSyncStateFilter(...syncStates));
      return row?.sessionCount ?? 0;
    },
  };
}
