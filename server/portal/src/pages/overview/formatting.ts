export function formatCount(count: number): string {
  return count.toLocaleString("en-US", { maximumFractionDigits: count < 10 ? 1 : 0 });
}

/** Returns "0%" when `totalCount` is 0. */
export function formatShare(count: number, totalCount: number): string {
  const percentage = totalCount === 0 ? 0 : (count / totalCount) * 100;
  return percentage > 0 && percentage < 1 ? "<1%" : `${Math.round(percentage)}%`;
}

/** Example: "Jan 9" for the day "2027-01-09", or "Sat, Jan 9" with `weekday`. */
export function formatShortDay(day: string, weekday?: "short"): string {
  return new Date(day).toLocaleDateString("en-US", { weekday, month: "short", day: "numeric", timeZone: "UTC" });
}
