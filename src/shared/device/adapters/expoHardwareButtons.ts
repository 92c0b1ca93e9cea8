import { setIsAudioActiveAsync } from "expo-audio";
import { AppState, Platform } from "react-native";
import { VolumeManager, type VolumeResult } from "react-native-volume-manager";
import { createMutex } from "../../domain/mutex";
import type { HardwareButtons, ReportedButton } from "../hardwareButtons";

/**
 * The volume keys drive "music", or "ring" before Android 9. The "system" and "notification" streams mirror "ring", so
 * observing them would count one press several times.
 */
type Stream = "music" | "ring";
type Volumes = Record<Stream, number>;

const MIDDLE_VOLUME = 0.5;
const MAX_DISTANCE_FROM_MIDDLE = 0.3;
/** Less than one volume step. Android truncates to a step, so a value that it reported can round down without it. */
const VOLUME_TOLERANCE = 0.002;
/** The library polls the switch. With its default of 2 s, it misses a quick toggle in both directions. */
const SILENT_SWITCH_POLL_INTERVAL_SECONDS = 0.5;

async function readVolumes(): Promise<Volumes> {
  // Android adds one property for each stream, which the library's types omit.
  const result: VolumeResult & { ring?: number } = await VolumeManager.getVolume();
  return { music: result.volume, ring: result.ring ?? 0 };
}

function writeVolume(stream: Stream, volume: number): Promise<void> {
  const isAndroid = Platform.OS === "android";
  // On iOS `showUI: false` also hides the system's volume indicator for every later press.
  return VolumeManager.setVolume(isAndroid ? volume + VOLUME_TOLERANCE : volume, { type: stream, showUI: !isAndroid });
}

/** Derives presses from volume changes. Returns a function that stops observing and writes `originalVolumes`. */
async function observeButtons(
  originalVolumes: Volumes,
  onPress: (button: ReportedButton) => void,
): Promise<() => Promise<void>> {
  const previousVolumes = { ...originalVolumes };
  const changedStreams = new Set<Stream>(["music"]);
  let isWriting = false;

  /** A press at either limit changes nothing, so it would not be reported. */
  async function centerVolume(stream: Stream) {
    isWriting = true;
    try {
      await writeVolume(stream, MIDDLE_VOLUME);
      previousVolumes[stream] = (await readVolumes())[stream];
    } finally {
      isWriting = false;
    }
  }

  function handleVolumeChange({ volume, type: stream = "music" }: VolumeResult) {
    if (isWriting || (stream !== "music" && stream !== "ring")) return;
    const difference = volume - previousVolumes[stream];
    if (Math.abs(difference) < VOLUME_TOLERANCE) return;
    previousVolumes[stream] = volume;
    changedStreams.add(stream);
    onPress(difference > 0 ? "volumeUp" : "volumeDown");
    if (Math.abs(volume - MIDDLE_VOLUME) > MAX_DISTANCE_FROM_MIDDLE) {
      centerVolume(stream).catch((error) => console.warn(`Centering of volume stream "${stream}" failed`, error));
    }
  }

  await centerVolume("music");
  VolumeManager.setNativeSilenceCheckInterval(SILENT_SWITCH_POLL_INTERVAL_SECONDS);
  const subscriptions = [
    VolumeManager.addVolumeListener(handleVolumeChange),
    VolumeManager.addSilentListener(({ initialQuery }) => {
      if (!initialQuery) onPress("silentSwitch");
    }),
  ];

  return async () => {
    isWriting = true;
    try {
      for (const stream of changedStreams) await writeVolume(stream, originalVolumes[stream]);
    } finally {
      // Last, because on Android each write registers the library's broadcast receiver again.
      subscriptions.forEach((subscription) => subscription.remove());
    }
  };
}

export function createExpoHardwareButtons(): HardwareButtons {
  // Without the mutex, a quick resubscription would save the middle volume as the original.
  const mutex = createMutex();
  let originalVolumes: Volumes | null = null;
  return {
    subscribe(observer) {
      let isSubscribed = true;
      const observation = mutex
        .runExclusive(async () => {
          // iOS reports volume changes only to an active audio session, and expo-audio deactivates it after playback.
          await setIsAudioActiveAsync(true);
          originalVolumes ??= await readVolumes();
          return observeButtons(originalVolumes, (button) => observer.onPress(button));
        })
        .catch(() => {
          if (isSubscribed) observer.onUnavailable();
        });
      return () => {
        isSubscribed = false;
        // iOS can ignore a write from the background, so the next subscription repeats that restore.
        const isRestoreReliable = Platform.OS === "android" || AppState.currentState !== "background";
        mutex
          .runExclusive(async () => {
            const stopObserving = await observation;
            await stopObserving?.();
            if (isRestoreReliable) originalVolumes = null;
          })
          .catch((error) => console.warn("Volume restore failed", error));
      };
    },
  };
}
