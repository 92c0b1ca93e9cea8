import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector, usePanGesture, usePinchGesture, useSimultaneousGestures } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useStore } from "zustand";
import { Card, Icon } from "../../../shared/components";
import { useTheme } from "../../../shared/theme";
import { ReadingFigure } from "../ReadingFigure";
import type { ReadingsBuffer } from "../useReadingsBuffer";
import { useToolScale } from "../useToolScale";
import { useTouchStyles } from "./touchStyles";

/** Below the scroll view's touch slop, so that a vertical swipe reaches the target instead of scrolling. */
const PAN_ACTIVATION_DISTANCE = 2;
const MIN_SWIPE_DISTANCE = 32;

interface GestureCardProps {
  buffer: ReadingsBuffer<"touch">;
}

/** The pinch and swipe target. Its callbacks run on the UI thread and pass readings to the JavaScript thread. */
export function GestureCard({ buffer }: GestureCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useTouchStyles();
  const { durations, sizes } = useTheme();
  const { readingsStore, reportReadings } = buffer;
  const targetHeight = sizes.gestureTarget * useToolScale();
  const timing = { duration: durations.medium };
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const hasPinched = useSharedValue(false);

  function countSwipe(): void {
    reportReadings({ swipeCount: (readingsStore.getState().swipeCount ?? 0) + 1 });
  }

  const pinchGesture = usePinchGesture({
    testID: "target-pinch",
    onUpdate: (event) => {
      "worklet";
      hasPinched.set(true);
      // The scale is a ratio of pointer distances, and a faulty digitizer can report a distance of 0.
      if (Number.isFinite(event.scale)) {
        scale.set(event.scale);
        scheduleOnRN(reportReadings, { pinchScale: Math.round(event.scale * 10) / 10 });
      }
    },
    onFinalize: () => {
      "worklet";
      scale.set(withTiming(1, timing));
    },
  });
  const panGesture = usePanGesture({
    testID: "target-pan",
    minDistance: PAN_ACTIVATION_DISTANCE,
    averageTouches: true,
    onBegin: () => {
      "worklet";
      hasPinched.set(false);
    },
    onUpdate: ({ translationX, translationY }) => {
      "worklet";
      offset.set({ x: translationX, y: translationY });
    },
    onDeactivate: ({ translationX, translationY, canceled }) => {
      "worklet";
      offset.set(withTiming({ x: 0, y: 0 }, timing));
      if (!canceled && !hasPinched.get() && Math.hypot(translationX, translationY) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(countSwipe);
      }
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture);
  const handleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }, { scale: scale.get() }],
  }));

  return (
    <Card style={styles.card}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t("tools.touch.target")}
          collapsable={false}
          style={[styles.target, { height: targetHeight }]}
        >
          <Animated.View style={[styles.handle, handleStyle]}>
            <Icon name="pinch" size={sizes.iconLarge} color="success" />
          </Animated.View>
        </View>
      </GestureDetector>
      <GestureFigures buffer={buffer} />
    </Card>
  );
}

function GestureFigures({ buffer }: GestureCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useTouchStyles();
  const pinchScale = useStore(buffer.readingsStore, (readings) => readings.pinchScale);
  const swipeCount = useStore(buffer.readingsStore, (readings) => readings.swipeCount ?? 0);
  return (
    <View style={styles.figures}>
      <ReadingFigure label={t("tools.touch.pinch")} value={pinchScale} unit="×" style={styles.figure} />
      <ReadingFigure label={t("tools.touch.swipes")} value={swipeCount} style={styles.figure} />
    </View>
  );
}
