import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { TOUCH_CELL_COUNT, TOUCH_COLUMN_COUNT, TOUCH_ROW_COUNT } from "../domain/touchGrid";
import { useTheme } from "../theme";

/** In view box units, where the distance between adjacent cells is 1. */
const CELL_SIZE = 0.84;
const CELL_RADIUS = 0.22;

interface TouchMapProps {
  /** One character for each cell, row by row: "1" if the cell was touched, otherwise "0". */
  cellMap: string;
  label: string;
  width?: number;
}

export function TouchMap({ cellMap, label, width }: TouchMapProps): ReactNode {
  const { colors, sizes, toolColors } = useTheme();
  const mapWidth = width ?? sizes.touchMap;
  return (
    <View accessible role="img" aria-label={label}>
      <Svg
        width={mapWidth}
        height={(mapWidth * TOUCH_ROW_COUNT) / TOUCH_COLUMN_COUNT}
        viewBox={`0 0 ${TOUCH_COLUMN_COUNT} ${TOUCH_ROW_COUNT}`}
      >
        {Array.from({ length: TOUCH_CELL_COUNT }, (_, index) => (
          <Rect
            key={index}
            x={index % TOUCH_COLUMN_COUNT}
            y={Math.floor(index / TOUCH_COLUMN_COUNT)}
            width={CELL_SIZE}
            height={CELL_SIZE}
            rx={CELL_RADIUS}
            fill={cellMap[index] === "1" ? toolColors.cellTouched : colors.divider}
          />
        ))}
      </Svg>
    </View>
  );
}
