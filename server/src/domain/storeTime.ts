import { TZDate } from "@date-fns/tz";

// A `day` is a calendar date in a store's time zone, written "YYYY-MM-DD". An instant is a Date or an ISO 8601 string.
type Instant = Date | string;

/** Returns the calendar day that contains `instant` in `timeZone`. */
export function getStoreDay(instant: Instant, timeZone: string): string {
  return new TZDate(new Date(instant), timeZone).toISOString().slice(0, 10);
}

export function addDays(day: string, dayCount: number): string {
  const date = new Date(day);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return date.toISOString().slice(0, 10);
}

/** Returns the first instant of `day` in `timeZone`. */
export function getDayStart(day: string, timeZone: string): Date {
  const date = new Date(day);
  return new Date(new TZDate(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), timeZone).getTime());
}

/** Returns the half-open interval [start, end) that covers `firstDay` through `lastDay` in `timeZone`. */
export function getDayRange(firstDay: string, lastDay: string, timeZone: string): { start: Date; end: Date } {
  return { start: getDayStart(firstDay, timeZone), end: getDayStart(addDays(lastDay, 1), timeZone) };
}

/** Example: "Jan 9, 2027, 2:32 PM". */
export function formatDateTime(instant: Instant, timeZone: string): string {
  return new Date(instant).toLocaleString("en-US", { dateStyle: "medium", timeStyle: "short", timeZone });
}

/** Example: "2:32 PM". */
export function formatTime(instant: Instant, timeZone: string): string {
  return new Date(instant).toLocaleString("en-US", { timeStyle: "short", timeZone });
}

/** Example: "Jan 9, 2027" for the day "2027-01-09". */
export function formatDay(day: string): string {
  return new Date(day).toLocaleString("en-US", { dateStyle: "medium", timeZone: "UTC" });
}

/** Example: "Central Time" for "America/Chicago". */
export function getTimeZoneName(timeZone: string): string {
  const parts = new Intl.DateTimeFormat("en-US", { timeZone, timeZoneName: "longGeneric" }).formatToParts();
  return parts.find(({ type }) => type === "timeZoneName")?.value ?? timeZone;
}
