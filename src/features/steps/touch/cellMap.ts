import { TOUCH_CELL_COUNT, TOUCH_COLUMN_COUNT, TOUCH_ROW_COUNT } from "../../../shared/domain/touchGrid";

/** A cell map has one character for each cell, row by row: "1" if the cell was touched, otherwise "0". */
export const EMPTY_CELL_MAP = "0".repeat(TOUCH_CELL_COUNT);

/** Marks only the cells that contain one of `points`. Interpolating between points would hide a dead zone. */
export function markTouchedCells(
  cellMap: string,
  points: readonly { x: number; y: number }[],
  gridSize: { width: number; height: number },
): string {
  "worklet";
  const cells = cellMap.split("");
  for (const { x, y } of points) {
    const columnIndex = Math.floor((x / gridSize.width) * TOUCH_COLUMN_COUNT);
    const rowIndex = Math.floor((y / gridSize.height) * TOUCH_ROW_COUNT);
    if (columnIndex >= 0 && columnIndex < TOUCH_COLUMN_COUNT && rowIndex >= 0 && rowIndex < TOUCH_ROW_COUNT) {
      cells[rowIndex * TOUCH_COLUMN_COUNT + columnIndex] = "1";
    }
  }
  return cells.join("");
}
