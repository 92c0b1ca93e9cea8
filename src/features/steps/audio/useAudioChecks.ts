import { useEffect, useEffectEvent, useState } from "react";
import { createStore, type StoreApi } from "zustand";
import type { AudioOutput, RecordingObserver } from "../../../shared/device/audio";
import { useDevice } from "../../../shared/hooks/useDevice";
import { useActiveEffect } from "../useActiveEffect";
import { usePermission, type Permission } from "../usePermission";
import type { ReadingsBuffer } from "../useReadingsBuffer";
import { applyProgress, INITIAL_RECORDING_STATE, type RecordingState } from "./recordingState";

export type AudioCheckKey = AudioOutput | "microphone";

export const PLAYED_READING_KEYS = {
  speaker: "wasSpeakerTonePlayed",
  earpiece: "wasEarpieceTonePlayed",
  microphone: "wasRecordingPlayed",
} as const;

export interface AudioChecks {
  permission: Permission;
  runningKey: AudioCheckKey | null;
  failedKeys: AudioCheckKey[];
  recordingStore: StoreApi<RecordingState>;
  /** Stops the running check first. */
  startCheck(checkKey: AudioCheckKey): Promise<void>;
  stopCheck(): void;
}

export function useAudioChecks(buffer: ReadingsBuffer<"audio">): AudioChecks {
  const { audio } = useDevice();
  const permission = usePermission("microphone", buffer);
  const [runningKey, setRunningKey] = useState<AudioCheckKey | null>(null);
  const [failedKeys, setFailedKeys] = useState<AudioCheckKey[]>([]);
  const [recordingStore] = useState(() => createStore(() => INITIAL_RECORDING_STATE));

  function stopCheck(): void {
    setRunningKey(null);
  }

  const finishCheck = useEffectEvent((checkKey: AudioCheckKey, { status }: PromiseSettledResult<void>) => {
    if (status === "fulfilled") {
      buffer.reportReadings({ [PLAYED_READING_KEYS[checkKey]]: true });
    } else {
      setFailedKeys((keys) => [...keys, checkKey]);
    }
    stopCheck();
  });

  useEffect(() => {
    if (runningKey === null) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const observer: RecordingObserver = {
      onProgress: (progress) => recordingStore.setState((state) => applyProgress(state, progress)),
      onPlaybackStart: () => recordingStore.setState({ isPlayingBack: true }),
    };
    const check =
      runningKey === "microphone" ? audio.recordAndPlayBack(observer, signal) : audio.playTone(runningKey, signal);
    // An aborted check resolves too, and does not count as played.
    void Promise.allSettled([check]).then(([outcome]) => !signal.aborted && finishCheck(runningKey, outcome));
    return () => controller.abort();
  }, [audio, recordingStore, runningKey]);

  useActiveEffect(() => stopCheck);

  async function startCheck(checkKey: AudioCheckKey): Promise<void> {
    if (checkKey === "microphone") {
      if (!(await permission.requestAccess())) {
        return;
      }
      recordingStore.setState(INITIAL_RECORDING_STATE);
    }
    setFailedKeys((keys) => keys.filter((key) => key !== checkKey));
    setRunningKey(checkKey);
  }

  return { permission, runningKey, failedKeys, recordingStore, startCheck, stopCheck };
}
