import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { FieldMessage, IconButton } from "../../../shared/components";
import type { StepToolProps } from "../stepToolProps";
import { SubResultRow } from "../SubResultRow";
import { useAudioStyles } from "./audioStyles";
import { PLAYED_READING_KEYS, type AudioCheckKey, type AudioChecks } from "./useAudioChecks";

interface AudioCheckRowProps extends StepToolProps<"audio"> {
  checkKey: AudioCheckKey;
  checks: AudioChecks;
}

export function AudioCheckRow({ session, buffer, checkKey, checks }: AudioCheckRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useAudioStyles();
  const wasPlayed = useStore(buffer.readingsStore, (readings) => readings[PLAYED_READING_KEYS[checkKey]]);
  const remainingSeconds = useStore(checks.recordingStore, (state) => state.remainingSeconds);
  const isPlayingBack = useStore(checks.recordingStore, (state) => state.isPlayingBack);
  const isMicrophone = checkKey === "microphone";
  const isRunning = checks.runningKey === checkKey;
  const hasFailed = checks.failedKeys.includes(checkKey);

  function describeState(): string {
    if (!isRunning) {
      return wasPlayed && !hasFailed ? t("tools.audio.played") : t(`tools.audio.idle.${checkKey}`);
    }
    return isMicrophone && !isPlayingBack ? t("tools.audio.recording", { remainingSeconds }) : t("tools.audio.playing");
  }

  const button = isRunning ? (
    <IconButton variant="danger" icon="stop" label={t("tools.audio.stop")} onPress={checks.stopCheck} />
  ) : (
    <IconButton
      variant="success"
      icon={isMicrophone ? "mic" : "play-arrow"}
      label={t(`tools.audio.start.${checkKey}`)}
      isDisabled={isMicrophone && checks.permission.status === "blocked"}
      onPress={() => checks.startCheck(checkKey)}
    />
  );

  return (
    <>
      <SubResultRow
        session={session}
        stepKey="audio"
        subResultKey={checkKey}
        detail={describeState()}
        isDetailHighlighted={isRunning}
        leading={button}
      />
      {hasFailed && (
        <View style={styles.section}>
          <FieldMessage
            tone="warning"
            message={t(isMicrophone ? "tools.audio.recordingFailed" : "tools.audio.toneFailed")}
          />
        </View>
      )}
    </>
  );
}
