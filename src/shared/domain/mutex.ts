export interface Mutex {
  /** Runs `task` after every earlier task has settled. Not reentrant. */
  runExclusive<T>(task: () => Promise<T>): Promise<T>;
}

export function createMutex(): Mutex {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    runExclusive(task) {
      const result = lastTask.then(task);
      lastTask = Promise.allSettled([result]);
      return result;
    },
  };
}
