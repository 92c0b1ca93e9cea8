import { memo, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { TOUCH_COLUMN_COUNT, TOUCH_ROW_COUNT } from "../../../shared/domain/touchGrid";
import { useTheme } from "../../../shared/theme";
import { useTouchStyles } from "./touchStyles";

interface GridCellsProps {
  cellMap: SharedValue<string>;
}

function Cell({ cellMap, index }: GridCellsProps & { index: number }): ReactNode {
  const styles = useTouchStyles();
  const { cellTouched, cellUntouched } = useTheme().toolColors;
  const fillStyle = useAnimatedStyle(() => ({
    backgroundColor: cellMap.get()[index] === "1" ? cellTouched : cellUntouched,
  }));
  return <Animated.View style={[styles.cell, fillStyle]} />;
}

/** Memoized, because a background sync renders the grid's screen in mid-stroke. */
export const GridCells = memo(function GridCells({ cellMap }: GridCellsProps): ReactNode {
  const styles = useTouchStyles();
  return (
    <View style={styles.grid}>
      {Array.from({ length: TOUCH_ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.gridRow}>
          {Array.from({ length: TOUCH_COLUMN_COUNT }, (_, columnIndex) => (
            <Cell key={columnIndex} cellMap={cellMap} index={rowIndex * TOUCH_COLUMN_COUNT + columnIndex} />
          ))}
        </View>
      ))}
    </View>
  );
});
