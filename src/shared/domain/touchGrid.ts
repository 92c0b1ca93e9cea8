export const TOUCH_COLUMN_COUNT = 8;
export const TOUCH_ROW_COUNT = 12;
export const TOUCH_CELL_COUNT = TOUCH_COLUMN_COUNT * TOUCH_ROW_COUNT;

export function countTouchedCells(cellMap: string): number {
  return cellMap.replaceAll("0", "").length;
}
