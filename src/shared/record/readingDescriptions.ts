import type { TFunction } from "i18next";
import type { StepKey } from "../domain/enums";
import type { Session } from "../domain/session";
import { getStep } from "../domain/sessionProgress";
import { countTouchedCells } from "../domain/touchGrid";

/** Each function returns its step's phrases. A reading that was not taken yields false or undefined. */
type ReadingDescriber = (session: Session, t: TFunction) => (string | false | undefined)[];

const READING_DESCRIBERS: Record<StepKey, ReadingDescriber> = {
  display(session, t) {
    const { viewedColorCount, minBrightnessPercent, maxBrightnessPercent } = getStep(session, "display").readings;
    return [
      viewedColorCount !== undefined && t("record.readings.colorsViewed", { viewedColorCount }),
      minBrightnessPercent !== undefined &&
        maxBrightnessPercent !== undefined &&
        t("record.readings.brightness", { minBrightnessPercent, maxBrightnessPercent }),
    ];
  },

  touch(session, t) {
    const { cellMap, pinchScale, swipeCount = 0 } = getStep(session, "touch").readings;
    return [
      cellMap !== undefined &&
        t("record.readings.cellsTouched", {
          touchedCount: countTouchedCells(cellMap),
          cellCount: cellMap.length,
        }),
      pinchScale !== undefined && t("record.readings.pinch", { scale: pinchScale.toFixed(1) }),
      swipeCount > 0 && t("record.readings.swipes", { count: swipeCount }),
    ];
  },

  battery(session, t) {
    const { levelPercent, chargingState, wasChargingObserved } = getStep(session, "battery").readings;
    return [
      levelPercent !== undefined && t("record.readings.charge", { levelPercent }),
      chargingState !== undefined && t(`record.readings.chargingState.${chargingState}`),
      wasChargingObserved && chargingState !== "charging" && t("record.readings.chargingObserved"),
    ];
  },

  camera(session, t) {
    const [firstPhoto, secondPhoto] = session.photos;
    return [
      firstPhoto !== undefined && t(`record.readings.photos.${secondPhoto === undefined ? firstPhoto.lens : "both"}`),
      getStep(session, "camera").readings.isPermissionDenied && t("record.readings.cameraDenied"),
    ];
  },

  audio(session, t) {
    const { wasSpeakerTonePlayed, wasEarpieceTonePlayed, wasRecordingPlayed, isPermissionDenied } = getStep(
      session,
      "audio",
    ).readings;
    const toneCount = [wasSpeakerTonePlayed, wasEarpieceTonePlayed].filter(Boolean).length;
    return [
      toneCount > 0 && t("record.readings.tonesPlayed", { count: toneCount }),
      wasRecordingPlayed && t("record.readings.recordingPlayed"),
      isPermissionDenied && t("record.readings.microphoneDenied"),
    ];
  },

  motion(session, t) {
    const { maxTiltDegrees, shakeCount } = getStep(session, "motion").readings;
    return [
      maxTiltDegrees !== undefined && t("record.readings.tilt", { maxTiltDegrees }),
      shakeCount !== undefined && t("record.readings.shakes", { count: shakeCount }),
    ];
  },

  buttons(session, t) {
    const {
      volumeUpPressCount = 0,
      volumeDownPressCount = 0,
      silentSwitchToggleCount = 0,
    } = getStep(session, "buttons").readings;
    return [
      volumeUpPressCount + volumeDownPressCount > 0 &&
        t("record.readings.volumePresses", { volumeUpPressCount, volumeDownPressCount }),
      silentSwitchToggleCount > 0 && t("record.readings.silentSwitchMoved"),
    ];
  },

  connectivity(session, t) {
    const { wifiState, cellularState, bluetoothState } = getStep(session, "connectivity").readings;
    return [
      wifiState !== undefined && t("record.readings.wifi", { state: t(`record.readings.radioState.${wifiState}`) }),
      cellularState !== undefined &&
        t("record.readings.cellular", { state: t(`record.readings.radioState.${cellularState}`) }),
      bluetoothState !== undefined &&
        t("record.readings.bluetooth", { state: t(`record.readings.radioState.${bluetoothState}`) }),
    ];
  },
};

/** Returns a localized phrase for each of the step's readings. No phrase implies a result. */
export function describeReadings(session: Session, stepKey: StepKey, t: TFunction): string[] {
  return READING_DESCRIBERS[stepKey](session, t).filter((phrase) => typeof phrase === "string");
}
