import { EMPTY_CELL_MAP, markTouchedCells } from "./cellMap";

const GRID_SIZE = { width: 80, height: 120 };

test.each([
  [{ x: 0, y: 0 }, 0],
  [{ x: 10, y: 10 }, 9],
  [{ x: 79.9, y: 119.9 }, 95],
])("maps the point %j to the cell at index %i", (point, expectedIndex) => {
  expect(markTouchedCells(EMPTY_CELL_MAP, [point], GRID_SIZE).indexOf("1")).toBe(expectedIndex);
});

test.each([
  { x: -1, y: 50 },
  { x: 80, y: 50 },
  { x: 5, y: 120 },
  { x: NaN, y: 5 },
])("ignores the point %j outside the grid", (point) => {
  expect(markTouchedCells(EMPTY_CELL_MAP, [point], GRID_SIZE)).toBe(EMPTY_CELL_MAP);
});
