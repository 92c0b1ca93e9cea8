import { and, asc, count, desc, eq, getTableColumns, gte, inArray, lt, sql, type SQL } from "drizzle-orm";
import { LENSES, STEP_KEYS, type SyncState } from "../domain/enums";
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
  // These run on every keystroke or sync. Building a query costs more than running it, so they are built once.
  // The join is one statement, so that the steps and photos belong to the revision that is read.
  const sessionQuery = database
    .select({ session: sessionColumns, step: stepColumns, photo: photos })
    .from(sessions)
    .leftJoin(stepResults, eq(stepSessionId, sessions.id))
    .leftJoin(photos, eq(photos.sessionId, sessions.id))
    .where(eq(sessions.id, sql.placeholder("sessionId")))
    .prepare();
  const uploadQueueQuery = database
    .select({ id: sessions.id, syncState: sessions.syncState })
    .from(sessions)
    .where(buildSyncStateFilter("pending", "failed"))
    .orderBy(asc(sequence))
    .prepare();

  async function findSession(sessionId: string): Promise<Session | null> {
    const rows = await sessionQuery.all({ sessionId });
    if (rows[0] === undefined) {
      return null;
    }
    return {
      ...rows[0].session,
      steps: STEP_KEYS.flatMap((stepKey) => rows.find(({ step }) => step?.stepKey === stepKey)?.step ?? []),
      photos: LENSES.flatMap((lens) => rows.find(({ photo }) => photo?.lens === lens)?.photo ?? []),
    };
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

    listUploadQueue: () => uploadQueueQuery.all(),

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
