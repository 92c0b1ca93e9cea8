import { useState } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { createStore, type StoreApi } from "zustand";
import { useDevice } from "../../../shared/hooks/useDevice";
import { useActiveEffect } from "../useActiveEffect";
import type { ReadingsBuffer } from "../useReadingsBuffer";
import { createShakeDetector, getTilt, type Tilt } from "./motionAnalysis";

interface SensorState extends Partial<Tilt> {
  status: "waiting" | "available" | "unavailable";
}

export interface MotionSensor {
  /** The direction of gravity in the plane of the screen, within the unit circle. `y` is positive upwards. */
  gravity: SharedValue<{ x: number; y: number }>;
  sensorStore: StoreApi<SensorState>;
}

/** Holds no React state, so a sample renders only the components that select a changed value from the store. */
export function useMotionSensor({ readingsStore, reportReadings }: ReadingsBuffer<"motion">): MotionSensor {
  const { motion } = useDevice();
  const gravity = useSharedValue({ x: 0, y: 0 });
  const [sensorStore] = useState(() => createStore<SensorState>(() => ({ status: "waiting" })));

  useActiveEffect(() => {
    const detectShake = createShakeDetector();
    return motion.subscribe({
      onUnavailable: () => sensorStore.setState({ status: "unavailable" }, true),
      onSample(sample) {
        const { maxTiltDegrees = 0, shakeCount = 0 } = readingsStore.getState();
        const tilt = getTilt(sample);
        sensorStore.setState({ status: "available", ...tilt });
        reportReadings({ shakeCount: detectShake(sample) ? shakeCount + 1 : shakeCount });
        if (tilt !== null) {
          const length = Math.max(1, Math.hypot(sample.x, sample.y));
          gravity.set({ x: sample.x / length, y: sample.y / length });
          reportReadings({
            maxTiltDegrees: Math.max(maxTiltDegrees, Math.abs(tilt.forwardDegrees), Math.abs(tilt.sideDegrees)),
          });
        }
      },
    });
  });

  return { gravity, sensorStore };
}
