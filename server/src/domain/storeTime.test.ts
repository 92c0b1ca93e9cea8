import { expect, test } from "vitest";
import { addDays, formatDateTime, formatDay, formatTime, getDayRange, getDayStart, getStoreDay } from "./storeTime.ts";

test("assigns an instant to the store's calendar day", () => {
  expect(getStoreDay("2027-02-01T00:30:00Z", "America/Chicago")).toBe("2027-01-31");
  expect(getStoreDay("2027-01-31T18:30:00Z", "Asia/Kathmandu")).toBe("2027-02-01");
});

test("formats an instant in the store's time zone", () => {
  expect(formatDateTime("2027-02-01T00:30:00Z", "America/Chicago")).toMatch(/^Jan 31, 2027, 6:30\sPM$/);
  expect(formatTime("2027-02-01T00:30:00Z", "America/Chicago")).toMatch(/^6:30\sPM$/);
});

test("formats a day without a time zone shift", () => {
  expect(formatDay("2027-01-01")).toBe("Jan 1, 2027");
});

test.each([
  ["2027-03-14", "2027-03-14T06:00:00Z", "2027-03-15T05:00:00Z"],
  ["2027-11-07", "2027-11-07T05:00:00Z", "2027-11-08T06:00:00Z"],
])("covers the daylight-saving change on %s", (day, start, end) => {
  expect(getDayRange(day, day, "America/Chicago")).toEqual({ start: new Date(start), end: new Date(end) });
});

test("starts a day at 01:00 when daylight saving skips midnight", () => {
  expect(getDayStart("2026-09-06", "America/Santiago")).toEqual(new Date("2026-09-06T04:00:00Z"));
});

test("adds days across a year boundary", () => {
  expect(addDays("2027-01-09", -29)).toBe("2026-12-11");
});
