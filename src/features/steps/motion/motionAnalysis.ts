import type { Acceleration } from "../../../shared/device/motion";

const SHAKE_START_MAGNITUDE = 2;
const SHAKE_END_MAGNITUDE = 1.3;
/** A sample whose magnitude is further than this from 1 g measures movement, not the direction of gravity. */
const MAX_GRAVITY_DEVIATION = 0.5;

export interface Tilt {
  forwardDegrees: number;
  sideDegrees: number;
}

function getMagnitude({ x, y, z }: Acceleration): number {
  return Math.hypot(x, y, z);
}

function getAngleDegrees(axisValue: number, perpendicularValue: number): number {
  return Math.round((Math.atan2(axisValue, perpendicularValue) * 180) / Math.PI);
}

/** Returns null for a sample that is not finite, or that was taken during a fast movement. */
export function getTilt({ x, y, z }: Acceleration): Tilt | null {
  const isSteady = Math.abs(getMagnitude({ x, y, z }) - 1) <= MAX_GRAVITY_DEVIATION;
  return isSteady
    ? { forwardDegrees: getAngleDegrees(y, Math.hypot(x, z)), sideDegrees: getAngleDegrees(x, Math.hypot(y, z)) }
    : null;
}

/** Returns a function that is true for the first sample of each shake. The two thresholds give it hysteresis. */
export function createShakeDetector(): (acceleration: Acceleration) => boolean {
  let isShaking = false;
  return function detectShake(acceleration) {
    const wasShaking = isShaking;
    isShaking = getMagnitude(acceleration) >= (wasShaking ? SHAKE_END_MAGNITUDE : SHAKE_START_MAGNITUDE);
    return isShaking && !wasShaking;
  };
}
