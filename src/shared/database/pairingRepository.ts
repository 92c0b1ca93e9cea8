import { and, sql } from "drizzle-orm";
import type { DataChangeListener } from "../domain/dataChange";
import type { Mutex } from "../domain/mutex";
import type { Pairing } from "../domain/pairing";
import { PENDING_SYNC_STATUS } from "../domain/sessionFactory";
import type { Database } from "./database";
import { pairings, preferences, sessions } from "./schema";
import { buildScopeFilter, buildSyncStateFilter } from "./sessionFilters";

export interface PairingRepository {
  getPairing(): Promise<Pairing | null>;
  /** Replaces the pairing. Unsynced records become "pending" inside its scope and "local" outside it. */
  savePairing(pairing: Pairing): Promise<void>;
  /** Does nothing when the device is not paired. */
  updatePairing(values: Partial<Pick<Pairing, "technicianName" | "isRevoked" | "clockOffsetMs">>): Promise<void>;
  /** Deletes every row of every table. */
  deleteAllRows(): Promise<void>;
  /** Empties the write-ahead log, which keeps the content of deleted rows until then. */
  truncateWriteAheadLog(): Promise<void>;
}

/** `sessionMutex` is shared with the session repository, so that the scope cannot change in the middle of an edit. */
export function createPairingRepository(
  database: Database,
  sessionMutex: Mutex,
  onChange: DataChangeListener,
): PairingRepository {
  const pairingQuery = database.select().from(pairings).prepare();

  return {
    async getPairing() {
      const [pairing] = await pairingQuery.all();
      return pairing ?? null;
    },

    savePairing: (pairing) =>
      sessionMutex.runExclusive(async () => {
        await database.batch([
          database.delete(pairings),
          database.insert(pairings).values(pairing),
          database.update(sessions).set({ syncState: "local" }).where(buildSyncStateFilter("pending", "failed")),
          database
            .update(sessions)
            .set(PENDING_SYNC_STATUS)
            .where(and(buildSyncStateFilter("local"), buildScopeFilter(pairing))),
        ]);
        onChange({ kind: "pairing" });
      }),

    async updatePairing(values) {
      await database.update(pairings).set(values);
      onChange({ kind: "pairing" });
    },

    async deleteAllRows() {
      await database.batch([database.delete(sessions), database.delete(pairings), database.delete(preferences)]);
      onChange({ kind: "pairing" });
    },

    async truncateWriteAheadLog() {
      await database.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
    },
  };
}
