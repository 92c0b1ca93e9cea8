import { countElapsedDays, formatStoreTime } from "./storeTime";

test.each([
  ["America/Chicago", "en", /^Jan 31, 2027, 6:30\sPM$/],
  ["Asia/Tokyo", "en", /^Feb 1, 2027, 9:30\sAM$/],
  ["Asia/Tokyo", "ja", /^2027年2月1日 9:30$/],
])("shows a time in the zone %s and the language %s", (timeZone, language, expected) => {
  expect(formatStoreTime("2027-02-01T00:30:00Z", "dateTime", timeZone, language)).toMatch(expected);
});

test.each([
  ["across midnight in UTC", "2027-01-31T23:00:00Z", "2027-02-01T01:00:00Z", 0],
  ["across the store's midnight", "2027-02-01T05:59:00Z", "2027-02-01T06:01:00Z", 1],
  ["across the 23-hour day", "2027-03-14T05:59:00Z", "2027-03-15T05:01:00Z", 2],
  ["within the 25-hour day", "2027-11-07T05:01:00Z", "2027-11-08T05:59:00Z", 0],
  ["backwards", "2027-02-02T18:00:00Z", "2027-02-01T18:00:00Z", -1],
])("counts the store's calendar days %s", (_title, timestamp, currentTimestamp, expected) => {
  expect(countElapsedDays(timestamp, currentTimestamp, "America/Chicago")).toBe(expected);
});

test("uses the device's zone when the system does not know the store's", () => {
  const timestamp = "2027-02-01T00:30:00Z";
  const deviceTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

  expect(formatStoreTime(timestamp, "dateTime", "Europe/Unknown", "en")).toBe(
    formatStoreTime(timestamp, "dateTime", deviceTimeZone, "en"),
  );
});
