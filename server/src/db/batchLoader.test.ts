import { expect, test, vi } from "vitest";
import { createBatchLoader } from "./batchLoader.ts";

/** Creates a loader whose batches stay pending until the test settles them. */
function createManualLoader() {
  const batches = [];
  const load = createBatchLoader(
    (inputs) => new Promise((resolve, reject) => batches.push({ inputs, resolve, reject })),
  );
  const waitForBatch = (index) => vi.waitUntil(() => batches[index], { interval: 1 });
  return { load, waitForBatch };
}

test("gives each concurrent call its own result or error", async () => {
  const error = new Error("input is 0");
  const load = createBatchLoader(async (inputs) =>
    inputs.map((input) => (input === 0 ? Promise.reject(error) : input * 10)),
  );

  const results = await Promise.allSettled([load(1), load(0), load(2)]);

  expect(results).toMatchObject([{ value: 10 }, { reason: error }, { value: 20 }]);
});

test("puts the calls made during a batch into the next one, even with an equal input", async () => {
  const { load, waitForBatch } = createManualLoader();
  void load("a");
  const firstBatch = await waitForBatch(0);

  void load("a");
  void load("b");
  firstBatch.resolve(["A"]);

  expect((await waitForBatch(1)).inputs).toEqual(["a", "b"]);
});

test("starts the next batch although the running one never ends", async () => {
  const { load, waitForBatch } = createManualLoader();
  void load("a");
  await waitForBatch(0);

  const result = load("b");
  (await waitForBatch(1)).resolve(["B"]);

  expect(await result).toBe("B");
});

test("continues after a failed batch", async () => {
  const { load, waitForBatch } = createManualLoader();
  const failedResult = load("a");
  (await waitForBatch(0)).reject(new Error("connection lost"));
  await expect(failedResult).rejects.toThrow("connection lost");

  const result = load("b");
  (await waitForBatch(1)).resolve(["B"]);

  expect(await result).toBe("B");
});
