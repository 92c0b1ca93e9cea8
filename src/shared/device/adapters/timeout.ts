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
      () => rejectWithError(new Error(`${operationName} timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );

    function stopWaiting() {
      clearTimeout(timer);
      signal?.removeEventListener("abort", handleAbort);
    }
    function rejectWithError(error: unknown) {
      stopWaiting();
      reject(error);
    }
    function handleAbort() {
      rejectWithError(new Error(`${operationName} was aborted`));
    }

    promise.then((result) => {
      stopWaiting();
      resolve(result);
    }, rejectWithError);
    signal?.addEventListener("abort", handleAbort);
    if (signal?.aborted) handleAbort();
  });
}
