import { restoreSystemBrightnessAsync, setBrightnessAsync } from "expo-brightness";
import { AppState, Platform, type AppStateStatus } from "react-native";
import { createExpoBrightness } from "./expoBrightness";

const SYSTEM_LEVEL = 0.4;
let mockLevel = SYSTEM_LEVEL;

jest.mock("expo-brightness", () => ({
  getBrightnessAsync: async () => mockLevel,
  setBrightnessAsync: jest.fn(async (level) => void (mockLevel = level)),
  restoreSystemBrightnessAsync: jest.fn(async () => void (mockLevel = 0.4)),
}));

function emitAppState(state: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockLevel = SYSTEM_LEVEL;
});

test("keeps the level above zero", async () => {
  await createExpoBrightness().setLevel(0);
  expect(mockLevel).toBe(0.05);
});

test("restores the level from before the first change, after pending changes", async () => {
  const brightness = createExpoBrightness();
  await Promise.all([brightness.setLevel(0.9), brightness.setLevel(1), brightness.restoreLevel()]);
  expect(mockLevel).toBe(SYSTEM_LEVEL);
});

test("returns control to the system on Android only", async () => {
  const brightness = createExpoBrightness();
  await brightness.setLevel(1);
  await brightness.restoreLevel();
  expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});

test("writes nothing when there is no change to restore", async () => {
  await createExpoBrightness().restoreLevel();
  expect(setBrightnessAsync).not.toHaveBeenCalled();
  expect(restoreSystemBrightnessAsync).not.toHaveBeenCalled();
});

test("restores the level when the app becomes inactive", async () => {
  const brightness = createExpoBrightness();
  await brightness.setLevel(1);
  emitAppState("inactive");
  expect(await brightness.getLevel()).toBe(SYSTEM_LEVEL);
});

test("applies the requested level again when the app returns from inactive", async () => {
  const brightness = createExpoBrightness();
  await brightness.setLevel(1);
  emitAppState("inactive");
  emitAppState("active");
  expect(await brightness.getLevel()).toBe(1);
});

test("keeps the restored level when the app becomes active", async () => {
  const brightness = createExpoBrightness();
  await brightness.setLevel(1);
  await brightness.restoreLevel();
  emitAppState("active");
  expect(await brightness.getLevel()).toBe(SYSTEM_LEVEL);
});
