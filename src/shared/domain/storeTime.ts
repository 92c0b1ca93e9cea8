import dayjs from "dayjs";

const FORMAT_OPTIONS = {
  time: { hour: "numeric", minute: "2-digit" },
  preciseTime: { hour: "numeric", minute: "2-digit", second: "2-digit" },
  date: { year: "numeric", month: "short", day: "numeric" },
  dateTime: { year: "numeric", month: "short", day: "numeric", hour: "numeric", minute: "2-digit" },
  numericDate: { year: "numeric", month: "2-digit", day: "2-digit" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type TimeFormat = keyof typeof FORMAT_OPTIONS;

// Constructing a formatter costs far more than using one, and each list row formats a time.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

/** Hermes throws for a name that is newer than the system's time zone database, such as "Europe/Kyiv". */
export function resolveTimeZone(timeZone: string): string {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return timeZone;
  } catch {
    // The device is in the store, so its own zone is the closest substitute.
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
  }
}

function createFormatter(format: TimeFormat, timeZone: string, language: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(language, { ...FORMAT_OPTIONS[format], timeZone: resolveTimeZone(timeZone) });
}

/** Uses `Intl` for the zone conversion, because the dayjs timezone plugin parses a date string that Hermes rejects. */
export function formatStoreTime(timestamp: string, format: TimeFormat, timeZone: string, language: string): string {
  const cacheKey = `${format} ${timeZone} ${language}`;
  const formatter = formatterCache.get(cacheKey) ?? createFormatter(format, timeZone, language);
  formatterCache.set(cacheKey, formatter);
  return formatter.format(new Date(timestamp));
}

function getStoreDate(timestamp: string, timeZone: string): dayjs.Dayjs {
  const [month, day, year] = formatStoreTime(timestamp, "numericDate", timeZone, "en-US").split("/");
  return dayjs(`${year}-${month}-${day}T12:00`);
}

/** Returns the calendar days in `timeZone` from `timestamp` to `currentTimestamp`: 0 for today, 1 for yesterday. */
export function countElapsedDays(timestamp: string, currentTimestamp: string, timeZone: string): number {
  return getStoreDate(currentTimestamp, timeZone).diff(getStoreDate(timestamp, timeZone), "day");
}
