import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { AppText, Button, FadeInView, IconButton, Pill, Touchable } from "../../../shared/components";
import type { Lens } from "../../../shared/domain/enums";
import type { Session } from "../../../shared/domain/session";
import { useDevice } from "../../../shared/hooks/useDevice";
import { usePreferences } from "../../../shared/hooks/usePreferences";
import { useTheme } from "../../../shared/theme";
import { useStepStyles } from "../stepStyles";
import { CameraFailureMessage } from "./CameraFailureMessage";
import { usePhotoCapture } from "./usePhotoCapture";
import { useViewfinderStyles } from "./viewfinderStyles";

interface LensCaptureProps {
  session: Session;
  lens: Lens;
  /** Confirms the previous photo. Without it, the preview for the second photo can look unchanged. */
  savedMessage: string | undefined;
  switchAction: { label: string; onPress(): void };
  onSaved(): void;
  onCancel(): void;
}

/** The camera preview and the controls for one photo. It holds the camera while mounted. */
export function LensCapture({
  session,
  lens,
  savedMessage,
  switchAction,
  onSaved,
  onCancel,
}: LensCaptureProps): ReactNode {
  const { t } = useTranslation();
  const styles = useViewfinderStyles();
  const { fullScreenHint } = useStepStyles();
  const { durations, toolColors } = useTheme();
  const { camera } = useDevice();
  const { areControlsAtTop } = usePreferences();
  const { state, viewfinderCallbacks, startCapture, restartCamera } = usePhotoCapture(session.id, lens, onSaved);
  const isReady = state.status === "ready";
  const isTakingPhoto = state.status === "capturing" || state.status === "saving";
  // The host's rear camera photographs both sides of another device.
  const hostLens = session.evaluationTarget === "other_device" ? "rear" : lens;

  return (
    <View style={[styles.body, areControlsAtTop && styles.reversed]}>
      <View style={styles.preview}>
        {state.status === "failed" ? (
          <CameraFailureMessage failure={state.failure}>
            <Button label={t("common.retry")} onPress={restartCamera} />
            {session.evaluationTarget === "host_device" && <Button {...switchAction} variant="tonal" />}
          </CameraFailureMessage>
        ) : (
          <camera.Viewfinder lens={hostLens} {...viewfinderCallbacks} />
        )}
        {state.status !== "failed" && state.status !== "ready" && (
          <FadeInView delayMs={durations.long} style={[fullScreenHint, styles.progress]}>
            <ActivityIndicator aria-hidden color={toolColors.onOverlay} />
            <AppText color="onHeader" style={styles.progressText}>
              {t(`tools.camera.progress.${state.status}`)}
            </AppText>
          </FadeInView>
        )}
        {savedMessage !== undefined && state.status !== "failed" && (
          <FadeInView style={styles.savedMessage}>
            <Pill size="large" tone="success" icon="check" label={savedMessage} />
          </FadeInView>
        )}
      </View>
      <View style={styles.controls}>
        <View style={styles.sideControl}>
          <IconButton {...switchAction} icon="flip-camera-android" variant="overlay" isDisabled={isTakingPhoto} />
        </View>
        <Touchable
          aria-label={t("tools.camera.capture")}
          disabled={!isReady}
          onPress={startCapture}
          style={[styles.shutter, !isReady && styles.disabled]}
        >
          <View style={styles.shutterFill} />
        </Touchable>
        {/* Opposite the toolbar's close button, so that one dead zone does not cover both. */}
        <Touchable onPress={onCancel} style={styles.sideControl}>
          <AppText variant="button" color="onHeader" align="center">
            {t("common.cancel")}
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}
