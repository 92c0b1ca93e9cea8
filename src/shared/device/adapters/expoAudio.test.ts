import { AudioModule, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { createExpoAudio } from "./expoAudio";

function createNativeObject() {
  const addListener = jest.fn();
  return {
    addListener,
    removeAllListeners: jest.fn(),
    release: jest.fn(),
    async emitStatus(status: object) {
      addListener.mock.lastCall[1](status);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

const recordingFile = new File(Paths.cache, "recording.m4a");
const mockPlayer = { ...createNativeObject(), play: jest.fn(), pause: jest.fn() };
const mockRecorder = {
  ...createNativeObject(),
  uri: recordingFile.uri,
  prepareToRecordAsync: jest.fn(async () => recordingFile.create({ overwrite: true })),
  record: jest.fn(),
  getStatus: jest.fn(() => ({ isRecording: true, durationMillis: 100, metering: -30 })),
};

jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => mockPlayer),
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  RecordingPresets: { HIGH_QUALITY: { ios: { outputFormat: "aac " }, android: { outputFormat: "mpeg4" } } },
}));
jest.useFakeTimers();

const SPEAKER_MODE = {
  playsInSilentMode: true,
  allowsRecording: false,
  shouldRouteThroughEarpiece: false,
  interruptionMode: "doNotMix",
};
const EARPIECE_MODE = { ...SPEAKER_MODE, allowsRecording: true, shouldRouteThroughEarpiece: true };
const RECORDING_MODE = { ...SPEAKER_MODE, allowsRecording: true };
const IDLE_MODE = { ...SPEAKER_MODE, interruptionMode: "mixWithOthers" };
const FINISHED_RECORDING = { isFinished: true, hasError: false, url: recordingFile.uri };

beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
});

function getAppliedModes() {
  return jest.mocked(setAudioModeAsync).mock.calls.flat();
}

async function startAction(actionName: "speaker" | "earpiece" | "microphone", audio = createExpoAudio()) {
  const controller = new AbortController();
  const observer = { onProgress: jest.fn(), onPlaybackStart: jest.fn() };
  const action =
    actionName === "microphone"
      ? audio.recordAndPlayBack(observer, controller.signal)
      : audio.playTone(actionName, controller.signal);
  const outcome = action.then(
    () => "resolved",
    (error: Error) => error.message,
  );
  await jest.advanceTimersByTimeAsync(0);
  return { audio, controller, observer, outcome };
}

describe("playTone", () => {
  test.each([
    ["speaker", SPEAKER_MODE],
    ["earpiece", EARPIECE_MODE],
  ] as const)("applies the %s mode and then the idle mode", async (output, expectedMode) => {
    const { outcome } = await startAction(output);
    await mockPlayer.emitStatus({ didJustFinish: true });
    expect(await outcome).toBe("resolved");
    expect(getAppliedModes()).toEqual([expectedMode, IDLE_MODE]);
  });

  test("does not play before the mode is applied", async () => {
    jest.mocked(setAudioModeAsync).mockReturnValueOnce(new Promise(() => {}));
    await startAction("earpiece");
    expect(mockPlayer.play).not.toHaveBeenCalled();
  });

  test("releases the player and resolves when aborted", async () => {
    const { controller, outcome } = await startAction("earpiece");
    controller.abort();
    expect(await outcome).toBe("resolved");
    expect(mockPlayer.release).toHaveBeenCalledTimes(1);
  });

  test("restores the mode of a cancelled action before the next action starts", async () => {
    const { audio, outcome } = await startAction("speaker");
    await startAction("earpiece", audio);
    expect(await outcome).toBe("resolved");
    expect(getAppliedModes()).toEqual([SPEAKER_MODE, IDLE_MODE, EARPIECE_MODE]);
  });

  test("rejects with the player's error", async () => {
    const { outcome } = await startAction("speaker");
    await mockPlayer.emitStatus({ error: "Decoder error" });
    expect(await outcome).toBe("Playback failed: Decoder error");
  });

  test("times out and restores the mode when playback never ends", async () => {
    const { outcome } = await startAction("speaker");
    await jest.runAllTimersAsync();
    expect(await outcome).toBe("Playback timed out after 10000 ms");
    expect(getAppliedModes()).toEqual([SPEAKER_MODE, IDLE_MODE]);
  });
});

describe("recordAndPlayBack", () => {
  test("records 5 seconds with metering, in the platform's format", async () => {
    await startAction("microphone");
    expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
      expect.objectContaining({ isMeteringEnabled: true, outputFormat: Platform.OS === "ios" ? "aac " : "mpeg4" }),
    );
    expect(mockRecorder.record).toHaveBeenCalledWith({ forDuration: 5 });
  });

  test("keeps the recording mode until the recorder reports its end", async () => {
    await startAction("microphone");
    await jest.advanceTimersByTimeAsync(6_000);
    expect(getAppliedModes()).toEqual([RECORDING_MODE]);
  });

  test("plays the recording through the speaker", async () => {
    const { observer } = await startAction("microphone");
    await mockRecorder.emitStatus(FINISHED_RECORDING);
    expect(getAppliedModes()).toEqual([RECORDING_MODE, SPEAKER_MODE]);
    expect(createAudioPlayer).toHaveBeenCalledWith({ uri: recordingFile.uri });
    expect(recordingFile.exists).toBe(true);
    expect(observer.onPlaybackStart).toHaveBeenCalledTimes(1);
  });

  test.each([
    [-160, 0],
    [-30, 0.5],
    [3, 1],
  ])("reports %d dB as the level %d", async (metering, level) => {
    const { observer } = await startAction("microphone");
    mockRecorder.getStatus.mockReturnValueOnce({ isRecording: true, durationMillis: 100, metering });
    await jest.advanceTimersByTimeAsync(100);
    expect(observer.onProgress).toHaveBeenCalledWith({ elapsedMs: 100, level });
  });

  test.each<[string, string, (controller: AbortController) => unknown]>([
    [
      "playback",
      "resolved",
      () => mockRecorder.emitStatus(FINISHED_RECORDING).then(() => mockPlayer.emitStatus({ didJustFinish: true })),
    ],
    ["an abort during the recording", "resolved", (controller) => controller.abort()],
    [
      "an abort during playback",
      "resolved",
      (controller) => mockRecorder.emitStatus(FINISHED_RECORDING).then(() => controller.abort()),
    ],
    [
      "a recorder error",
      "Recording failed: No input",
      () => mockRecorder.emitStatus({ isFinished: true, hasError: true, error: "No input" }),
    ],
    ["a timeout", "Recording timed out after 8000 ms", () => jest.advanceTimersByTimeAsync(8_000)],
  ])(
    "deletes the file, releases the recorder and restores the mode after %s",
    async (_, expectedOutcome, endAction) => {
      const { controller, outcome } = await startAction("microphone");
      await endAction(controller);
      expect(await outcome).toBe(expectedOutcome);
      expect(recordingFile.exists).toBe(false);
      expect(mockRecorder.release).toHaveBeenCalledTimes(1);
      expect(getAppliedModes().at(-1)).toEqual(IDLE_MODE);
    },
  );
});
