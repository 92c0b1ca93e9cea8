import { inArray, sql } from "drizzle-orm";
import type { Transaction } from "../../db/database.ts";
import { createRowInserter } from "../../db/rowInserter.ts";
import { recordCounters } from "../../db/schema/sessions.ts";
import type { SessionUpload } from "./rows.ts";

export interface NumberedUpload extends SessionUpload {
  recordNumber: number;
}

const increaseCounters = createRowInserter(
  recordCounters,
  sql`ON DUPLICATE KEY UPDATE last_record_number = last_record_number + VALUES(last_record_number)`,
);

function countOccurrences(values: string[], expectedValue: string): number {
  return values.filter((value) => value === expectedValue).length;
}

/**
 * Gives each upload its store's next record number, in order. The counters stay locked until the commit and a rollback
 * restores them, so the numbers have no gaps.
 */
export async function allocateRecordNumbers(
  transaction: Transaction,
  uploads: readonly SessionUpload[],
): Promise<NumberedUpload[]> {
  const storeIds = uploads.map(({ pairing }) => pairing.storeId);
  // Every transaction locks its counters in the same order, which prevents a deadlock.
  const sortedStoreIds = [...new Set(storeIds)].sort();
  await increaseCounters(
    transaction,
    sortedStoreIds.map((storeId) => ({ storeId, lastRecordNumber: countOccurrences(storeIds, storeId) })),
  );
  const counters = await transaction
    .select()
    .from(recordCounters)
    .where(inArray(recordCounters.storeId, sortedStoreIds));

  return uploads.map((upload, index) => {
    const { storeId } = upload.pairing;
    const counter = counters.find((row) => row.storeId === storeId);
    if (!counter) throw new Error(`Store ${storeId} has no row in record_counters`);
    const laterUploadCount = countOccurrences(storeIds.slice(index + 1), storeId);
    return { ...upload, recordNumber: counter.lastRecordNumber - laterUploadCount };
  });
}
