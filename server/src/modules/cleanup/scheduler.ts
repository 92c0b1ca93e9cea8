import { MINUTE_MS } from "../../clock.ts";
import { stores } from "../../db/schema/organizations.ts";
import type { AppDependencies } from "../../dependencies.ts";
import { deleteExpiredRows } from "./expiredRows.ts";
import { deleteOrphanedPhotos } from "./orphanedPhotos.ts";

export const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

interface CleanupScheduler {
  /** Cancels later runs and waits for the current batch. */
  stop(): Promise<void>;
}

/** Selects the stores in round-robin order. The index derives from the time, so a restart does not reset it. */
async function selectStoreId({ database, clock }: AppDependencies): Promise<string | undefined> {
  const storeCount = await database.$count(stores);
  if (storeCount === 0) return undefined;
  const storeIndex = Math.floor(clock.getCurrentTime().getTime() / CLEANUP_INTERVAL_MS) % storeCount;
  const [store] = await database.select({ id: stores.id }).from(stores).orderBy(stores.id).limit(1).offset(storeIndex);
  return store?.id;
}

async function runCleanup(dependencies: AppDependencies, signal: AbortSignal): Promise<void> {
  const { logger } = dependencies;
  try {
    const deletedRowCount = await deleteExpiredRows(dependencies, signal);
    const storeId = await selectStoreId(dependencies);
    const deletedFileCount = storeId ? await deleteOrphanedPhotos(dependencies, storeId, signal) : 0;
    logger.info({ deletedRowCount, storeId, deletedFileCount }, "cleanup finished");
  } catch (error) {
    logger.error({ err: error }, "cleanup failed");
  }
}

/** Runs the cleanup every `intervalMs`, unless the previous run is unfinished. Instances need no coordination. */
export function startCleanupScheduler(
  dependencies: AppDependencies,
  intervalMs: number = CLEANUP_INTERVAL_MS,
): CleanupScheduler {
  const abortController = new AbortController();
  let currentRun: Promise<void> | undefined;
  const timer = setInterval(() => {
    currentRun ??= runCleanup(dependencies, abortController.signal).finally(() => (currentRun = undefined));
  }, intervalMs);

  return {
    async stop() {
      clearInterval(timer);
      abortController.abort();
      await currentRun;
    },
  };
}
