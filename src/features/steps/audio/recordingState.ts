import { RECORDING_DURATION_MS, type RecordingProgress } from "../../../shared/device/audio";

export const BAR_COUNT = 32;

export interface RecordingState {
  /** The level, from 0 to 1, of each bar that the recording has reached. */
  levels: number[];
  remainingSeconds: number;
  isPlayingBack: boolean;
}

export const INITIAL_RECORDING_STATE: RecordingState = {
  levels: [],
  remainingSeconds: RECORDING_DURATION_MS / 1000,
  isPlayingBack: false,
};

export function applyProgress(state: RecordingState, { elapsedMs, level }: RecordingProgress): RecordingState {
  const reachedBarCount = Math.ceil((elapsedMs / RECORDING_DURATION_MS) * BAR_COUNT);
  const addedLevels = Array.from({ length: reachedBarCount - state.levels.length }, () => level);
  return {
    ...state,
    levels: [...state.levels, ...addedLevels],
    remainingSeconds: Math.max(1, Math.ceil((RECORDING_DURATION_MS - elapsedMs) / 1000)),
  };
}
