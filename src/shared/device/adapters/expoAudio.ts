import { createAudioPlayer, type AudioSource } from "expo-audio";
import toneAsset from "../../../../assets/audio/tone.wav";
import { createMutex } from "../../domain/mutex";
import type { Audio, AudioOutput, RecordingObserver } from "../audio";
import { applyAudioMode } from "./audioModes";
import { createRecorder, recordAudio, releaseRecorder } from "./audioRecording";
import { awaitWithTimeout } from "./timeout";

const PLAYBACK_TIMEOUT_MS = 10_000;

async function playSource(source: AudioSource, output: AudioOutput, signal: AbortSignal) {
  await applyAudioMode(output);
  signal.throwIfAborted();
  const player = createAudioPlayer(source);
  try {
    const playback = new Promise<void>((resolve, reject) => {
      player.addListener("playbackStatusUpdate", ({ didJustFinish, error }) => {
        if (error) reject(new Error(`Playback failed: ${error}`));
        else if (didJustFinish) resolve();
      });
    });
    player.play();
    await awaitWithTimeout(playback, { operationName: "Playback", timeoutMs: PLAYBACK_TIMEOUT_MS, signal });
  } finally {
    player.removeAllListeners("playbackStatusUpdate");
    player.pause();
    player.release();
  }
}

async function recordAndPlayBack(observer: RecordingObserver, signal: AbortSignal) {
  await applyAudioMode("recording");
  signal.throwIfAborted();
  // Android throws when a recorder is prepared twice, so each recording has its own.
  const recorder = createRecorder();
  try {
    // A mode without `allowsRecording` stops the iOS recorder, so playback waits for the end of the recording.
    const uri = await recordAudio(recorder, observer, signal);
    observer.onPlaybackStart();
    await playSource({ uri }, "speaker", signal);
  } finally {
    releaseRecorder(recorder);
  }
}

export function createExpoAudio(): Audio {
  // The mutex keeps the restore of a cancelled action from overwriting the mode of the next one.
  const mutex = createMutex();
  let latestController: AbortController | undefined;

  function runAction(callerSignal: AbortSignal, action: (signal: AbortSignal) => Promise<void>) {
    latestController?.abort();
    latestController = new AbortController();
    const signal = AbortSignal.any([callerSignal, latestController.signal]);
    return mutex.runExclusive(async () => {
      if (signal.aborted) return;
      try {
        await action(signal);
      } catch (error) {
        if (!signal.aborted) throw error;
      } finally {
        await applyAudioMode("idle");
      }
    });
  }

  return {
    playTone: (output, callerSignal) => runAction(callerSignal, (signal) => playSource(toneAsset, output, signal)),
    recordAndPlayBack: (observer, callerSignal) =>
      runAction(callerSignal, (signal) => recordAndPlayBack(observer, signal)),
  };
}
