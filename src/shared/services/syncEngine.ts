import { getErrorCode, type ErrorCode } from "../domain/appError";
import { createMutex } from "../domain/mutex";
import { getRetryDelayMs } from "../domain/retryDelay";
import type { Session } from "../domain/session";
import { PENDING_SYNC_STATUS } from "../domain/sessionFactory";
import { requireActivePairing, requireConnection, type ServiceContext } from "./serviceContext";
import type { SessionUploader } from "./sessionUploader";

const EDIT_DEBOUNCE_MS = 1_000;

/** These end the run and leave the record's state alone, because the record did not cause them. */
const RUN_ENDING_ERROR_CODES: ErrorCode[] = ["cancelled", "revoked"];

type Timer = ReturnType<typeof setTimeout>;

export interface SyncEngine {
  /**
   * Uploads every pending and failed record, oldest first. Never rejects: a record's failure is stored in the record,
   * and the result is the code of an error that ended the whole run, such as "offline", or null.
   */
  syncNow(): Promise<ErrorCode | null>;
  /** Uploads the pending records once no edit has arrived for a second. */
  scheduleSync(): void;
  /** Cancels the running upload and every timer, permanently. */
  stopSync(): Promise<void>;
}

export function createSyncEngine(context: ServiceContext, uploader: SessionUploader): SyncEngine {
  const { authorizer, clock, requestScope, sessionRepository, syncApi } = context;
  const { runExclusive } = createMutex();
  // A failed record is skipped while it has a timer. Timers, unlike `nextRetryAt`, do not depend on the device clock.
  const retryTimers = new Map<string, Timer>();
  let debounceTimer: Timer | undefined;
  let isStopped = false;

  function cancelRetry(sessionId: string): void {
    clearTimeout(retryTimers.get(sessionId));
    retryTimers.delete(sessionId);
  }

  function cancelAllRetries(): void {
    [...retryTimers.keys()].forEach(cancelRetry);
  }

  async function recordFailure(session: Session, syncErrorCode: ErrorCode): Promise<void> {
    const failureCount = session.failureCount + 1;
    const delayMs = getRetryDelayMs(failureCount);
    const timer = setTimeout(() => {
      retryTimers.delete(session.id);
      void enqueueRun(uploadDueSessions);
    }, delayMs);
    retryTimers.set(session.id, timer);
    await sessionRepository.saveSyncStatus(session.id, session.revision, {
      syncState: "failed",
      syncErrorCode,
      failureCount,
      nextRetryAt: clock.getTimestamp(delayMs),
      syncedAt: null,
    });
  }

  async function syncSession(session: Session, signal: AbortSignal): Promise<void> {
    cancelRetry(session.id);
    try {
      await uploader.uploadSession(session, signal);
      await sessionRepository.saveSyncStatus(session.id, session.revision, {
        ...PENDING_SYNC_STATUS,
        syncState: "synced",
        syncedAt: clock.getTimestamp(),
      });
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (RUN_ENDING_ERROR_CODES.includes(errorCode)) {
        throw error;
      }
      await recordFailure(session, errorCode);
    }
  }

  /** Returns the number of attempted records. */
  async function uploadDueSessions(signal: AbortSignal): Promise<number> {
    await requireActivePairing(context);
    const queue = await sessionRepository.listUploadQueue();
    const dueEntries = queue.filter(({ id, syncState }) => syncState === "pending" || !retryTimers.has(id));
    for (const { id } of dueEntries) {
      await requireConnection(context);
      const session = await sessionRepository.findSession(id);
      if (session !== null) {
        await syncSession(session, signal);
      }
    }
    return dueEntries.length;
  }

  async function uploadAllSessions(signal: AbortSignal): Promise<void> {
    await requireConnection(context);
    cancelAllRetries();
    if ((await uploadDueSessions(signal)) === 0) {
      // Without any request, a revocation would go unnoticed.
      await authorizer.sendAuthorized((request) => syncApi.listSessions(request, { limit: 1 }), signal);
    }
  }

  function enqueueRun(run: (signal: AbortSignal) => Promise<unknown>): Promise<ErrorCode | null> {
    return runExclusive(async () => {
      if (isStopped) {
        return "cancelled";
      }
      return requestScope.runCancellable(run).then(() => null, getErrorCode);
    });
  }

  return {
    syncNow: () => enqueueRun(uploadAllSessions),

    scheduleSync() {
      clearTimeout(debounceTimer);
      if (!isStopped) {
        debounceTimer = setTimeout(() => void enqueueRun(uploadDueSessions), EDIT_DEBOUNCE_MS);
      }
    },

    async stopSync() {
      isStopped = true;
      clearTimeout(debounceTimer);
      await requestScope.runSuspended(async () => cancelAllRetries());
    },
  };
}
