import { Asset } from "expo-asset";
import toneAsset from "../../assets/audio/tone.wav";
import { RECORDING_DURATION_MS, type Audio } from "../../src/shared/device/audio";
import type { FakeDevice } from "../../test/fakes/device/fakeDevice";
import { simulatedHardware } from "../hardware/simulatedHardware";

const TONE_DURATION_MS = 2_300;
const TICK_INTERVAL_MS = 100;

/** Returns a level that rises and falls like speech. */
function getSpeechLevel(elapsedMs: number): number {
  return 0.2 + 0.75 * Math.abs(Math.sin(elapsedMs / 170) * Math.cos(elapsedMs / 610));
}

/** Plays the real tone, and simulates a recording without opening the computer's microphone. */
export function createPreviewAudio(fakeAudio: FakeDevice["audio"]): Audio {
  async function driveAction(action: Promise<void>, onTick: (elapsedMs: number) => void) {
    let elapsedMs = 0;
    const timer = setInterval(() => {
      elapsedMs += TICK_INTERVAL_MS;
      if (simulatedHardware.getState().isAudioWorking) onTick(elapsedMs);
      else fakeAudio.failAction(new Error("Simulated audio failure: isAudioWorking is false"));
    }, TICK_INTERVAL_MS);
    await action.finally(() => clearInterval(timer));
  }

  return {
    playTone(output, signal) {
      const element = new window.Audio(Asset.fromModule(toneAsset).uri);
      element.volume = output === "speaker" ? 0.4 : 0.1;
      element.autoplay = simulatedHardware.getState().isAudioWorking;
      return driveAction(fakeAudio.playTone(output, signal), (elapsedMs) => {
        if (elapsedMs >= TONE_DURATION_MS) fakeAudio.finishAction();
      }).finally(() => element.pause());
    },
    recordAndPlayBack: (observer, signal) =>
      driveAction(fakeAudio.recordAndPlayBack(observer, signal), (elapsedMs) => {
        if (elapsedMs <= RECORDING_DURATION_MS) fakeAudio.emitProgress({ elapsedMs, level: getSpeechLevel(elapsedMs) });
        if (elapsedMs === RECORDING_DURATION_MS) fakeAudio.startPlayback();
        if (elapsedMs === 2 * RECORDING_DURATION_MS) fakeAudio.finishAction();
      }),
  };
}
