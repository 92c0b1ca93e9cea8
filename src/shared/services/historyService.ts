import { parseStoredSession } from "../api/sessionDocument";
import type { LocalSessionPage } from "../database/sessionQueries";
import type { Session, SessionCounts, UnsyncedCounts } from "../domain/session";
import { countSessionsOfDay } from "../domain/sessionProgress";
import { requireActivePairing, requireConnection, type ServiceContext } from "./serviceContext";

// The longest calendar day, on which daylight saving time ends.
const MAX_DAY_LENGTH_MS = 25 * 60 * 60_000;

interface RemoteSessionPage {
  items: Session[];
  nextCursor: string | null;
}

/** Lists and counts the records of the paired store and this device. */
export interface HistoryService {
  listLocalSessions(searchTerms?: string[], cursor?: number | null): Promise<LocalSessionPage>;
  /** Fetches one page from the server and omits the records that are also local, so a page can be empty. */
  listRemoteOnlySessions(cursor?: string): Promise<RemoteSessionPage>;
  /** Counts local records only. */
  getSessionCounts(): Promise<SessionCounts>;
  countOtherUnsyncedSessions(excludedSessionId: string): Promise<UnsyncedCounts>;
}

export function createHistoryService(context: ServiceContext): HistoryService {
  const { authorizer, clock, pairingRepository, requestScope, sessionRepository, syncApi } = context;

  async function countTodaySessions(): Promise<number> {
    const pairing = await pairingRepository.getPairing();
    if (pairing === null) {
      return 0;
    }
    const currentTimestamp = clock.getTimestamp();
    const sessions = await sessionRepository.listSessionsUpdatedSince(pairing, clock.getTimestamp(-MAX_DAY_LENGTH_MS));
    return countSessionsOfDay(sessions, currentTimestamp, pairing.timeZone);
  }

  return {
    async listLocalSessions(searchTerms = [], cursor = null) {
      const pairing = await pairingRepository.getPairing();
      return pairing === null
        ? { items: [], nextCursor: null }
        : sessionRepository.listSessions(pairing, searchTerms, cursor);
    },

    listRemoteOnlySessions: (cursor) =>
      requestScope.runCancellable(async (signal) => {
        const { currencyExponent } = await requireActivePairing(context);
        await requireConnection(context);
        const page = await authorizer.sendAuthorized((request) => syncApi.listSessions(request, { cursor }), signal);
        const localIds = await sessionRepository.listExistingIds(page.items.map(({ id }) => id));
        const items = page.items
          .filter(({ id }) => !localIds.includes(id))
          .map((storedSession) => parseStoredSession(storedSession, currencyExponent));
        return { items, nextCursor: page.nextCursor };
      }),

    async getSessionCounts() {
      return {
        unsyncedCount: await sessionRepository.countBySyncState("pending", "failed"),
        outOfScopeCount: await sessionRepository.countBySyncState("local"),
        todayCount: await countTodaySessions(),
        hasLocalSessions: await sessionRepository.hasAnySession(),
      };
    },

    async countOtherUnsyncedSessions(excludedSessionId) {
      const uploadQueue = await sessionRepository.listUploadQueue();
      return {
        unsyncedCount: uploadQueue.filter(({ id }) => id !== excludedSessionId).length,
        outOfScopeCount: await sessionRepository.countBySyncState("local"),
      };
    },
  };
}
