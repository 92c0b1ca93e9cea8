import { DAY_MS } from "../clock.ts";
import { addDays } from "./storeTime.ts";

/** Calendar days in a store's time zone, both inclusive. */
export interface DayRange {
  from: string;
  to: string;
}

export const MAX_OVERVIEW_DAY_COUNT = 366;

/** Is below 1 when `to` precedes `from`. */
export function countDays({ from, to }: DayRange): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

export function listDays(range: DayRange): string[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.from, index));
}
