/** The screen brightness, from 0 to 1. Each method rejects when the system refuses the call. */
export interface Brightness {
  getLevel(): Promise<number>;
  /** A `level` near 0 is raised to a minimum, because 0 turns some screens off. */
  setLevel(level: number): Promise<void>;
  /** Restores the brightness from before the first `setLevel`. Does nothing when it is unchanged. */
  restoreLevel(): Promise<void>;
}
