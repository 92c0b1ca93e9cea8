import type { ReactNode } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useTheme } from "../theme";
import { applyPan, applyZoom, IDENTITY_TRANSFORM } from "./zoomTransform";

const DOUBLE_TAP_SCALE = 2.5;
/** Prevents two quick drags from being recognized as a double tap. */
const MAX_TAP_DISTANCE = 32;

/** Fills its parent. Pinch and double tap zoom `children`, and a drag pans them. */
export function ZoomableView({ children }: { children: ReactNode }): ReactNode {
  const duration = useTheme().durations.medium;
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const viewport = useSharedValue({ width: 0, height: 0 });

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      "worklet";
      transform.set(applyZoom(transform.get(), scaleChange, { x: focalX, y: focalY }, viewport.get()));
    },
  });
  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      "worklet";
      transform.set(applyPan(transform.get(), { x: changeX, y: changeY }, viewport.get()));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      "worklet";
      const target =
        transform.get().scale > 1
          ? IDENTITY_TRANSFORM
          : applyZoom(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, { x, y }, viewport.get());
      transform.set(withTiming({ ...target }, { duration }));
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    viewport.set({ width: layout.width, height: layout.height });
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={handleLayout} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
});
