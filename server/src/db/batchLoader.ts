import { setTimeout } from "node:timers/promises";
import DataLoader from "dataloader";

const MAX_BATCH_SIZE = 32;
/** A batch that waits for a lock or a dead connection delays the next one by no more than this. */
const MAX_DELAY_MS = 50;

/** One result for each input, in order. A promise among them delays or fails only its own call. */
export type BatchResults<Result> = (Result | Promise<Result>)[];

/**
 * Creates a function whose concurrent calls share one call of `runBatch`. A call starts at once unless a batch is
 * running; it then joins the next batch. Nothing is cached.
 */
export function createBatchLoader<Input, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<BatchResults<Result>>,
): (input: Input) => Promise<Result> {
  let latestBatch: Promise<BatchResults<Result>> = Promise.resolve([]);

  function startBatch(inputs: readonly Input[]): Promise<BatchResults<Result>> {
    latestBatch = runBatch(inputs);
    return latestBatch;
  }

  const loader = new DataLoader(startBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: (dispatchBatch) => {
      void Promise.race([latestBatch, setTimeout(MAX_DELAY_MS)]).then(dispatchBatch, dispatchBatch);
    },
  });
  return async (input) => loader.load(input);
}
