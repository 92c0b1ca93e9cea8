import { setAudioModeAsync, type AudioMode } from "expo-audio";
import { awaitWithTimeout } from "./timeout";

const MODE_TIMEOUT_MS = 5_000;

const AUDIO_MODES = {
  speaker: { allowsRecording: false, shouldRouteThroughEarpiece: false, interruptionMode: "doNotMix" },
  // iOS routes to the earpiece only in its play-and-record category.
  earpiece: { allowsRecording: true, shouldRouteThroughEarpiece: true, interruptionMode: "doNotMix" },
  recording: { allowsRecording: true, shouldRouteThroughEarpiece: false, interruptionMode: "doNotMix" },
  idle: { allowsRecording: false, shouldRouteThroughEarpiece: false, interruptionMode: "mixWithOthers" },
} satisfies Record<string, Partial<AudioMode>>;

/** Each call replaces the whole mode: an omitted property returns to its default. */
export function applyAudioMode(modeName: keyof typeof AUDIO_MODES): Promise<void> {
  return awaitWithTimeout(setAudioModeAsync({ ...AUDIO_MODES[modeName], playsInSilentMode: true }), {
    operationName: `Audio mode "${modeName}"`,
    timeoutMs: MODE_TIMEOUT_MS,
  });
}
