export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. Locks are independent of each other. Never throws. */
  acquireLock(): () => void;
}
