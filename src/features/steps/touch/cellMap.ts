/** A cell map has one character for each cell, row by row: "1" if the cell was touched, otherwise "0". */
export const COLUMN_COUNT = 8;
export const ROW_COUNT = 12;
export const CELL_COUNT = COLUMN_COUNT * ROW_COUNT;
export const EMPTY_CELL_MAP = "0".repeat(CELL_COUNT);

export function countTouchedCells(cellMap: string): number {
  return cellMap.replaceAll("0", "").length;
}

/** Marks only the cells that contain one of `points`. Interpolating between points would hide a dead zone. */
export function markTouchedCells(
  cellMap: string,
  points: readonly { x: number; y: number }[],
  gridSize: { width: number; height: number },
): string {
  "worklet";
  const cells = cellMap.split("");
  for (const { x, y } of points) {
    const columnIndex = Math.floor((x / gridSize.width) * COLUMN_COUNT);
    const rowIndex = Math.floor((y / gridSize.height) * ROW_COUNT);
    if (columnIndex >= 0 && columnIndex < COLUMN_COUNT && rowIndex >= 0 && rowIndex < ROW_COUNT) {
      cells[rowIndex * COLUMN_COUNT + columnIndex] = "1";
    }
  }
  return cells.join("");
}
