import type { DayRange } from "./dayRange.ts";
import { addDays } from "./storeTime.ts";

export const RANGE_PRESETS = ["today", "last-7-days", "last-30-days", "this-month", "last-month", "this-year"] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

export const RANGE_PRESET_LABELS: Record<RangePreset, string> = {
  today: "Today",
  "last-7-days": "Last 7 days",
  "last-30-days": "Last 30 days",
  "this-month": "This month",
  "last-month": "Last month",
  "this-year": "This year",
};

function getMonthToDate(day: string): DayRange {
  return { from: `${day.slice(0, 7)}-01`, to: day };
}

/** `today` is the current day in the store's time zone. */
export function resolveRangePreset(preset: RangePreset, today: string): DayRange {
  switch (preset) {
    case "today":
      return { from: today, to: today };
    case "last-7-days":
      return { from: addDays(today, -6), to: today };
    case "last-30-days":
      return { from: addDays(today, -29), to: today };
    case "this-month":
      return getMonthToDate(today);
    case "last-month":
      return getMonthToDate(addDays(getMonthToDate(today).from, -1));
    case "this-year":
      return { from: `${today.slice(0, 4)}-01-01`, to: today };
  }
}
