/** Resolves after every pending promise callback has run. */
function flushMicrotasks() {
  return new Promise((resolve) => process.nextTick(resolve));
}

/**
 * Holds the app's SQL statements, storage calls and network transfers until the simulation runs them, one at a time.
 * `selectionOrder` is read cyclically and selects the next of several waiting events.
 */
export function createEventQueue(selectionOrder: number[]) {
  const events: (() => Promise<void>)[] = [];
  let executedCount = 0;

  return {
    enqueueEvent<Result>(operation: () => Promise<Result>) {
      return new Promise<Result>((resolve, reject) => events.push(() => operation().then(resolve, reject)));
    },

    /** Runs up to `maxCount` events, including those that they cause. Returns the number that ran. */
    async runEvents(maxCount: number, onEvent: () => void) {
      await flushMicrotasks();
      let eventCount = 0;
      for (; eventCount < maxCount && events.length > 0; eventCount += 1) {
        const selector = selectionOrder[executedCount % selectionOrder.length] ?? 0;
        executedCount += 1;
        await events.splice(selector % events.length, 1)[0]?.();
        onEvent();
        await flushMicrotasks();
      }
      return eventCount;
    },

    /** The callers of the discarded events never continue, as in a killed process. */
    discardEvents() {
      events.length = 0;
    },
  };
}

export type EventQueue = ReturnType<typeof createEventQueue>;
