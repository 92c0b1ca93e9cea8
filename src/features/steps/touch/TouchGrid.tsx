import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import {
  GestureDetector,
  useLongPressGesture,
  usePanGesture,
  useSimultaneousGestures,
  type GestureTouchEvent,
} from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Session } from "../../../shared/domain/session";
import { useGoBack } from "../../../shared/hooks/useGoBack";
import { useTheme } from "../../../shared/theme";
import { useStepStyles } from "../stepStyles";
import { useActiveEffect } from "../useActiveEffect";
import { useReadingsBuffer } from "../useReadingsBuffer";
import { EMPTY_CELL_MAP, markTouchedCells } from "./cellMap";
import { GridCells } from "./GridCells";
import { GridCounter } from "./GridCounter";

const IDLE_TIMEOUT_MS = 15_000;
/** Longer than the default, so that a pause before a stroke does not close the grid. */
const LONG_PRESS_DURATION_MS = 800;

/** Has no close button, which could lie in a dead zone. It closes when full, on a long press, or when idle. */
export function TouchGrid({ session, isRestart }: { session: Session; isRestart: boolean }): ReactNode {
  const styles = useStepStyles();
  const { durations, opacities } = useTheme();
  const closeTool = useGoBack();
  const { readingsStore, reportReadings } = useReadingsBuffer(session, "touch");
  const cellMap = useSharedValue(isRestart ? EMPTY_CELL_MAP : (readingsStore.getState().cellMap ?? EMPTY_CELL_MAP));
  const gridSize = useSharedValue({ width: 0, height: 0 });
  const isTouching = useSharedValue(false);

  useEffect(() => {
    if (isRestart) {
      reportReadings({ cellMap: EMPTY_CELL_MAP });
    }
  }, [isRestart, reportReadings]);

  useActiveEffect(() => {
    let idleTimer = setTimeout(closeTool, IDLE_TIMEOUT_MS);
    const unsubscribe = readingsStore.subscribe((readings, previousReadings) => {
      if (readings.cellMap !== previousReadings.cellMap) {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(closeTool, IDLE_TIMEOUT_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(idleTimer);
    };
  });

  // Each cell is reported as it fills, because a system edge gesture can cancel the stroke.
  function handleTouches({ changedTouches }: GestureTouchEvent): void {
    "worklet";
    const nextCellMap = markTouchedCells(cellMap.get(), changedTouches, gridSize.get());
    if (nextCellMap === cellMap.get()) {
      return;
    }
    cellMap.set(nextCellMap);
    scheduleOnRN(reportReadings, { cellMap: nextCellMap });
    if (!nextCellMap.includes("0")) {
      scheduleOnRN(closeTool);
    }
  }

  const panGesture = usePanGesture({
    testID: "grid-pan",
    onTouchesDown: handleTouches,
    onTouchesMove: handleTouches,
    onBegin: () => {
      "worklet";
      isTouching.set(true);
    },
    onFinalize: () => {
      "worklet";
      isTouching.set(false);
    },
  });
  const longPressGesture = useLongPressGesture({
    testID: "grid-long-press",
    minDuration: LONG_PRESS_DURATION_MS,
    onActivate: () => {
      "worklet";
      scheduleOnRN(closeTool);
    },
  });
  const gesture = useSimultaneousGestures(panGesture, longPressGesture);
  const counterStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isTouching.get() ? opacities.faded : 1, { duration: durations.short }),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="touch-grid"
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => gridSize.set({ width: layout.width, height: layout.height })}
        style={styles.fullScreenTool}
      >
        <GridCells cellMap={cellMap} />
        <Animated.View style={counterStyle}>
          <GridCounter readingsStore={readingsStore} onClose={closeTool} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
