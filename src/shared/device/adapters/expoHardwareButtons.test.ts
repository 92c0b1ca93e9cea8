import { setIsAudioActiveAsync } from "expo-audio";
import { AppState, Platform } from "react-native";
import { VolumeManager, type RingMuteSwitchEventCallback, type VolumeResult } from "react-native-volume-manager";
import { createListeners } from "../../../../test/fakes/device/listeners";
import type { ReportedButton } from "../hardwareButtons";
import { createExpoHardwareButtons } from "./expoHardwareButtons";

jest.mock("expo-audio", () => ({ setIsAudioActiveAsync: jest.fn() }));
jest.mock("react-native-volume-manager", () => ({ VolumeManager: {} }));
jest.useFakeTimers();

beforeEach(() => Object.assign(AppState, { currentState: "active" }));

const STEP_COUNT = Platform.OS === "ios" ? 16 : 25;

/** Models the native module: discrete steps, 32-bit values, truncation, and an event for the app's own writes. */
function installVolumeManager(initialStep: number) {
  const volumeListeners = createListeners<(result: VolumeResult) => void>();
  const silentListeners = createListeners<RingMuteSwitchEventCallback>();
  const steps = { music: initialStep, ring: 10 };
  const getVolume = (stream: keyof typeof steps) => Math.fround(steps[stream] / STEP_COUNT);
  const emitVolume = (result: VolumeResult) => volumeListeners.notifyAll((listener) => listener(result));

  function setStep(stream: keyof typeof steps, step: number) {
    if (step < 0 || step > STEP_COUNT || step === steps[stream]) return;
    steps[stream] = step;
    setTimeout(() => {
      emitVolume({ volume: getVolume(stream), type: stream === "music" && Platform.OS === "ios" ? undefined : stream });
      if (stream === "ring") emitVolume({ volume: getVolume(stream), type: "notification" });
    });
  }

  Object.assign(VolumeManager, {
    getVolume: async () => ({ volume: getVolume("music"), ring: getVolume("ring") }),
    setVolume: jest.fn(async (volume, { type }) => setStep(type, Math.trunc(volume * STEP_COUNT))),
    setNativeSilenceCheckInterval: jest.fn(),
    addVolumeListener: jest.fn((listener) => ({ remove: volumeListeners.subscribe(listener) })),
    addSilentListener: jest.fn((listener) => ({ remove: silentListeners.subscribe(listener) })),
  });

  async function pressKey(direction: 1 | -1, stream: keyof typeof steps = "music") {
    setStep(stream, steps[stream] + direction);
    await jest.runAllTimersAsync();
  }

  return { steps, pressKey, volumeListeners, silentListeners };
}

async function subscribeToButtons(hardwareButtons = createExpoHardwareButtons()) {
  const presses: ReportedButton[] = [];
  const onUnavailable = jest.fn();
  const unsubscribe = hardwareButtons.subscribe({ onPress: (button) => presses.push(button), onUnavailable });
  await jest.runAllTimersAsync();
  return { presses, onUnavailable, unsubscribe };
}

test("does not report its own volume change as a press", async () => {
  installVolumeManager(2);
  const { presses } = await subscribeToButtons();
  expect(presses).toEqual([]);
});

test.each([0, STEP_COUNT])("reports both directions when the volume starts at the limit %i", async (initialStep) => {
  const { pressKey } = installVolumeManager(initialStep);
  const { presses } = await subscribeToButtons();
  await pressKey(1);
  await pressKey(-1);
  await pressKey(-1);
  expect(presses).toEqual(["volumeUp", "volumeDown", "volumeDown"]);
});

test("reports more presses in one direction than the volume has steps", async () => {
  const { pressKey } = installVolumeManager(4);
  const { presses } = await subscribeToButtons();
  for (let pressIndex = 0; pressIndex < 30; pressIndex++) await pressKey(1);
  expect(presses).toEqual(Array(30).fill("volumeUp"));
});

test("counts a change of the ring stream and its mirrored stream as one press", async () => {
  const { pressKey } = installVolumeManager(4);
  const { presses } = await subscribeToButtons();
  await pressKey(-1, "ring");
  expect(presses).toEqual(["volumeDown"]);
});

test.each([0, 1, 2, 3, 13, STEP_COUNT])("restores the volume step %i of each changed stream", async (initialStep) => {
  const { steps, pressKey } = installVolumeManager(initialStep);
  const { unsubscribe } = await subscribeToButtons();
  await pressKey(1, "ring");
  unsubscribe();
  await jest.runAllTimersAsync();
  expect(steps).toEqual({ music: initialStep, ring: 10 });
});

test("leaves no listener or volume change after an immediate resubscription", async () => {
  const { steps, volumeListeners, silentListeners } = installVolumeManager(3);
  const hardwareButtons = createExpoHardwareButtons();
  hardwareButtons.subscribe({ onPress: jest.fn(), onUnavailable: jest.fn() })();
  (await subscribeToButtons(hardwareButtons)).unsubscribe();
  await jest.runAllTimersAsync();
  expect(steps.music).toBe(3);
  expect(volumeListeners.getListenerCount() + silentListeners.getListenerCount()).toBe(0);
});

test("repeats a restore that was requested in the background, on iOS only", async () => {
  const { steps } = installVolumeManager(3);
  const hardwareButtons = createExpoHardwareButtons();
  const { unsubscribe } = await subscribeToButtons(hardwareButtons);
  Object.assign(AppState, { currentState: "background" });
  unsubscribe();
  await jest.runAllTimersAsync();
  steps.music = 8;

  Object.assign(AppState, { currentState: "active" });
  (await subscribeToButtons(hardwareButtons)).unsubscribe();
  await jest.runAllTimersAsync();

  expect(steps.music).toBe(Platform.OS === "ios" ? 3 : 8);
});

test("keeps the system volume indicator enabled on iOS", async () => {
  installVolumeManager(3);
  await subscribeToButtons();
  expect(VolumeManager.setVolume).toHaveBeenCalledWith(expect.any(Number), {
    type: "music",
    showUI: Platform.OS === "ios",
  });
});

test("ignores the initial query of the silent switch", async () => {
  const { silentListeners } = installVolumeManager(3);
  const { presses } = await subscribeToButtons();
  silentListeners.notifyAll((listener) => listener({ isMuted: false, initialQuery: true }));
  silentListeners.notifyAll((listener) => listener({ isMuted: true, initialQuery: false }));
  expect(presses).toEqual(["silentSwitch"]);
});

test("reports unavailable when the audio session cannot be activated", async () => {
  installVolumeManager(3);
  jest.mocked(setIsAudioActiveAsync).mockRejectedValueOnce(new Error("Session activation failed"));
  const { onUnavailable } = await subscribeToButtons();
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
