type KeyedQueue = (key: string, task: () => Promise<void>) => Promise<void>;

/** Creates a function that runs the tasks of one key sequentially, and those of different keys concurrently. */
export function createKeyedQueue(): KeyedQueue {
  const lastTaskByKey = new Map<string, Promise<void>>();

  return async (key, task) => {
    const queuedTask = (lastTaskByKey.get(key) ?? Promise.resolve()).then(task, task);
    lastTaskByKey.set(key, queuedTask);
    try {
      await queuedTask;
    } finally {
      if (lastTaskByKey.get(key) === queuedTask) lastTaskByKey.delete(key);
    }
  };
}
