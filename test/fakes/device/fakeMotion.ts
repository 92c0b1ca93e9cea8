import type { Acceleration, MotionObserver } from "../../../src/shared/device/motion";
import { createOptionalSource } from "./optionalSource";

export function createFakeMotion() {
  const { notifyAll, ...source } = createOptionalSource<MotionObserver>();
  return {
    ...source,
    emitSample: (acceleration: Acceleration) => notifyAll((observer) => observer.onSample(acceleration)),
  };
}
