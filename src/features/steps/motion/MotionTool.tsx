import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { AppText, Banner, Card } from "../../../shared/components";
import { useTheme } from "../../../shared/theme";
import { ReadingFigure } from "../ReadingFigure";
import type { StepToolProps } from "../stepToolProps";
import type { ReadingsBuffer } from "../useReadingsBuffer";
import { useMotionStyles } from "./motionStyles";
import { TiltDial } from "./TiltDial";
import { useMotionSensor, type MotionSensor } from "./useMotionSensor";

export function MotionTool({ buffer }: StepToolProps<"motion">): ReactNode {
  const { t } = useTranslation();
  const { gravity, sensorStore } = useMotionSensor(buffer);
  const status = useStore(sensorStore, (state) => state.status);

  return (
    <>
      {status === "unavailable" && (
        <Banner
          tone="warning"
          icon="sensors-off"
          title={t("tools.motion.unavailableTitle")}
          message={t("tools.motion.unavailableMessage")}
        />
      )}
      <Card>
        <TiltDial gravity={gravity} isIndicatorVisible={status === "available"} />
        <MotionFigures sensorStore={sensorStore} readingsStore={buffer.readingsStore} />
        {status === "waiting" && (
          <AppText variant="caption" color="textSecondary" align="center">
            {t("tools.motion.waiting")}
          </AppText>
        )}
      </Card>
    </>
  );
}

type MotionFiguresProps = Pick<MotionSensor, "sensorStore"> & Pick<ReadingsBuffer<"motion">, "readingsStore">;

function MotionFigures({ sensorStore, readingsStore }: MotionFiguresProps): ReactNode {
  const { t } = useTranslation();
  const styles = useMotionStyles();
  const { sizes } = useTheme();
  const { fontScale } = useWindowDimensions();
  // Equal columns keep a changing value from shifting its neighbors. They wrap with large text.
  const figureStyle = [styles.figure, { flexBasis: sizes.tileLarge * fontScale }];
  const forwardDegrees = useStore(sensorStore, (state) => state.forwardDegrees);
  const sideDegrees = useStore(sensorStore, (state) => state.sideDegrees);
  const shakeCount = useStore(readingsStore, (readings) => readings.shakeCount);
  return (
    <View style={styles.figures}>
      <ReadingFigure label={t("tools.motion.forwardTilt")} value={forwardDegrees} unit="°" style={figureStyle} />
      <ReadingFigure label={t("tools.motion.sideTilt")} value={sideDegrees} unit="°" style={figureStyle} />
      <ReadingFigure label={t("tools.motion.shakes")} value={shakeCount} style={figureStyle} />
    </View>
  );
}
