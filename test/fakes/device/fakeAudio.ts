import type { AudioOutput, RecordingObserver, RecordingProgress } from "../../../src/shared/device/audio";

type ActionName = AudioOutput | "microphone";

interface Action {
  name: ActionName;
  observer?: RecordingObserver;
  settle(error?: Error): void;
}

/** An action runs until `finishAction`, `failAction`, its abort signal or the next action ends it. */
export function createFakeAudio() {
  const startedActions: ActionName[] = [];
  let activeAction: Action | null = null;

  function startAction(name: ActionName, signal: AbortSignal, observer?: RecordingObserver) {
    activeAction?.settle();
    startedActions.push(name);
    return new Promise<void>((resolve, reject) => {
      const action: Action = {
        name,
        observer,
        settle(error) {
          if (activeAction === action) activeAction = null;
          if (error) reject(error);
          else resolve();
        },
      };
      activeAction = action;
      if (signal.aborted) action.settle();
      signal.addEventListener("abort", () => action.settle());
    });
  }

  return {
    playTone: (output: AudioOutput, signal: AbortSignal) => startAction(output, signal),
    recordAndPlayBack: (observer: RecordingObserver, signal: AbortSignal) =>
      startAction("microphone", signal, observer),
    startedActions,
    getActiveAction: () => activeAction?.name ?? null,
    emitProgress: (progress: RecordingProgress) => activeAction?.observer?.onProgress(progress),
    startPlayback: () => activeAction?.observer?.onPlaybackStart(),
    finishAction: () => activeAction?.settle(),
    failAction: (error: Error) => activeAction?.settle(error),
  };
}
