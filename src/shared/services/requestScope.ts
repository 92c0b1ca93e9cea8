import { AppError } from "../domain/appError";
import { createMutex } from "../domain/mutex";

/** Keeps a response that belongs to one pairing from being applied to the next. */
export interface RequestScope {
  /** Runs `task`, which passes `signal` to its requests. Rejects with "cancelled" during a suspension. */
  runCancellable<T>(task: (signal: AbortSignal) => Promise<T>): Promise<T>;
  /** Aborts the cancellable tasks, waits until they have settled, and runs `operation` while no other can start. */
  runSuspended<T>(operation: () => Promise<T>): Promise<T>;
}

export function createRequestScope(): RequestScope {
  const runningTasks = new Set<Promise<unknown>>();
  const { runExclusive } = createMutex();
  let abortController = new AbortController();

  return {
    async runCancellable(task) {
      if (abortController.signal.aborted) {
        throw new AppError("cancelled", "Cannot start a request: requests are suspended");
      }
      const runningTask = task(abortController.signal);
      runningTasks.add(runningTask);
      try {
        return await runningTask;
      } finally {
        runningTasks.delete(runningTask);
      }
    },

    runSuspended: (operation) =>
      runExclusive(async () => {
        abortController.abort();
        await Promise.allSettled([...runningTasks]);
        try {
          return await operation();
        } finally {
          abortController = new AbortController();
        }
      }),
  };
}
