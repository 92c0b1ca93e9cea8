export const RECORDING_DURATION_MS = 5_000;

export type AudioOutput = "speaker" | "earpiece";

export interface RecordingProgress {
  elapsedMs: number;
  /** The input level, from 0 (silence) to 1 (full scale). */
  level: number;
}

export interface RecordingObserver {
  /** Called about 10 times a second during the recording. */
  onProgress(progress: RecordingProgress): void;
  onPlaybackStart(): void;
}

/**
 * One action runs at a time, and a new action cancels the running one. Each promise resolves when its action ends or is
 * cancelled, and rejects on a failure or a timeout. The audio mode is restored in every case.
 */
export interface Audio {
  /** Needs no permission. */
  playTone(output: AudioOutput, signal: AbortSignal): Promise<void>;
  /** Records for RECORDING_DURATION_MS, plays the recording and deletes it. Needs the microphone permission. */
  recordAndPlayBack(observer: RecordingObserver, signal: AbortSignal): Promise<void>;
}
