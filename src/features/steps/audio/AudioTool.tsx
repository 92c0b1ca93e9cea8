import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Card, Divider } from "../../../shared/components";
import { AUDIO_SUB_RESULT_KEYS } from "../../../shared/domain/enums";
import { PermissionBanner } from "../PermissionBanner";
import type { StepToolProps } from "../stepToolProps";
import { AudioCheckRow } from "./AudioCheckRow";
import { useAudioStyles } from "./audioStyles";
import { LevelMeter } from "./LevelMeter";
import { useAudioChecks } from "./useAudioChecks";

export function AudioTool({ session, buffer }: StepToolProps<"audio">): ReactNode {
  const { t } = useTranslation();
  const styles = useAudioStyles();
  const checks = useAudioChecks(buffer);

  return (
    <>
      <PermissionBanner permission={checks.permission} />
      <Card variant="rows">
        {AUDIO_SUB_RESULT_KEYS.map((checkKey, index) => (
          <Fragment key={checkKey}>
            {index > 0 && <Divider />}
            <AudioCheckRow session={session} buffer={buffer} checkKey={checkKey} checks={checks} />
          </Fragment>
        ))}
        <View style={styles.section}>
          <LevelMeter recordingStore={checks.recordingStore} />
          {/* No API reports the output route, so the technician has to verify it. */}
          <AppText variant="caption" color="textSecondary">
            {t("tools.audio.routeHint")}
          </AppText>
        </View>
      </Card>
    </>
  );
}
