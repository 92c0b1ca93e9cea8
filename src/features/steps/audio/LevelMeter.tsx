import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore, type StoreApi } from "zustand";
import { useAudioStyles } from "./audioStyles";
import { BAR_COUNT, type RecordingState } from "./recordingState";

export function LevelMeter({ recordingStore }: { recordingStore: StoreApi<RecordingState> }): ReactNode {
  const { t } = useTranslation();
  const styles = useAudioStyles();
  const levels = useStore(recordingStore, (state) => state.levels);
  const peakPercent = Math.round(Math.max(0, ...levels) * 100);

  return (
    <View accessible role="img" aria-label={t("tools.audio.levelMeter", { peakPercent })} style={styles.meter}>
      {Array.from({ length: BAR_COUNT }, (_, index) => {
        const level = levels[index];
        return (
          <View
            key={index}
            style={[styles.bar, level !== undefined && [styles.recordedBar, { height: `${level * 100}%` }]]}
          />
        );
      })}
    </View>
  );
}
