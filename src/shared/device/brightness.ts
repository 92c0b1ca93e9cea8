/** Some screens turn off at 0. */
export const MIN_BRIGHTNESS_LEVEL = 0.05;

/** The screen brightness, from 0 to 1. Each method rejects when the system refuses the call. */
export interface Brightness {
  getLevel(): Promise<number>;
  /** Clamps `level` to MIN_BRIGHTNESS_LEVEL. */
  setLevel(level: number): Promise<void>;
  /** Restores the brightness from before the first `setLevel`. Does nothing when it is unchanged. */
  restoreLevel(): Promise<void>;
}
