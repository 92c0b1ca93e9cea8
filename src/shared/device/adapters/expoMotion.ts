import { Accelerometer } from "expo-sensors";
import { Platform } from "react-native";
import type { Motion } from "../motion";

const SAMPLE_INTERVAL_MS = 33;
const FIRST_SAMPLE_TIMEOUT_MS = 3_000;

/** At rest, iOS reports the direction of gravity and Android reports the opposite direction. */
const AXIS_SIGN = Platform.OS === "android" ? -1 : 1;

export function createExpoMotion(): Motion {
  return {
    subscribe(observer) {
      // A missing or broken sensor reports no error.
      const timer = setTimeout(() => observer.onUnavailable(), FIRST_SAMPLE_TIMEOUT_MS);
      Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
      const subscription = Accelerometer.addListener(({ x, y, z }) => {
        clearTimeout(timer);
        observer.onSample({ x: x * AXIS_SIGN, y: y * AXIS_SIGN, z: z * AXIS_SIGN });
      });
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    },
  };
}
