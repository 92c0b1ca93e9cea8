import type { ReactNode } from "react";
import { describeCellMap } from "../../../../src/domain/labelsReadings.ts";
import classes from "./Photos.module.css";

const COLUMN_COUNT = 8;

/** Untouched cells are outlines, so that the map also reads in black and white. */
export function TouchMap({ cellMap }: { cellMap: string }): ReactNode {
  return (
    <svg
      className={classes.touchMap}
      viewBox={`0 0 ${COLUMN_COUNT} ${cellMap.length / COLUMN_COUNT}`}
      role="img"
      aria-label={describeCellMap(cellMap)}
    >
      {Array.from(cellMap, (cell, index) => (
        <rect
          key={index}
          x={(index % COLUMN_COUNT) + 0.12}
          y={Math.floor(index / COLUMN_COUNT) + 0.12}
          width={0.76}
          height={0.76}
          rx={0.22}
          data-touched={cell === "1"}
        />
      ))}
    </svg>
  );
}
