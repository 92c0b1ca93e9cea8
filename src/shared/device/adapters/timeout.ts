interface TimeoutOptions {
  operationName: string;
  timeoutMs: number;
  signal?: AbortSignal;
}

/** Settles like `promise`, but rejects after `timeoutMs` or when `signal` aborts. */
export function awaitWithTimeout<Result>(promise: Promise<Result>, options: TimeoutOptions): Promise<Result> {
  const { operationName, timeoutMs, signal } = options;
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => rejectWith(new Error(`${operationName} timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );

    function stopWaiting() {
      clearTimeout(timer);
      signal?.removeEventListener("abort", handleAbort);
    }
    function rejectWith(error: unknown) {
      stopWaiting();
      reject(error);
    }
    function handleAbort() {
      rejectWith(new Error(`${operationName} was aborted`));
    }

    promise.then((result) => {
      stopWaiting();
      resolve(result);
    }, rejectWith);
    signal?.addEventListener("abort", handleAbort);
    if (signal?.aborted) handleAbort();
  });
}
