export function createFakeKeepAwake() {
  const locks = new Set<symbol>();
  return {
    acquireLock() {
      const lock = Symbol();
      locks.add(lock);
      return () => void locks.delete(lock);
    },
    getLockCount: () => locks.size,
  };
}
