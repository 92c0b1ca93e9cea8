import { eq, inArray, sql, type SQL } from "drizzle-orm";
import type { SyncState } from "../domain/enums";
import type { RecordScope } from "../domain/pairing";
import { sessions } from "./schema";

export function buildScopeFilter({ storeId, deviceId }: RecordScope): SQL {
  return sql`(${eq(sessions.storeId, storeId)} and ${eq(sessions.deviceId, deviceId)})`;
}

export function buildSyncStateFilter(...syncStates: SyncState[]): SQL {
  return inArray(sessions.syncState, syncStates);
}

/** The SQL form of `matchesSearchTerms` for one term. `instr` has no wildcards, so the term stays literal text. */
export function buildSearchFilter(term: string): SQL {
  return sql`(instr(${sessions.searchText}, ${term}) > 0 or cast(${sessions.recordNumber} as text) = ${term})`;
}
