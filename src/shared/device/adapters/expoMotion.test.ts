import { Platform } from "react-native";
import { createListeners } from "../../../../test/fakes/device/listeners";
import type { Acceleration } from "../motion";
import { createExpoMotion } from "./expoMotion";

let mockSensor = createListeners<(sample: Acceleration) => void>();

jest.mock("expo-sensors", () => ({
  Accelerometer: {
    setUpdateInterval: jest.fn(),
    addListener: jest.fn((listener) => ({ remove: mockSensor.subscribe(listener) })),
  },
}));
jest.useFakeTimers();

/** The native sample of a phone that lies screen up, with its right edge and its top edge lowered. */
const NATIVE_SAMPLE = Platform.OS === "ios" ? { x: 0.5, y: 0.2, z: -0.8 } : { x: -0.5, y: -0.2, z: 0.8 };

function subscribeToMotion() {
  mockSensor = createListeners();
  const observer = { onSample: jest.fn(), onUnavailable: jest.fn() };
  return { ...observer, unsubscribe: createExpoMotion().subscribe(observer) };
}

test("reports the same axis signs on both platforms", () => {
  const { onSample } = subscribeToMotion();
  mockSensor.notifyAll((listener) => listener(NATIVE_SAMPLE));
  expect(onSample).toHaveBeenCalledWith({ x: 0.5, y: 0.2, z: -0.8 });
});

test("reports a sensor without samples as unavailable", () => {
  const { onUnavailable } = subscribeToMotion();
  jest.advanceTimersByTime(3_000);
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test("cancels the timeout at the first sample", () => {
  const { onUnavailable } = subscribeToMotion();
  mockSensor.notifyAll((listener) => listener(NATIVE_SAMPLE));
  jest.runAllTimers();
  expect(onUnavailable).not.toHaveBeenCalled();
});

test("releases the sensor and the timeout on unsubscribe", () => {
  const { onUnavailable, unsubscribe } = subscribeToMotion();
  unsubscribe();
  jest.runAllTimers();
  expect(mockSensor.getListenerCount()).toBe(0);
  expect(onUnavailable).not.toHaveBeenCalled();
});
