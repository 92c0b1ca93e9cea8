import { getPageSize } from "./pageSize";

test.each([
  ["US", "letter"],
  ["CA", "letter"],
  ["PH", "letter"],
  ["JP", "a4"],
  ["VN", "a4"],
  [null, "a4"],
])("the page size of region %s is %s", (regionCode, expectedPageSize) => {
  expect(getPageSize(regionCode)).toBe(expectedPageSize);
});
