import { AudioModule, RecordingPresets, type AudioRecorder } from "expo-audio";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { RECORDING_DURATION_MS, type RecordingObserver } from "../audio";
import { awaitWithTimeout } from "./timeout";

const PREPARE_TIMEOUT_MS = 5_000;
const RECORDING_TIMEOUT_MS = RECORDING_DURATION_MS + 3_000;
const PROGRESS_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -60;

/** Call it after the recording mode is applied, and pass the result to `releaseRecorder`. */
export function createRecorder(): AudioRecorder {
  const preset = RecordingPresets.HIGH_QUALITY;
  // Unlike useAudioRecorder, the constructor expects the platform's options at the top level.
  const platformOptions = Platform.OS === "ios" ? preset.ios : preset.android;
  return new AudioModule.AudioRecorder({ ...preset, ...platformOptions, isMeteringEnabled: true });
}

/** Stops the recorder and deletes its file. */
export function releaseRecorder(recorder: AudioRecorder): void {
  const file = recorder.uri ? new File(recorder.uri) : null;
  recorder.release();
  if (file?.exists) file.delete();
}

function reportProgress(recorder: AudioRecorder, observer: RecordingObserver) {
  const { isRecording, durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
  // A stopped recorder reports a duration of 0.
  if (!isRecording) return;
  observer.onProgress({
    elapsedMs: Math.min(durationMillis, RECORDING_DURATION_MS),
    level: Math.min(Math.max(1 - metering / SILENCE_DECIBELS, 0), 1),
  });
}

/** Records for RECORDING_DURATION_MS and returns the URI of the file. */
export async function recordAudio(
  recorder: AudioRecorder,
  observer: RecordingObserver,
  signal: AbortSignal,
): Promise<string> {
  await awaitWithTimeout(recorder.prepareToRecordAsync(), {
    operationName: "Recorder preparation",
    timeoutMs: PREPARE_TIMEOUT_MS,
  });
  signal.throwIfAborted();

  const recordedUri = new Promise<string>((resolve, reject) => {
    recorder.addListener("recordingStatusUpdate", ({ isFinished, hasError, error, url }) => {
      if (!isFinished) return;
      if (hasError || !url) reject(new Error(`Recording failed: ${error ?? "the recorder returned no file"}`));
      else resolve(url);
    });
  });
  recorder.record({ forDuration: RECORDING_DURATION_MS / 1_000 });
  const progressTimer = setInterval(() => reportProgress(recorder, observer), PROGRESS_INTERVAL_MS);
  try {
    return await awaitWithTimeout(recordedUri, { operationName: "Recording", timeoutMs: RECORDING_TIMEOUT_MS, signal });
  } finally {
    clearInterval(progressTimer);
    recorder.removeAllListeners("recordingStatusUpdate");
  }
}
