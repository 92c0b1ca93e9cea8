import { getErrorCode, type ErrorCode } from "../domain/appError";
import { createMutex } from "../domain/mutex";
import { getRetryDelayMs } from "../domain/retryDelay";
import type { Session } from "../domain/session";
import { PENDING_SYNC_STATUS } from "../domain/sessionFactory";
import { requireActivePairing, requireConnection, type ServiceContext } from "./serviceContext";
import type { SessionUploader } from "./sessionUploader";

const EDIT_DEBOUNCE_MS = 1_000;

/** These end the run and leave the record's state unchanged, because the record did not cause them. */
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

function rethrowIfRunEnding(error: unknown): void {
  if (RUN_ENDING_ERROR_CODES.includes(getErrorCode(error))) {
    throw error;
  }
}

export function createSyncEngine(context: ServiceContext, uploader: SessionUploader): SyncEngine {
  const { authorizer, clock, requestScope, sessionRepository, syncApi } = context;
  const { runExclusive } = createMutex();
  // A failed record is skipped while it has a timer. Timers, unlike `nextRetryAt`, do not depend on the device clock.
  const retryTimers = new Map<string, Timer>();
  let debounceTimer: Timer | undefined;
  let queuedFullRun: Promise<ErrorCode | null> | null = null;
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
      enqueueDueUploads();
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
        // Retention compares this with the server's time.
        syncedAt: new Date(clock.getLastServerTimeMs() ?? clock.getTimeMs()).toISOString(),
      });
    } catch (error) {
      rethrowIfRunEnding(error);
      await recordFailure(session, getErrorCode(error));
    }
  }

  /** Returns the number of attempted records. */
  async function uploadDueSessions(signal: AbortSignal): Promise<number> {
    await requireActivePairing(context);
    const queue = await sessionRepository.listUploadQueue();
    const dueEntries = queue.filter(({ id, syncState }) => syncState === "pending" || !retryTimers.has(id));
    // A full disk can keep a failure from being stored. The later records are still uploaded.
    const storageErrors: unknown[] = [];
    for (const { id } of dueEntries) {
      await requireConnection(context);
      const session = await sessionRepository.findSession(id);
      if (session !== null) {
        await syncSession(session, signal).catch((error: unknown) => {
          rethrowIfRunEnding(error);
          storageErrors.push(error);
        });
      }
    }
    if (storageErrors.length > 0) {
      throw storageErrors[0];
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

  async function executeRun(run: (signal: AbortSignal) => Promise<unknown>): Promise<ErrorCode | null> {
    return isStopped ? "cancelled" : requestScope.runCancellable(run).then(() => null, getErrorCode);
  }

  function enqueueDueUploads(): void {
    void runExclusive(() => executeRun(uploadDueSessions));
  }

  return {
    syncNow() {
      // Callers share a run that has not started, so that a burst of triggers counts as one failed attempt.
      queuedFullRun ??= runExclusive(() => {
        queuedFullRun = null;
        return executeRun(uploadAllSessions);
      });
      return queuedFullRun;
    },

    scheduleSync() {
      clearTimeout(debounceTimer);
      if (!isStopped) {
        debounceTimer = setTimeout(enqueueDueUploads, EDIT_DEBOUNCE_MS);
      }
    },

    async stopSync() {
      isStopped = true;
      clearTimeout(debounceTimer);
      await requestScope.runSuspended(async () => cancelAllRetries());
    },
  };
}
