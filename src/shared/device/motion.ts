import type { Unsubscribe } from "../domain/subscription";

/**
 * Acceleration in g, with the same signs on both platforms. At rest the vector points to the ground: `x` is positive
 * with the right edge lowered, `y` is positive with the top edge lowered, and `z` is -1 with the screen facing up.
 */
export interface Acceleration {
  x: number;
  y: number;
  z: number;
}

export interface MotionObserver {
  /** Called about 30 times a second. */
  onSample(acceleration: Acceleration): void;
  /** No sample arrived before the timeout. A slow sensor can still deliver samples afterwards. */
  onUnavailable(): void;
}

export interface Motion {
  subscribe(observer: MotionObserver): Unsubscribe;
}
