import type { Acceleration } from "../../src/shared/device/motion";
import { simulatedHardware } from "../hardware/simulatedHardware";

const SAMPLE_INTERVAL_MS = 33;

/** One shake as magnitudes in g: a short peak, then enough rest to separate it from the next shake. */
const SHAKE_MAGNITUDES = [3, 3, 3, ...Array<number>(15).fill(1)];

function getAcceleration(magnitude: number): Acceleration {
  const { sideTiltDegrees, forwardTiltDegrees } = simulatedHardware.getState();
  const x = Math.sin((sideTiltDegrees * Math.PI) / 180);
  const y = Math.sin((forwardTiltDegrees * Math.PI) / 180);
  const z = -Math.sqrt(Math.max(0, 1 - x ** 2 - y ** 2));
  return { x: x * magnitude, y: y * magnitude, z: z * magnitude };
}

export function startMotionSamples(emitSample: (acceleration: Acceleration) => void): { shakeDevice(): void } {
  const pendingMagnitudes: number[] = [];
  setInterval(() => emitSample(getAcceleration(pendingMagnitudes.shift() ?? 1)), SAMPLE_INTERVAL_MS);
  return { shakeDevice: () => void pendingMagnitudes.push(...SHAKE_MAGNITUDES) };
}
